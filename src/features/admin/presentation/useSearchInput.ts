import { useState } from 'react';

import { useDebouncedValue } from '@/infrastructure/react/useDebouncedValue';

const MAX_SEARCH_LENGTH = 255;

/** Returns the props of a `SearchBar`, and its text once the user pauses typing. */
export function useSearchInput() {
  const [value, onChangeText] = useState('');
  const searchText = useDebouncedValue(value.trim());
  return { searchText, searchBarProps: { value, onChangeText, maxLength: MAX_SEARCH_LENGTH } };
}
