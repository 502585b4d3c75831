import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {ApiCall} from '../services/api/types';
import {useQueryStore} from '../store/context';

interface CachedPage<Page> {
  page: Page;
  /** Epoch milliseconds. */
  updatedAt: number;
}

/** Every cached response of `call`, whatever its input, oldest first. It fetches nothing. */
export function useCachedPages<Input, Page>(
  call: ApiCall<Input, Page>,
): CachedPage<Page>[] {
  const entries = useQueryStore(
    useShallow(state =>
      [...state.entries.values()].filter(entry => entry.endpointId === call.id),
    ),
  );
  return useMemo(
    () =>
      entries
        .flatMap(({pages, updatedAt = 0}) =>
          pages.map(page => ({page: page as Page, updatedAt})),
        )
        .sort((first, second) => first.updatedAt - second.updatedAt),
    [entries],
  );
}
