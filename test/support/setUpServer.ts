import {startTestServer} from './testServer';

/** Registers Jest hooks for one server per file. The returned object is filled before the first test. */
export function setUpServer(options?) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
