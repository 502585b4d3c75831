import {waitUntil} from '../support/waitUntil';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * The ways in which an action's request is sent. Each takes `send(serverOffset, timeoutMs)`,
 * and returns the responses that the client gets to see.
 */
export const DELIVERIES = {
  once: async send => [await send(0)],
  toBothServers: send => Promise.all([send(0), send(1)]),
  aborted: async (send, abortDelayMs) => [await send(0, abortDelayMs)],
  abortedThenRetried: async (send, abortDelayMs) => [
    await send(0, abortDelayMs),
    await send(1),
  ],
  responseDropped: send => send(0).then(() => [undefined]),
  responseDroppedThenRetried: send =>
    send(0).then(async () => [undefined, await send(1)]),
};

function isSuccess(response) {
  return response?.status < 300;
}

function isRefusal(response) {
  return response?.status >= 400 && response.status < 500;
}

/** Resolves to undefined if no whole response arrives. */
async function postRequest(
  {servers},
  serverIndex,
  request,
  timeoutMs = REQUEST_TIMEOUT_MS,
) {
  const {url} = servers[serverIndex % servers.length];
  try {
    const response = await fetch(`${url}/api${request.path}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${request.token}`,
        'Idempotency-Key': request.key,
      },
      body: JSON.stringify(request.body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {status: response.status, body: await response.json()};
  } catch {
    return undefined;
  }
}

function settleKey(cluster, serverIndex, {token, key}) {
  return waitUntil(async () => {
    const response = await postRequest(cluster, serverIndex, {
      token,
      key,
      path: `/actions/${key}/settle`,
    });
    return isSuccess(response) && response.body;
  });
}

/** Sends `request` as `plan` says, and settles its key if the responses leave any doubt. */
export async function deliverAction(
  cluster,
  request,
  {delivery, serverIndex, abortDelayMs},
) {
  const send = (serverOffset, timeoutMs?) =>
    postRequest(cluster, serverIndex + serverOffset, request, timeoutMs);

  const responses = await DELIVERIES[delivery](send, abortDelayMs);
  const success = responses.find(isSuccess);
  if (success) return {outcome: 'confirmed', result: success.body};
  if (responses.every(isRefusal)) return {outcome: 'refused'};

  const {saved, result} = await settleKey(cluster, serverIndex + 1, request);
  if (saved) return {outcome: 'settled as saved', result};
  // The request arrives after all, as one that was delayed in the network would.
  await send(0);
  return {outcome: 'settled as not saved'};
}
