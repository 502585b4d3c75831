import {waitUntil} from '../../support/waitUntil';

const SOCKET_IO_CONNECT_PACKET = '40';

/** Returns an array that receives each later request to an API `path`, such as "/bills". */
export function recordRequests(page, path) {
  const requests = [];
  page.on('request', request => {
    if (request.url().includes(`/api${path}`)) requests.push(request);
  });
  return requests;
}

/** Waits for the app's next live connection, and for the responses to the refetch that it triggers. */
export async function waitForLiveConnection(page) {
  const requests = recordRequests(page, '/');
  let firstRefetchIndex = Infinity;
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) => {
      if (payload.startsWith(SOCKET_IO_CONNECT_PACKET))
        firstRefetchIndex = requests.length;
    }),
  );
  await waitUntil(() => requests.length > firstRefetchIndex);
  for (const request of requests) await request.response();
}

/** Lets the next request to `path` reach the server, and drops its response. */
export function dropNextResponse(page, path) {
  return page.route(
    `**/api${path}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
}

/** Fails requests to `path` before they reach the server, until the returned function is called. */
export async function blockRequests(page, path) {
  const pattern = `**/api${path}`;
  await page.route(pattern, route => route.abort());
  return () => page.unroute(pattern);
}

/** Keeps the next request to `path` from the server until `release` is called. */
export async function holdRequest(page, path) {
  let heldRoute;
  await page.route(
    url => url.href.endsWith(`/api${path}`),
    route => {
      heldRoute = route;
    },
    {times: 1},
  );

  return {
    waitUntilSent: () => waitUntil(() => heldRoute),
    /** Resolves once the page has had the time to render the response. */
    async release() {
      await heldRoute.continue();
      await (await heldRoute.request().response()).finished();
      await page.evaluate(
        () => new Promise(resolve => requestIdleCallback(resolve)),
      );
    },
  };
}
