import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

/** Returns SearchField's props, and the debounced term to request: undefined while it is blank. */
export function useSearch() {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim()) || undefined;
  return { search, searchFieldProps: { value: text, onChangeText: setText, maxLength: 200 } };
}
