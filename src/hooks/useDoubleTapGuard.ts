import {useEffect, useState} from 'react';

/** The longest gap between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 600;

/**
 * True for `DOUBLE_TAP_MS` after mounting, and after each change of `contentKey`.
 * A button that has just appeared under the finger should ignore presses meanwhile.
 */
export function useDoubleTapGuard(contentKey = ''): boolean {
  const [unguardedKey, setUnguardedKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setUnguardedKey(contentKey), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setUnguardedKey(undefined);
    };
  }, [contentKey]);

  return unguardedKey !== contentKey;
}
