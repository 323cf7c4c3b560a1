export const de = {
  version: 'Version %{number}',
  current: 'Aktuell',
  restoredFrom: 'aus Version %{number}',
  restore: 'Wiederherstellen',
  restoreVersion: 'Version %{number} wiederherstellen',
  restoreTitle: 'Version %{number} wiederherstellen?',
  restoreMessage:
    'Ihr Inhalt wird zur neuesten Version. Alle bisherigen Versionen bleiben erhalten.',
  restored: 'Version %{number} wiederhergestellt',
  upload: 'Neue Version hochladen',
  otherFileType: '„%{pickedName}“ hat einen anderen Dateityp als „%{name}“.',
  hint: 'Tippe auf eine Version, um sie in einer anderen App zu öffnen. Die neuesten 50 bleiben immer erhalten.',
  empty: 'Die erste Version erscheint nach dem Upload.',
  offline: 'Zum Wiederherstellen brauchst du eine Verbindung.',
};
