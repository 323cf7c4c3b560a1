export const de = {
  title: 'Öffentlicher Link',
  validUntil: 'Gültig bis %{date}',
  viewOnly: 'Nur ansehen',
  folder: 'Ordner',
  emptyFolder: 'Dieser Ordner ist leer.',
  download: 'Herunterladen',
  downloadAll: 'Alles herunterladen',
  preview: 'Vorschau von %{name}',
  noPreview: {
    title: 'Keine Vorschau',
    download: 'Lade die Datei herunter, um sie zu öffnen.',
    view: 'Bitte die Person, die den Link geschickt hat, um einen Download-Link.',
  },
  password: {
    title: 'Dieser Link ist geschützt',
    message: 'Gib das Passwort ein, das du zu diesem Link bekommen hast.',
    label: 'Passwort',
    required: 'Gib das Passwort ein.',
    wrong: {
      one: 'Das Passwort stimmt nicht. Du hast noch 1 Versuch.',
      other: 'Das Passwort stimmt nicht. Du hast noch %{count} Versuche.',
    },
    submit: 'Öffnen',
  },
  locked: {
    title: 'Dieser Link ist vorübergehend gesperrt',
    message: {
      one: 'Das Passwort war zu oft falsch. Versuch es in 1 Minute wieder.',
      other: 'Das Passwort war zu oft falsch. Versuch es in %{count} Minuten wieder.',
    },
  },
  unavailable: {
    title: 'Dieser Link ist nicht mehr verfügbar.',
    message: 'Bitte die Person, die ihn geschickt hat, um einen neuen Link.',
  },
};
