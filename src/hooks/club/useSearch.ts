import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

interface SearchState {
  searchField: { value: string; onChangeText(text: string): void };
  /** The debounced text; undefined while it is blank. */
  search: string | undefined;
}

export function useSearch(): SearchState {
  const [value, onChangeText] = useState('');
  const [debouncedText] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  return {
    searchField: { value, onChangeText },
    search: debouncedText || undefined,
  };
}
