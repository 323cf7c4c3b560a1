import { filterByName } from './nameMatching';
import { addRecentSearch, MAX_RECENT_SEARCH_COUNT } from './recentSearches';
import { sliceSnippet, splitTextSegments } from './textSegments';

describe('filterByName', () => {
  it.each([
    ['Übung.pdf', 'uebung'],
    ['Uebung.pdf', 'ubung'],
    ['Straße.jpg', 'STRASSE'],
    ['Bioenergie.docx', 'Energie'],
    ['Satz des Pythagoras.pdf', 'pythag satz'],
    ['C++ Kurs.md', 'c++'],
  ])('finds %s by %s', (name, query) => {
    expect(filterByName([{ name }, { name: 'Chemie.txt' }], query)).toEqual([{ name }]);
  });
});

describe('splitTextSegments', () => {
  it('alternates plain and highlighted text', () => {
    const highlights = [
      { start: 0, end: 4 },
      { start: 9, end: 14 },
    ];

    expect(splitTextSegments('Hund und Katze!', highlights)).toEqual([
      { text: 'Hund', isHighlighted: true },
      { text: ' und ', isHighlighted: false },
      { text: 'Katze', isHighlighted: true },
      { text: '!', isHighlighted: false },
    ]);
  });
});

describe('sliceSnippet', () => {
  it('keeps the part of a highlight that is inside the slice', () => {
    const snippet = { text: 'Pythagoras.pdf', highlights: [{ start: 0, end: 10 }] };

    expect(sliceSnippet(snippet, 7, 14)).toEqual({
      text: 'ras.pdf',
      highlights: [{ start: 0, end: 3 }],
    });
  });
});

describe('addRecentSearch', () => {
  it('moves a repeated search to the front', () => {
    expect(addRecentSearch(['Hund', 'katze'], 'Katze')).toEqual(['Katze', 'Hund']);
  });

  it('drops the oldest search past the limit', () => {
    const searches = Array.from({ length: MAX_RECENT_SEARCH_COUNT }, (_, index) => `${index}`);

    expect(addRecentSearch(searches, 'neu')).toEqual(['neu', ...searches.slice(0, -1)]);
  });
});
