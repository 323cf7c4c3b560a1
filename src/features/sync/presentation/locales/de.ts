export const de = {
  transfer: {
    queued: 'Wartet',
    uploading: 'Wird hochgeladen',
    refused: 'Nicht gesendet',
    scanning: 'Wird geprüft',
    blocked: 'Blockiert',
    scanFailed: 'Nicht geprüft',
    clean: 'Geprüft',
  },
  storage: {
    synced: 'Synchronisiert',
    downloading: 'Wird heruntergeladen',
    availableOffline: 'Offline verfügbar',
    onlineOnly: 'Nur online verfügbar',
  },
  banner: {
    show: 'Anzeigen',
    offline: 'Offline',
    queued: { one: '%{count} Änderung wartet', other: '%{count} Änderungen warten' },
    refused: {
      one: '%{count} Änderung wurde nicht gesendet',
      other: '%{count} Änderungen wurden nicht gesendet',
    },
    blocked: { one: '%{count} Datei wurde blockiert', other: '%{count} Dateien wurden blockiert' },
    attention: { one: 'Sieh dir %{count} Upload an', other: 'Sieh dir %{count} Uploads an' },
    uploading: {
      one: '%{count} Datei wird hochgeladen',
      other: '%{count} Dateien werden hochgeladen',
    },
    scanning: { one: '%{count} Datei wird geprüft', other: '%{count} Dateien werden geprüft' },
  },
};
