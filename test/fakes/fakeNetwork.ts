import {AxiosError} from 'axios';
import {parseRequest, serveRequest} from './router';

/**
 * An axios adapter over the fake's `state`, with the faults of a real network.
 * A `callId` names an endpoint, as "counter.recordBill".
 */
export function createFakeNetwork(state) {
  const requests = [];
  const faultsByCallId = new Map();
  let isOffline = false;

  function takeFault(callId) {
    const fault = faultsByCallId.get(callId) ?? {};
    faultsByCallId.delete(callId);
    return fault;
  }

  async function adapter(config) {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (isOffline) throw networkError;

    const request = parseRequest(config);
    const fault = takeFault(request.callId);
    if (fault.staysOffline) isOffline = true;
    if (fault.dropsRequest) throw networkError;

    requests.push(request);
    const response = {...serveRequest(state, request), config, headers: {}};
    await fault.release;
    if (fault.dropsResponse) throw networkError;
    if (response.status < 300) return response;
    throw new AxiosError(
      `Status ${response.status}`,
      AxiosError.ERR_BAD_REQUEST,
      config,
      null,
      response,
    );
  }

  return {
    adapter,
    /** The requests that reached the server, as `{params, query, body, idempotencyKey}`. */
    listRequests: callId =>
      requests.filter(request => request.callId === callId),
    setOffline(value) {
      isOffline = value;
    },
    /** The next such request never arrives. */
    dropNextRequest(callId, {staysOffline = false} = {}) {
      faultsByCallId.set(callId, {dropsRequest: true, staysOffline});
    },
    /** The next such request is carried out, and its response is lost. */
    dropNextResponse(callId, {staysOffline = false} = {}) {
      faultsByCallId.set(callId, {dropsResponse: true, staysOffline});
    },
    /** Holds the next such response until the returned function is called. */
    delayNextResponse(callId) {
      let releaseResponse;
      const release = new Promise(resolve => (releaseResponse = resolve));
      faultsByCallId.set(callId, {release});
      return releaseResponse;
    },
  };
}
