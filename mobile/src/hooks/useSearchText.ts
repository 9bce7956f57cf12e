import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

interface SearchText {
  /** The trimmed and debounced text, for the request. */
  search: string;
  fieldProps: { value: string; onChangeText: (text: string) => void };
}

/** The state of a `SearchField` whose text goes to the server. A new `resetKey` clears the text. */
export function useSearchText(resetKey?: object): SearchText {
  const [input, setInput] = useState({ text: '', resetKey });
  const value = input.resetKey === resetKey ? input.text : '';
  const [search] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  return {
    search,
    fieldProps: { value, onChangeText: text => setInput({ text, resetKey }) },
  };
}
