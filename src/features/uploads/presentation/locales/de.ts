export const de = {
  title: 'Uploads',
  summary: '%{finished} von %{total} abgeschlossen',
  sections: { refused: 'Bitte ansehen', active: 'In Arbeit', finished: 'Abgeschlossen' },
  clearFinished: 'Abgeschlossene ausblenden',
  empty: {
    title: 'Alles ist gesendet',
    message: 'Lade mit „+“ eine Datei hoch. Hier siehst du dann, wie weit sie ist.',
  },
  progress: '%{sent} von %{total}',
  newFolder: 'Neuer Ordner',
  renamedFrom: 'Vorher: %{name}',
  dependsOnRefused: 'Wartet auf eine Änderung, die nicht gesendet wurde.',
  conflict: 'Die Datei wurde inzwischen woanders geändert. Beide Fassungen sind gespeichert.',
  scanFailed: 'Die Virenprüfung war nicht möglich. Deine Datei bleibt gespeichert.',
  blockedReasons: {
    virus: 'In dieser Datei wurde ein Virus gefunden. Sie wurde nicht gespeichert.',
    encrypted: 'Archive mit Passwort können nicht auf Viren geprüft werden.',
    unscannable: 'Diese Datei kann nicht vollständig auf Viren geprüft werden.',
  },
  actions: {
    cancel: '%{name} abbrechen',
    more: 'Optionen für %{name}',
    rescan: '%{name} noch einmal prüfen',
    redirect: 'Anderen Ort wählen',
    redirectConfirm: 'Hier speichern',
    discard: 'Verwerfen',
    discardChange: 'Nicht senden',
  },
  discard: {
    title: '„%{name}“ verwerfen?',
    message: {
      one: 'Diese Änderung wird nicht gesendet und von diesem Gerät entfernt.',
      other:
        'Dazu gehören %{count} Änderungen. Sie werden nicht gesendet und von diesem Gerät entfernt.',
    },
    keep: 'Behalten',
  },
  tooLarge: '„%{name}“ ist zu groß. Eine Datei darf höchstens %{limit} haben.',
  duplicate: {
    title: '„%{name}“ gibt es hier schon',
    message:
      'Die Datei gehört %{owner}. Wenn du sie ersetzt, bleibt der alte Inhalt als Version erhalten.',
    replace: 'Ersetzen',
    keepBoth: 'Beide behalten',
  },
};
