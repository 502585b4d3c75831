import {readdirSync} from 'node:fs';
import {join, parse} from 'node:path';
import {Client} from 'pg';
import {buildDatabaseUrl} from '../../../dev/postgres';
import {startServerProcess} from '../../../dev/serverProcess';
import {getConnectionConfig} from '../../../server/src/db/pool';
import {readSettings} from '../../../server/src/settings';
import {createApiClient} from '../../support/apiClient';
import {CLUSTER_TIMEOUT_MS} from '../../support/cluster';
import {buildEnvironment, createTestDatabase} from '../../support/testServer';

const MIGRATION_DIRECTORY = join(
  __dirname,
  '../../../server/src/db/migrations',
);
const REQUIRED_SETTINGS = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'SECRET',
];

jest.setTimeout(CLUSTER_TIMEOUT_MS);

function buildValidEnvironment(databaseUrl) {
  return buildEnvironment({databaseUrl, smtpUrl: 'smtp://127.0.0.1', port: 0});
}

describe('the server process', () => {
  const servers = [];
  let database;

  beforeEach(async () => {
    database = await createTestDatabase('template0');
  });
  afterEach(async () => {
    await Promise.all(servers.splice(0).map(server => server.stop()));
    await database.drop();
  });

  async function startWith(changes = {}) {
    const server = await startServerProcess({
      ...buildValidEnvironment(database.url),
      ...changes,
    });
    servers.push(server);
    return server;
  }

  async function listAppliedMigrations() {
    const client = new Client(getConnectionConfig(database.url));
    await client.connect();
    const {rows} = await client.query(
      'SELECT name FROM migrations ORDER BY id',
    );
    await client.end();
    return rows.map(row => row.name);
  }

  test('two that start together on an empty database apply each migration once', async () => {
    await Promise.all([startWith(), startWith()]);

    for (const {url} of servers)
      await createApiClient(url).get('/health').expect(200);
    expect(await listAppliedMigrations()).toEqual(
      readdirSync(MIGRATION_DIRECTORY).map(fileName => parse(fileName).name),
    );
  });

  test('names every missing setting, without a stack trace', async () => {
    const blankSettings = Object.fromEntries(
      REQUIRED_SETTINGS.map(name => [name, '']),
    );

    const {message} = await startWith(blankSettings).catch(error => error);

    expect(message.split('\n')).toEqual([
      expect.stringContaining('exited with code 1'),
      'Stampwell cannot start:',
      ...REQUIRED_SETTINGS.map(name => expect.stringMatching(`^${name} must`)),
    ]);
  });

  test('names DATABASE_URL if the database is missing', async () => {
    const start = startWith({
      DATABASE_URL: buildDatabaseUrl(`${database.name}_missing`),
    });

    await expect(start).rejects.toThrow(
      /DATABASE_URL does not reach .* does not exist/,
    );
  });

  test('names PORT if the port is in use', async () => {
    const {url} = await startWith();

    await expect(startWith({PORT: new URL(url).port})).rejects.toThrow(
      /Check HOST and PORT: .*EADDRINUSE/,
    );
  });
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/stampwell'],
  ['DATABASE_URL', 'postgres://user:pass#word@localhost/stampwell'],
  ['PUBLIC_URL', 'loyalty.example.com'],
  ['PUBLIC_URL', 'https://example.com/loyalty'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'Stampwell'],
  ['SECRET', 'too-short'],
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'yes'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  const environment = {
    ...buildValidEnvironment('postgres:///stampwell'),
    [name]: value,
  };

  expect(() => readSettings(environment)).toThrow(new RegExp(`^${name} must`));
});
