import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

export type SearchText = {
  /** The trimmed text once typing has paused, or undefined when it is empty. */
  search: string | undefined;
  searchBoxProps: { value: string; onChangeText: (text: string) => void };
};

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [search, setSearch] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { search, searchBoxProps: { value: text, onChangeText: setText } };
}
