import type {Refusal} from '@stampwell/domain';
import {useEffect, useRef, useState} from 'react';
import {getRequestKey} from '../services/api/getRequestKey';
import type {ApiCall, IdempotencyOptions} from '../services/api/types';
import type {
  ActionFailure,
  ActionOutcome,
  ActionRequest,
} from '../store/actionTypes';
import {useActionStore, useServices} from '../store/context';
import {useLatestCallback} from './useLatestCallback';

interface ActionOptions<Result> {
  /** Also called when an unconfirmed action turns out to be saved. */
  onSaved(result: Result): void;
  /** Takes over showing refusals, which then do not appear in `failure`. */
  onRefused?(refusal: Refusal): void;
}

/** What `ActionNotice` needs to show an action's state. */
export interface ActionStatus {
  isPending: boolean;
  failure: ActionFailure | undefined;
  /** Repeats the last `run`. It cannot count twice. */
  retry(): Promise<void>;
}

interface Action<Input> extends ActionStatus {
  /** Pending or unconfirmed. Lock the inputs, because a changed input is a second action. */
  isUnresolved: boolean;
  /** `description` names the action if its outcome arrives after the screen has closed. */
  run(input: Input, description: string): Promise<void>;
  clearFailure(): void;
}

/** A write with an idempotency key, which is saved once or reported as not saved. */
export function useAction<Input extends IdempotencyOptions, Result>(
  call: ApiCall<Input, Result>,
  {onSaved, onRefused}: ActionOptions<Result>,
): Action<Input> {
  const {haptics} = useServices();
  const runAction = useActionStore(state => state.runAction);
  const watchAction = useActionStore(state => state.watchAction);
  const addReport = useActionStore(state => state.addReport);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<ActionFailure>();
  const lastRequest = useRef<ActionRequest>(undefined);
  // A second tap can arrive before `isPending` has rendered.
  const isRunning = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const handleOutcome = useLatestCallback((outcome: ActionOutcome) => {
    setFailure(undefined);
    if (outcome.status === 'saved') {
      // A Try again that is still on the screen must not send it again.
      lastRequest.current = undefined;
      onSaved(outcome.result as Result);
    } else if (outcome.status === 'refused' && onRefused) {
      onRefused(outcome.refusal);
    } else {
      haptics.play(outcome.status === 'unconfirmed' ? 'warning' : 'error');
      setFailure(outcome);
    }
  });

  useEffect(() => {
    if (failure?.status !== 'unconfirmed') return;
    return watchAction(failure.key, outcome => {
      // A retry in progress receives the same outcome itself.
      if (!isRunning.current) handleOutcome(outcome);
    });
  }, [failure, watchAction, handleOutcome]);

  async function sendRequest(request: ActionRequest | undefined) {
    if (!request || isRunning.current) return;
    const isRetry = request.fingerprint === lastRequest.current?.fingerprint;
    if (!isRetry || failure?.status !== 'unconfirmed') setFailure(undefined);
    lastRequest.current = request;

    isRunning.current = true;
    setIsPending(true);
    const outcome = await runAction(request);
    isRunning.current = false;
    setIsPending(false);

    if (!outcome) return;
    if (isMounted.current) handleOutcome(outcome);
    else addReport({description: request.description, outcome});
  }

  return {
    isPending,
    isUnresolved: isPending || failure?.status === 'unconfirmed',
    failure,
    run: (input, description) =>
      sendRequest({
        fingerprint: getRequestKey(call, input),
        description,
        send: idempotencyKey => call({...input, idempotencyKey}),
      }),
    retry: () => sendRequest(lastRequest.current),
    clearFailure: () => setFailure(undefined),
  };
}
