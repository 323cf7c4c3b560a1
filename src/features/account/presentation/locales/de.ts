export const de = {
  title: 'Konto',
  roles: { student: 'Schüler/in', teacher: 'Lehrkraft', admin: 'Schul-Admin' },
  storage: {
    title: 'Speicher',
    usage: '%{used} von %{quota}',
    files: 'Dateien %{size}',
    versions: 'Versionen %{size}',
    trash: 'Papierkorb %{size}',
    almostFull:
      'Dein Speicher ist fast voll. Leere den Papierkorb oder bitte deine Schule um mehr Platz.',
  },
  trash: 'Papierkorb',
  uploads: 'Uploads',
  mail: 'E-Mail bei neuen Freigaben',
  school: 'Schule',
  admin: { title: 'Verwaltung', description: 'Einstellungen, Speicher, Protokoll' },
  appearance: {
    title: 'Sprache und Darstellung',
    language: 'Sprache',
    theme: 'Darstellung',
    systemLanguage: 'Sprache des Geräts',
    systemTheme: 'Wie das Gerät',
    light: 'Hell',
    dark: 'Dunkel',
  },
  devices: {
    title: 'Angemeldete Geräte',
    hint: 'Hast du ein Gerät verloren oder vergessen, dich abzumelden? Melde es hier ab.',
    unknown: 'Unbekanntes Gerät',
    current: 'Dieses Gerät',
    trusted: 'Eigenes Gerät',
    shared: 'Geteiltes Gerät',
    revoke: '%{name} abmelden',
    confirmTitle: '„%{name}“ abmelden?',
    confirmMessage:
      'Das Gerät hat sofort keinen Zugriff mehr. Sobald es online ist, entfernt es deine Downloads.',
    revoked: '„%{name}“ ist abgemeldet.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    offlineFiles: 'Deine Offline-Dateien werden von diesem Gerät entfernt.',
    unsentTitle: {
      one: '%{count} Änderung ist noch nicht gesendet',
      other: '%{count} Änderungen sind noch nicht gesendet',
    },
    unsentMessage:
      'Was nicht gesendet ist, gibt es nur auf diesem Gerät. Es wird erst gesendet, wenn du dich hier wieder anmeldest.',
    anyway: 'Trotzdem abmelden',
    stay: 'Angemeldet bleiben',
  },
};
