import {range, sample} from 'es-toolkit';
import {Client} from 'pg';
import {startMailInbox} from '../../dev/mailInbox';
import {startServerProcess} from '../../dev/serverProcess';
import {systemClock} from '../../server/src/clock';
import {getConnectionConfig} from '../../server/src/db/pool';
import {createLogger} from '../../server/src/logger';
import {openContext} from '../../server/src/openContext';
import {readSettings} from '../../server/src/settings';
import {startTcpProxy} from './tcpProxy';
import {buildEnvironment, createTestDatabase} from './testServer';

export const CLUSTER_TIMEOUT_MS = 180_000;
/** Marks the servers' connections in pg_stat_activity. */
export const SERVER_APPLICATION_NAME = 'stampwell-cluster';

async function startDatabaseProxy(databaseUrl) {
  const {host, port} = new Client(getConnectionConfig(databaseUrl));
  const proxy = await startTcpProxy(() =>
    host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port},
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  url.searchParams.set('application_name', SERVER_APPLICATION_NAME);
  return {...proxy, url: url.href};
}

/**
 * Starts production server processes on one database, with one proxy in front of the servers
 * and one in front of PostgreSQL. The result can be passed to `createShop`.
 */
export async function startCluster({serverCount = 2, environment = {}} = {}) {
  const database = await createTestDatabase();
  const databaseProxy = await startDatabaseProxy(database.url);
  const inbox = await startMailInbox();
  const servers = [];
  const stoppedServers = [];
  const loadBalancer = await startTcpProxy(() => ({
    host: '127.0.0.1',
    port: new URL(sample(servers).url).port,
  }));
  const sharedEnvironment = {
    ...buildEnvironment({
      databaseUrl: database.url,
      smtpUrl: inbox.smtpUrl,
      port: loadBalancer.port,
    }),
    ...environment,
  };
  // This context sets tests up and reads their results. It works no jobs.
  const context = await openContext({
    settings: readSettings(sharedEnvironment),
    clock: systemClock,
    logger: createLogger('silent'),
  });

  async function addServer() {
    servers.push(
      await startServerProcess({
        ...sharedEnvironment,
        DATABASE_URL: databaseProxy.url,
        PORT: '0',
        LOG_LEVEL: 'debug',
      }),
    );
  }

  /** Returns the exit code. */
  function stopServer(server, signal) {
    stoppedServers.push(...servers.splice(servers.indexOf(server), 1));
    return server.stop(signal);
  }

  await Promise.all(range(serverCount).map(addServer));
  return {
    url: sharedEnvironment.PUBLIC_URL,
    clock: systemClock,
    context,
    database,
    databaseProxy,
    inbox,
    /** The running servers, oldest first. */
    servers,
    addServer,
    stopServer,
    getLogLines: () =>
      [...stoppedServers, ...servers].flatMap(server => server.logLines),
    async stop() {
      await loadBalancer.stop();
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await Promise.all([context.close(), databaseProxy.stop(), inbox.stop()]);
      await database.drop();
    },
  };
}

/** Registers Jest hooks for one cluster per file. The returned object is filled before the first test. */
export function setUpCluster(options?) {
  const cluster = {};
  jest.setTimeout(CLUSTER_TIMEOUT_MS);
  beforeAll(async () => {
    Object.assign(cluster, await startCluster(options));
  });
  afterEach(() => cluster.databaseProxy.resumeForwarding());
  afterAll(() => cluster.stop());
  return cluster;
}
