import type {Page} from '@stampwell/domain';
import {useMemo} from 'react';
import {getRequestKey} from '../services/api/getRequestKey';
import type {ApiCall} from '../services/api/types';
import {getNextCursor} from '../store/querySource';
import type {Query} from './useQuery';
import {type QueryOptions, useQueryPages} from './useQueryPages';

/** `data` is the first page, which carries any extra fields, such as `total`. */
export interface PagedQuery<Item, Data = unknown> extends Query<Data> {
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): Promise<void>;
}

/** As `useQuery`, for a list that takes `query.cursor`. */
export function usePagedQuery<
  Input extends {query: {cursor?: string}},
  Data extends Page<{id: string}>,
>(
  call: ApiCall<Input, Data>,
  input: NoInfer<Input>,
  options?: QueryOptions,
): PagedQuery<Data['items'][number], Data> {
  const {status, pages, isLoadingMore, loadMore} = useQueryPages<Data>(
    {
      // A `useQuery` of the same request cannot fetch later pages, so it has its own entry.
      key: `paged:${getRequestKey(call, input)}`,
      endpointId: call.id,
      fetchPage: cursor => call({...input, query: {...input.query, cursor}}),
    },
    options,
  );
  const items = useMemo(() => pages.flatMap(page => page.items), [pages]);
  const hasMore = getNextCursor(pages) !== undefined;
  return {...status, data: pages[0], items, hasMore, isLoadingMore, loadMore};
}
