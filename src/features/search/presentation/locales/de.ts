export const de = {
  title: 'Suche',
  placeholder: 'Name, Schlagwort, Inhalt',
  resultCount: { one: '1 Treffer', other: '%{count} Treffer' },
  partialResultCount: 'Mehr als %{count} Treffer',
  recentSearches: 'Zuletzt gesucht',
  clearRecentSearches: 'Verlauf löschen',
  recentFiles: 'Zuletzt geändert',
  intro: {
    title: 'Finde alles wieder',
    message: 'Suche nach einem Namen, einem Schlagwort oder einem Wort aus dem Inhalt.',
  },
  noResults: {
    title: 'Keine Treffer',
    message: 'Prüfe die Schreibweise oder suche mit weniger Wörtern.',
    filteredMessage: 'Mit diesen Filtern gibt es keine Treffer.',
    clearFilters: 'Filter entfernen',
  },
  offline: {
    banner: 'Offline: Gesucht wird nur in Namen auf diesem Gerät.',
    noResults: 'Inhalte und Schlagwörter kannst du durchsuchen, sobald du wieder online bist.',
  },
  filters: { type: 'Typ', space: 'Raum', tag: 'Schlagwort', owner: 'Person' },
  noOptions: {
    space: 'Du bist noch in keinem Raum.',
    tag: 'Noch keine Schlagwörter. Öffne eine Datei, um eines hinzuzufügen.',
    owner: 'Sobald du Dateien hast, kannst du hier wählen, wem sie gehören.',
  },
  types: {
    folder: 'Ordner',
    text: 'Dokumente',
    spreadsheet: 'Tabellen',
    presentation: 'Präsentationen',
    pdf: 'PDFs',
    image: 'Bilder',
    media: 'Audio und Video',
  },
  locations: { personal: 'Meine Dateien', shared: 'Mit mir geteilt' },
};
