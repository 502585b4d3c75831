import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useIsForeground} from './useIsForeground';
import type {QueryStatus} from './useQueryPages';

/** Refreshes `query` `intervalMs` after each fetch, while its screen is in view. Null turns it off. */
export function usePolling(
  {isFetching, refresh}: QueryStatus,
  intervalMs: number | null,
): void {
  const isForeground = useIsForeground();
  useFocusEffect(
    useCallback(() => {
      if (intervalMs === null || isFetching || !isForeground) return;
      const timer = setInterval(refresh, intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs, isFetching, isForeground, refresh]),
  );
}
