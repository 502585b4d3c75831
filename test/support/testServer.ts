import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {AdjustableClock} from '../../dev/adjustableClock';
import {startMailInbox} from '../../dev/mailInbox';
import {createDatabase, dropDatabase} from '../../dev/postgres';
import {createLogger} from '../../server/src/logger';
import {startServer} from '../../server/src/server';
import {readSettings} from '../../server/src/settings';
import {createApiClient} from './apiClient';

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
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
  const inbox = await startMailInbox();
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
