import {Refusal} from '@stampwell/domain';

const CLOSED_ACTION = {saved: false};

/** Runs `runHandler` for a new idempotency key, and returns the first result for a repeated one. */
export function runOnce({actionsByKey}, key, fingerprint, runHandler) {
  if (!actionsByKey.has(key)) {
    actionsByKey.set(key, {saved: true, fingerprint, result: runHandler()});
  }
  const action = actionsByKey.get(key);
  if (action === CLOSED_ACTION) throw new Refusal('key_closed');
  if (action.fingerprint !== fingerprint) throw new Refusal('key_reused');
  return action.result;
}

export const systemHandlers = {
  checkHealth: () => ({status: 'ok'}),

  settleAction({shop: {actionsByKey}, params: {key}}) {
    if (!actionsByKey.has(key)) actionsByKey.set(key, CLOSED_ACTION);
    return actionsByKey.get(key);
  },
};
