export const MAX_RECENT_SEARCH_COUNT = 6;

export function addRecentSearch(searches: readonly string[], query: string): string[] {
  const otherSearches = searches.filter((search) => search.toLowerCase() !== query.toLowerCase());
  return [query, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
