import type { de } from './de';

export const en: typeof de = {
  title: 'Search',
  placeholder: 'Name, tag or content',
  resultCount: { one: '1 result', other: '%{count} results' },
  partialResultCount: 'More than %{count} results',
  recentSearches: 'Recent searches',
  clearRecentSearches: 'Clear history',
  recentFiles: 'Recently changed',
  intro: {
    title: 'Find anything',
    message: 'Search for a name, a tag or a word inside a file.',
  },
  noResults: {
    title: 'No results',
    message: 'Check the spelling or use fewer words.',
    filteredMessage: 'Nothing matches these filters.',
    clearFilters: 'Clear filters',
  },
  offline: {
    banner: 'Offline: only names on this device are searched.',
    noResults: 'You can search content and tags once you are back online.',
  },
  filters: { type: 'Type', space: 'Space', tag: 'Tag', owner: 'Owner' },
  noOptions: {
    space: 'You are not in any space yet.',
    tag: 'No tags yet. Open a file to add one.',
    owner: 'Once you have files, you can choose their owner here.',
  },
  types: {
    folder: 'Folders',
    text: 'Documents',
    spreadsheet: 'Spreadsheets',
    presentation: 'Presentations',
    pdf: 'PDFs',
    image: 'Images',
    media: 'Audio and video',
  },
  locations: { personal: 'My Files', shared: 'Shared with me' },
};
