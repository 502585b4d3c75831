import {useKeepAwake} from 'expo-keep-awake';

/** Prevents auto-lock on a screen that is used without being touched. */
export function useKeepScreenOn(): void {
  // Releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
}
