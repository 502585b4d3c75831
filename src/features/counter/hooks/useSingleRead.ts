import type {BarcodeScanningResult} from 'expo-camera';
import {useEffect, useRef} from 'react';
import {useLatestCallback} from '../../../hooks/useLatestCallback';

/** After scanning resumes, the previous code has this long to leave the camera's view. */
const REPEAT_DELAY_MS = 1500;

/**
 * Reduces the camera's many reads per second to one call of `onRead`, which must set
 * `isPaused`. The next read is accepted when `isPaused` is false again.
 */
export function useSingleRead(
  isPaused: boolean,
  onRead: (code: string) => void,
) {
  const state = useRef({isAccepting: false, resumedAt: 0, previousCode: ''});

  useEffect(() => {
    state.current.isAccepting = !isPaused;
    state.current.resumedAt = Date.now();
  }, [isPaused]);

  return useLatestCallback(({data}: BarcodeScanningResult) => {
    const {isAccepting, resumedAt, previousCode} = state.current;
    const code = data.trim();
    const isRepeat =
      code === previousCode && Date.now() - resumedAt < REPEAT_DELAY_MS;
    if (!isAccepting || !code || isRepeat) return;

    state.current.isAccepting = false;
    state.current.previousCode = code;
    onRead(code);
  });
}
