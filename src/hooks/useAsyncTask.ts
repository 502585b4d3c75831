import {useRef, useState} from 'react';
import {describeError} from '../services/api/errors';

export interface AsyncTask {
  isPending: boolean;
  /** Why the last run failed, in the user's words. */
  errorMessage: string | undefined;
  /** Does nothing while an earlier task is pending. Never rejects. */
  run(task: () => Promise<unknown>): Promise<void>;
}

/** The pending and error state of a write that a button starts without a form. */
export function useAsyncTask(): AsyncTask {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // A second tap can arrive before `isPending` has rendered.
  const isRunning = useRef(false);

  async function run(task: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    await task().catch(error => setErrorMessage(describeError(error)));
    isRunning.current = false;
    setIsPending(false);
  }

  return {isPending, errorMessage, run};
}
