import {useState} from 'react';
import {useDebouncedValue} from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

/** `searchText` is `typedText`, trimmed and debounced. Clearing the text has no delay. */
export function useSearchText() {
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(
    typedText.trim(),
    typedText ? DEBOUNCE_DELAY_MS : 0,
  );
  return {typedText, setTypedText, searchText};
}
