export const de = {
  pin: 'Offline verfügbar machen',
  unpin: 'Nicht mehr offline behalten',
  pinned: '„%{name}“ wird auf diesem Gerät gespeichert.',
  pinnedWhileOffline: '„%{name}“ wird geladen, sobald du online bist.',
  unpinned: '„%{name}“ ist nicht mehr offline verfügbar.',
  totalSize: 'Insgesamt %{size}',
  sharedDevice: 'Beim Abmelden werden diese Dateien vom Gerät entfernt.',
  fileCount: { one: '%{count} Datei', other: '%{count} Dateien' },
  progress: '%{received} von %{total}',
  cancelDownload: 'Download von %{name} abbrechen',
  downloading: 'Wird heruntergeladen',
  empty: {
    title: 'Noch nichts offline',
    message:
      'Wähle bei einer Datei oder einem Ordner „Offline verfügbar machen“, dann hast du sie auch ohne Internet dabei.',
  },
};
