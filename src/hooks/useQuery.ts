import {getRequestKey} from '../services/api/getRequestKey';
import type {ApiCall} from '../services/api/types';
import {
  type QueryOptions,
  type QueryStatus,
  useQueryPages,
} from './useQueryPages';

export interface Query<Data> extends QueryStatus {
  data: Data | undefined;
}

/**
 * Reads `call(input)` through the offline cache. It refreshes on focus, reconnect,
 * foreground, a live notification and after any write.
 */
export function useQuery<Input, Data>(
  call: ApiCall<Input, Data>,
  input: NoInfer<Input>,
  options?: QueryOptions,
): Query<Data> {
  const {status, pages} = useQueryPages<Data>(
    {
      key: getRequestKey(call, input),
      endpointId: call.id,
      fetchPage: () => call(input),
    },
    options,
  );
  return {...status, data: pages[0]};
}
