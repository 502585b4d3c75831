/** Returns an array that receives each later request to an API `path`, such as "/bills". */
export function recordRequests(page, path) {
  const requests = [];
  page.on('request', request => {
    if (request.url().includes(`/api${path}`)) requests.push(request);
  });
  return requests;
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
