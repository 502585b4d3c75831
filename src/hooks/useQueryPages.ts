import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useQueryStore} from '../store/context';
import type {QuerySource} from '../store/querySource';
import {useLatestCallback} from './useLatestCallback';

const NO_PAGES: never[] = [];

export interface QueryOptions {
  /** Nothing is fetched while this is false. */
  isEnabled?: boolean;
  /** Shows the previous input's data until the new response arrives, as a search should. */
  keepsPreviousData?: boolean;
}

export interface QueryStatus {
  /** Why the last fetch failed. Data that is present with an error is stale. */
  error: unknown;
  isFetching: boolean;
  /** When the data was requested, in epoch milliseconds. */
  updatedAt: number | undefined;
  refresh(): Promise<void>;
}

/** The shared part of `useQuery` and `usePagedQuery`. */
export function useQueryPages<Page>(
  source: QuerySource,
  {isEnabled = true, keepsPreviousData = false}: QueryOptions = {},
) {
  const {key} = source;
  const entry = useQueryStore(state => state.entries.get(key));
  const refreshQuery = useQueryStore(state => state.refreshQuery);
  const loadNextPage = useQueryStore(state => state.loadNextPage);
  const onInvalidate = useQueryStore(state => state.onInvalidate);
  const refresh = useLatestCallback(() => refreshQuery(source));
  const loadMore = useLatestCallback(() => loadNextPage(source));

  const enabledKey = isEnabled ? key : null;
  useFocusEffect(
    useCallback(() => {
      if (enabledKey === null) return;
      void refresh();
      return onInvalidate(refresh);
    }, [enabledKey, refresh, onInvalidate]),
  );

  const [lastLoadedEntry, setLastLoadedEntry] = useState(entry);
  const hasResponse = Boolean(entry?.pages.length || entry?.error);
  if (keepsPreviousData && hasResponse && entry !== lastLoadedEntry) {
    setLastLoadedEntry(entry);
  }
  const visibleEntry =
    keepsPreviousData && !hasResponse ? lastLoadedEntry : entry;

  const status: QueryStatus = {
    error: entry?.error,
    isFetching: entry?.activity !== undefined,
    updatedAt: visibleEntry?.updatedAt,
    refresh,
  };
  return {
    status,
    // The store holds the pages of every endpoint, so their type is known only here.
    pages: (visibleEntry?.pages ?? NO_PAGES) as Page[],
    isLoadingMore: entry?.activity === 'loading_more',
    loadMore,
  };
}
