import {endpoints, hasAccess, parseInput, Refusal} from '@stampwell/domain';
import {authHandlers} from './handlers/auth';
import {correctionHandlers} from './handlers/corrections';
import {counterHandlers} from './handlers/counter';
import {customerHandlers} from './handlers/customers';
import {eventHandlers} from './handlers/events';
import {reportHandlers} from './handlers/reports';
import {requestHandlers} from './handlers/requests';
import {staffHandlers} from './handlers/staff';
import {runOnce, systemHandlers} from './handlers/system';
import {updateHandlers} from './handlers/updates';

const handlers = {
  auth: authHandlers,
  corrections: correctionHandlers,
  counter: counterHandlers,
  customers: customerHandlers,
  events: eventHandlers,
  reports: reportHandlers,
  requests: requestHandlers,
  staff: staffHandlers,
  system: systemHandlers,
  updates: updateHandlers,
};

const routes = Object.entries(handlers).flatMap(([area, group]) =>
  Object.entries(group).map(([name, handle]) => {
    const endpoint = endpoints[area][name];
    const pattern = new RegExp(
      `^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    );
    return {callId: `${area}.${name}`, endpoint, pattern, handle};
  }),
);

/** Converts an axios request to the input of `serveRequest`. */
export function parseRequest({method, url, params: query, data, headers}) {
  const route = routes.find(
    ({endpoint, pattern}) => endpoint.method === method && pattern.test(url),
  );
  if (!route) throw new Error(`The fake has no handler for ${method} ${url}`);

  const segments = Object.entries(route.pattern.exec(url).groups ?? {});
  return {
    callId: route.callId,
    params: Object.fromEntries(
      segments.map(([name, text]) => [name, decodeURIComponent(text)]),
    ),
    query,
    body: data && JSON.parse(data),
    token: headers.get('Authorization')?.replace('Bearer ', ''),
    idempotencyKey: headers.get('Idempotency-Key'),
  };
}

function authorize({sessions}, {access}, token) {
  if (access === 'public') return {};
  const session = sessions.get(token);
  if (!session) throw new Refusal('unauthorized');
  if (!hasAccess(session.user.role, access)) throw new Refusal('forbidden');
  return session;
}

function validateInput(endpoint, {params, query = {}, body = {}}) {
  const parsedParams = endpoint.params?.safeParse(params);
  if (parsedParams?.error) throw new Refusal('not_found');
  return {
    params: parsedParams?.data,
    query: endpoint.query && parseInput(endpoint.query, query),
    body: endpoint.body && parseInput(endpoint.body, body),
  };
}

/** Returns the HTTP status and body that the server would send. */
export function serveRequest(
  state,
  {callId, token, idempotencyKey, ...rawInput},
) {
  const {endpoint, handle} = routes.find(route => route.callId === callId);
  try {
    const {shop, user} = authorize(state, endpoint, token);
    const input = validateInput(endpoint, rawInput);
    function runHandler() {
      const result = handle({state, shop, user, token, ...input});
      // Parsing copies the stored records, and leaves out their private properties.
      return endpoint.response?.parse(result);
    }
    const data = idempotencyKey
      ? runOnce(
          shop,
          idempotencyKey,
          JSON.stringify([callId, input]),
          runHandler,
        )
      : runHandler();
    return {status: endpoint.status ?? 200, data};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {status: error.status, data: error.toBody()};
  }
}
