export const de = {
  editor: 'Editor',
  opening: 'Dokument wird geöffnet …',
  preview: 'Dokumentvorschau',
  comments: 'Kommentare',
  previewOffline: 'Die Vorschau braucht eine Verbindung.',
  previewFailed: 'Die Vorschau konnte nicht geladen werden.',
  image: {
    uploading: 'Bild wird hochgeladen und geprüft …',
    image_blocked: 'Die Virenprüfung hat dieses Bild blockiert.',
    image_unreadable: 'Diese Datei lässt sich nicht als Bild öffnen.',
    payload_too_large: 'Ein Bild darf höchstens 25 MB groß sein.',
    document_too_large: 'Mit diesem Bild wäre das Dokument größer als 100 MB.',
  },
  queuedEdit: 'Änderungen an „%{name}“ werden gesendet, sobald du online bist.',
  refusedEdit: {
    banner: 'Änderungen an „%{name}“ nicht gespeichert',
    message:
      'Vielleicht wurde das Dokument gelöscht oder du darfst es nicht mehr bearbeiten. Deine letzten Änderungen bleiben auf diesem Gerät, bis du sie verwirfst.',
  },
  discardedText: {
    banner: 'Ein Text in „%{name}“ braucht einen neuen Platz',
    message:
      'Ein Absatz wurde entfernt oder zusammengefügt, während jemand darin geschrieben hat. Kopiere den Text und füge ihn wieder ein.\n\n„%{excerpt}“',
    copy: 'Kopieren',
  },
  show: 'Anzeigen',
  discard: 'Verwerfen',
};
