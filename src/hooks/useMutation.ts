import {useState} from 'react';
import type {ApiCall} from '../services/api/types';
import {useQueryStore} from '../store/context';

interface MutationOptions {
  /** Clears the cache on success. For a write that erases personal details. */
  clearsCache?: boolean;
}

interface Mutation<Input, Result> {
  isPending: boolean;
  /** Rejects as the call does. */
  run(input: Input): Promise<Result>;
}

/** A write that takes no idempotency key. Writes that take one use `useAction`. */
export function useMutation<Input, Result>(
  call: ApiCall<Input, Result>,
  {clearsCache = false}: MutationOptions = {},
): Mutation<Input, Result> {
  const invalidateQueries = useQueryStore(state => state.invalidateQueries);
  const clearCache = useQueryStore(state => state.clearCache);
  const [isPending, setIsPending] = useState(false);

  async function run(input: Input) {
    setIsPending(true);
    try {
      const result = await call(input);
      if (clearsCache) clearCache();
      return result;
    } finally {
      setIsPending(false);
      // A call that got no response may have been saved too.
      invalidateQueries();
    }
  }

  return {isPending, run};
}
