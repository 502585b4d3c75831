import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {omit} from 'es-toolkit';
import {createApiClient} from '../../../support/apiClient';
import {STAFF_PIN, takeEmailCode} from '../../../support/shop';
import {openPage} from '../../../support/siteClient';
import {createTestDatabase, startTestServer} from '../../../support/testServer';
import {createBackup, RELEASE_DIRECTORY} from './createBackup';
import {countRows, restoreDatabase} from './dump';
import {readBrand} from './readBrand';

const RESTORE_TIMEOUT_MS = 180_000;
/** Holds only live events of over 8 kB, and there are none. */
const UNUSED_TABLES = ['socket_io_attachments'];
/** A scheduled job can add or delete these tables' rows at any moment. */
const VOLATILE_TABLES = ['day_totals', 'rate_limits'];

function readRelease(version) {
  const readFile = extension =>
    gunzipSync(readFileSync(join(RELEASE_DIRECTORY, version + extension)));
  return {
    dump: readFile('.sql.gz'),
    manifest: JSON.parse(readFile('.json.gz')),
  };
}

const releases = readdirSync(RELEASE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.sql.gz'))
  .map(fileName => fileName.replace('.sql.gz', ''))
  .map(version => [`release ${version}`, () => readRelease(version)]);

describe.each([['a running server', createBackup], ...releases])(
  'a restored dump of %s',
  (_name, getBackup) => {
    let database;
    let server;
    let manifest;
    let brand;
    let customer;

    beforeAll(async () => {
      const backup = await getBackup();
      database = await createTestDatabase('template0');
      await restoreDatabase(database.url, backup.dump);
      execFileSync(process.execPath, [
        '--import',
        'tsx',
        join(__dirname, 'migrate.ts'),
        database.url,
      ]);

      manifest = backup.manifest;
      server = await startTestServer({
        environment: {DATABASE_URL: database.url},
        dependencies: {clock: {now: () => new Date(manifest.time)}},
      });
      const bodies = Object.values(manifest.brands[0].bodiesByPath);
      brand = bodies.find(body => body.brand).brand;
      customer = bodies.find(body => body.wallets?.length);
    }, RESTORE_TIMEOUT_MS);

    afterAll(async () => {
      await server.stop();
      await database.drop();
    });

    test('was taken with rows in every table', () => {
      const emptyTables = Object.keys(manifest.rowCounts).filter(
        table => manifest.rowCounts[table] === 0,
      );

      expect(emptyTables).toEqual(UNUSED_TABLES);
    });

    test('keeps every row', async () => {
      expect(await countRows(server)).toMatchObject(
        omit(manifest.rowCounts, VOLATILE_TABLES),
      );
    });

    test('gives each owner’s session the same answers', async () => {
      for (const {token, bodiesByPath} of manifest.brands) {
        expect(await readBrand(server, token)).toMatchObject(bodiesByPath);
      }
    });

    test('keeps card links working', async () => {
      expect((await openPage(server, customer.cardUrl)).text).toContain(
        customer.name,
      );
    });

    test('lets staff sign in and record a bill', async () => {
      const {body} = await server.api
        .post('/auth/staff', {brandCode: brand.code, pin: STAFF_PIN})
        .expect(200);

      const result = await createApiClient(server.url, body.token).create(
        '/bills',
        {customerId: customer.id, amount: '10'},
      );

      expect(result.customer.balance).toBe(customer.balance + 10);
    });

    test('runs jobs', async () => {
      await server.api
        .post('/auth/email-code', {email: 'points@example.com'})
        .expect(202);

      expect(await takeEmailCode(server, 'points@example.com')).toMatch(
        /^\d{6}$/,
      );
    });
  },
);
