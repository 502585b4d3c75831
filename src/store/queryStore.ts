import {Refusal} from '@stampwell/domain';
import {createStore} from 'zustand';
import {createEmitter, type Unsubscribe} from '../utils/emitter';
import {
  deleteCachedQuery,
  openQueryCache,
  writeCachedQuery,
} from './queryCache';
import {fetchPages, getNextCursor, type QuerySource} from './querySource';

/** The limit is per endpoint, so that many searches cannot evict the day's summary. */
export const MAX_ENTRIES_PER_ENDPOINT = 25;
const SUMMARY_ENDPOINT_ID = 'reports.getTodaySummary';

interface QueryEntry {
  endpointId: string;
  pages: unknown[];
  /** When the first page was requested, in epoch milliseconds. Its arrival time would hide the age of a slow response. */
  updatedAt?: number;
  error?: unknown;
  activity?: 'refreshing' | 'loading_more';
}

export interface QueryState {
  /** By query key, least recently used first. */
  entries: Map<string, QueryEntry>;
  setScope(scope: string | null): Promise<void>;
  /** Fetches every loaded page again, so that a list keeps its scroll position. */
  refreshQuery(source: QuerySource): Promise<void>;
  loadNextPage(source: QuerySource): Promise<void>;
  /** Refreshes the queries of the focused screen. The others refresh when they gain focus. */
  invalidateQueries(): void;
  onInvalidate(listener: () => void): Unsubscribe;
  /** Deletes every cached response but the day's summary, which names nobody. */
  clearCache(): void;
}

export function createQueryStore() {
  const invalidations = createEmitter();
  /** The in-flight requests of each query key whose responses still count, oldest first. */
  const activeRequests = new Map<string, symbol[]>();
  let currentScope: string | null = null;

  return createStore<QueryState>((set, get) => {
    function evictQuery(key: string) {
      activeRequests.delete(key);
      if (currentScope) deleteCachedQuery(currentScope, key);
    }

    function updateEntry(
      {key, endpointId}: QuerySource,
      changes: Partial<QueryEntry>,
    ) {
      const entries = new Map(get().entries);
      const entry = {endpointId, pages: [], ...entries.get(key), ...changes};
      entries.delete(key);
      entries.set(key, entry);

      const evictedEntries = [...entries]
        .filter(([, other]) => other.endpointId === endpointId)
        .slice(0, -MAX_ENTRIES_PER_ENDPOINT);
      for (const [evictedKey] of evictedEntries) {
        entries.delete(evictedKey);
        evictQuery(evictedKey);
      }
      set({entries});
    }

    function persistEntry({key, endpointId}: QuerySource) {
      const {pages = [], updatedAt} = get().entries.get(key) ?? {};
      if (!currentScope) return;
      if (updatedAt === undefined) {
        deleteCachedQuery(currentScope, key);
      } else {
        writeCachedQuery(currentScope, {
          key,
          endpointId,
          firstPage: pages[0],
          updatedAt,
        });
      }
    }

    async function fetchChanges(
      source: QuerySource,
      loadedPages: unknown[],
      pageCount: number,
    ): Promise<Partial<QueryEntry>> {
      const requestedAt = Date.now();
      try {
        const pages = await fetchPages(source, loadedPages, pageCount);
        return loadedPages.length > 0
          ? {pages}
          : {pages, updatedAt: requestedAt};
      } catch (error) {
        // Cached data is kept after a connection error, never in place of a refusal.
        return error instanceof Refusal
          ? {error, pages: [], updatedAt: undefined}
          : {error};
      }
    }

    async function loadPages(
      source: QuerySource,
      loadedPages: unknown[],
      addsPage: boolean,
    ) {
      const {key} = source;
      const request = Symbol(key);
      const pageCount =
        (get().entries.get(key)?.pages.length ?? 0) + (addsPage ? 1 : 0);
      activeRequests.set(key, [...(activeRequests.get(key) ?? []), request]);
      updateEntry(source, {activity: addsPage ? 'loading_more' : 'refreshing'});

      const changes = await fetchChanges(source, loadedPages, pageCount);

      const requests = activeRequests.get(key) ?? [];
      if (!requests.includes(request)) return;
      // Older requests are dropped, so a slow response never replaces this one.
      const newerRequests = requests.slice(requests.indexOf(request) + 1);
      activeRequests.set(key, newerRequests);
      updateEntry(source, {
        error: undefined,
        ...changes,
        ...(newerRequests.length === 0 && {activity: undefined}),
      });
      persistEntry(source);
    }

    return {
      entries: new Map(),

      async setScope(scope) {
        currentScope = scope;
        activeRequests.clear();
        set({entries: new Map()});

        const cachedQueries = await openQueryCache(scope).catch(() => []);
        if (currentScope !== scope) return;
        set({
          entries: new Map(
            cachedQueries
              .sort((first, second) => first.updatedAt - second.updatedAt)
              .map(({key, firstPage, ...entry}) => [
                key,
                {...entry, pages: [firstPage]},
              ]),
          ),
        });
      },

      refreshQuery(source) {
        const isLoadingMore =
          get().entries.get(source.key)?.activity === 'loading_more';
        return loadPages(source, [], isLoadingMore);
      },

      async loadNextPage(source) {
        const {
          pages = [],
          activity,
          error,
        } = get().entries.get(source.key) ?? {};
        if (activity === 'loading_more' || !getNextCursor(pages)) return;
        const arePagesCurrent = !activity && !error;
        await loadPages(source, arePagesCurrent ? pages : [], true);
      },

      invalidateQueries: () => invalidations.emit(),
      onInvalidate: invalidations.subscribe,

      clearCache() {
        const entries = new Map(get().entries);
        for (const [key, {endpointId}] of entries) {
          if (endpointId === SUMMARY_ENDPOINT_ID) continue;
          entries.delete(key);
          evictQuery(key);
        }
        set({entries});
      },
    };
  });
}
