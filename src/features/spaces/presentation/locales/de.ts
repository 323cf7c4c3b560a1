export const de = {
  title: 'Räume',
  newSpace: 'Neuer Raum',
  emptyTitle: 'Noch keine Räume',
  emptyForStaff: 'In einem Raum arbeitet eine Klasse oder ein Team an denselben Dateien.',
  emptyForStudents: 'Sobald dich eine Lehrkraft zu einem Raum hinzufügt, erscheint er hier.',
  memberCount: { one: '1 Mitglied', other: '%{count} Mitglieder' },
  schoolCount: { one: '1 Schule', other: '%{count} Schulen' },
  segments: { files: 'Dateien', assignments: 'Aufgaben' },
  onlyMember: 'Außer dir ist noch niemand in diesem Raum.',
  types: {
    class: {
      section: 'Klassen',
      label: 'Klasse',
      hint: 'Material und Aufgaben für den Unterricht',
    },
    staff: { section: 'Kollegium', label: 'Kollegium', hint: 'Lehrerzimmer, Fachschaft oder Team' },
    crossSchool: {
      section: 'Schulübergreifend',
      label: 'Schulübergreifend',
      hint: 'Mit Lehrkräften anderer Schulen',
    },
  },
  roles: {
    viewer: { label: 'Ansehen', hint: 'Dateien öffnen und Aufgaben abgeben' },
    editor: { label: 'Bearbeiten', hint: 'Dateien hinzufügen, ändern, löschen und kommentieren' },
    manager: { label: 'Leitung', hint: 'Zusätzlich Mitglieder und Einstellungen verwalten' },
  },
  name: {
    label: 'Name',
    placeholder: 'z. B. Mathematik 8b',
    rename: 'Raum umbenennen',
    empty: 'Gib einen Namen ein.',
    tooLong: 'Ein Name darf höchstens 255 Zeichen haben.',
  },
  settings: {
    title: 'Raum-Einstellungen',
    trash: 'Papierkorb',
    offline: 'Zum Ändern brauchst du eine Verbindung.',
  },
  quota: {
    title: 'Speicherplatz',
    label: 'Speicherplatz in GB',
    hint: 'Höchstens %{maxSize}. Mehr kann die Schulverwaltung freigeben.',
    invalid: 'Gib eine Zahl ein, zum Beispiel 2,5.',
  },
  members: {
    title: 'Mitglieder',
    add: 'Mitglieder hinzufügen',
    addShort: 'Hinzufügen',
    chooseRole: 'Rolle wählen',
    remove: 'Aus dem Raum entfernen',
    removeTitle: '%{name} entfernen?',
    removeMessage:
      'Der Zugriff über diese Mitgliedschaft endet sofort. Alle Dateien bleiben im Raum.',
    demoteTitle: 'Leitung abgeben?',
    demoteMessage: 'Danach kannst du Mitglieder und Einstellungen nicht mehr ändern.',
    demote: 'Leitung abgeben',
  },
  leave: {
    action: 'Raum verlassen',
    title: '„%{name}“ verlassen?',
    message: 'Deine Dateien bleiben im Raum. Nur die Leitung kann dich wieder hinzufügen.',
  },
  delete: {
    action: 'Raum löschen',
    warning:
      'Alle Mitglieder verlieren den Zugriff auf alle Dateien und Abgaben. Die Schulverwaltung kann den Raum 30 Tage lang wiederherstellen.',
    label: 'Gib zur Bestätigung „%{name}“ ein',
    done: '„%{name}“ gelöscht',
  },
};
