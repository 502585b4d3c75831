import {IMPORT_RETENTION_HOURS} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {cleanupJob} from '../../../server/src/features/system/cleanupJob';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {
  downloadRecords,
  downloadText,
  findCustomer,
  importFile,
  previewFile,
} from './support';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

const FILE = ['Name;Mobile;Spend', 'Rosa;611000001;1,50', '=Pau;6110;12,50'];

async function listStoredNames() {
  const rows = await server.context.db.query(
    sql`SELECT cells FROM import_rows WHERE brand_id = ${shop.brand.id} ORDER BY row_number`,
  );
  return rows.map(row => row.cells[0]);
}

test('the rejected rows download with their row and problem', async () => {
  const {id} = await previewFile(shop, FILE);

  expect(await downloadRecords(shop, `/imports/${id}/rejected.csv`)).toEqual([
    {
      Name: "'=Pau",
      Mobile: '6110',
      Spend: '12,50',
      'Original row': '3',
      Problem: expect.stringContaining('not a valid mobile'),
    },
  ]);
});

test('the corrected download can be imported', async () => {
  const {id} = await importFile(shop, FILE);
  const download = await downloadText(shop, `/imports/${id}/rejected.csv`);

  await importFile(shop, [download.replace('6110', '611000002')]);

  expect(await findCustomer(shop, 'Pau')).toMatchObject({
    name: '=Pau',
    totalSpend: '12.50',
  });
});

test('only the rejected rows outlast the import', async () => {
  await importFile(shop, FILE);

  expect(await listStoredNames()).toEqual(['=Pau']);
});

test('discarding a preview deletes its rows', async () => {
  const {id} = await previewFile(shop, FILE);

  await shop.owner.delete(`/imports/${id}`).expect(204);

  expect(await listStoredNames()).toEqual([]);
});

test('previews and rejected rows are deleted after the retention period', async () => {
  await previewFile(shop, FILE);
  await importFile(shop, FILE);
  server.clock.advance({hours: IMPORT_RETENTION_HOURS});

  await cleanupJob.run(server.context, {});

  expect(await listStoredNames()).toEqual([]);
});

test('deleting a customer erases their rows from imports', async () => {
  await importFile(shop, [...FILE, 'Rosa again;611000001;2,00']);
  const {id} = await findCustomer(shop, 'Rosa');

  await shop.owner.delete(`/customers/${id}`).expect(204);

  expect(await listStoredNames()).toEqual(['=Pau']);
});

test('merging a duplicate erases its rows from imports', async () => {
  await importFile(shop, [...FILE, 'Rosa again;611000001;2,00']);
  const duplicate = await findCustomer(shop, 'Rosa');
  const {id} = await shop.addCustomer();

  await shop.owner.create(`/customers/${id}/merge`, {
    duplicateId: duplicate.id,
    reason: 'Joined twice',
  });

  expect(await listStoredNames()).toEqual(['=Pau']);
});
