import {randomBytes, randomInt} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import sql from 'sql-template-tag';
import {AdjustableClock} from '../../dev/adjustableClock';
import {startMailInbox} from '../../dev/mailInbox';
import {createDatabase, dropDatabase} from '../../dev/postgres';
import {createLogger} from '../../server/src/logger';
import {startServer} from '../../server/src/server';
import {readSettings} from '../../server/src/settings';
import {createApiClient} from './apiClient';

const FIRST_PORT = 20_000;
const PORTS_PER_WORKER = 500;
const WORKER_INDEX = Number(
  process.env.JEST_WORKER_ID ?? process.env.TEST_PARALLEL_INDEX ?? 0,
);

// The random start separates two test runs on one machine.
let portOffset = randomInt(PORTS_PER_WORKER);

/**
 * Returns a port that stays free until the caller binds it: each worker has its own range,
 * below the ephemeral ports that the kernel assigns.
 */
export async function findFreePort() {
  portOffset = (portOffset + 1) % PORTS_PER_WORKER;
  const port = FIRST_PORT + WORKER_INDEX * PORTS_PER_WORKER + portOffset;
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(listener.close(), 'close');
  return port;
}

/** Copies the migrated template, or creates an empty database from `templateName` "template0". */
export async function createTestDatabase(
  templateName = process.env.TEST_TEMPLATE_DATABASE,
) {
  const name = `${process.env.TEST_TEMPLATE_DATABASE}_${randomBytes(4).toString('hex')}`;
  return {
    name,
    url: await createDatabase(name, templateName),
    drop: () => dropDatabase(name),
  };
}

export function buildEnvironment({databaseUrl, smtpUrl, port}) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Stampwell <hello@example.com>',
    SECRET: 'test-secret-with-at-least-32-characters',
  };
}

/** Starts the real server in this process, with its own database, SMTP inbox and clock. */
export async function startTestServer({
  environment = {},
  middleware = [],
  dependencies = {},
} = {}) {
  const database = await createTestDatabase();
  // An outage test restarts the inbox on the same port.
  const inbox = await startMailInbox(await findFreePort());
  const clock = new AdjustableClock();
  const logLines = [];
  const logger = createLogger('debug', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });
  const port = await findFreePort();
  const settings = readSettings({
    ...buildEnvironment({
      databaseUrl: database.url,
      smtpUrl: inbox.smtpUrl,
      port,
    }),
    ...environment,
  });
  const server = await startServer(
    {settings, clock, logger, ...dependencies},
    middleware,
  );
  // Cron follows real time, so it would race the tests that move `clock` or run a job themselves.
  await server.context.db.query(sql`DELETE FROM pgboss.schedule`);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    api: createApiClient(url),
    context: server.context,
    database,
    clock,
    inbox,
    logLines,
    async stop() {
      await server.stop();
      await inbox.stop();
      await database.drop();
    },
  };
}
