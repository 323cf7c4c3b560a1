export const de = {
  tagline: 'Deine Dateien für die Schule.',
  benefits: {
    devices: { title: 'Auf allen Geräten', description: 'Auch ohne Internet dabei' },
    collaboration: {
      title: 'Gemeinsam arbeiten',
      description: 'Texte, Tabellen und Präsentationen',
    },
    safety: { title: 'Sicher gespeichert', description: 'Jede Datei wird auf Viren geprüft' },
  },
  ownDevice: {
    title: 'Das ist mein eigenes Gerät',
    on: 'Angemeldet bleiben',
    off: 'Abmelden nach 30 Minuten ohne Eingabe',
  },
  signIn: 'Mit Schulkonto anmelden',
  privacy: 'Datenschutz',
  legal: 'Impressum',
  errors: {
    credentials: 'Benutzername oder Passwort ist falsch. Versuch es noch einmal.',
    disabled: 'Dein Konto ist deaktiviert. Wende dich an deine Schule.',
    offline: 'Die Anmeldung braucht eine Verbindung',
  },
  sessionEnd: {
    idle: 'Du warst länger nicht aktiv und wurdest abgemeldet.',
    revoked: 'Deine Sitzung ist beendet. Bitte melde dich wieder an.',
  },
};
