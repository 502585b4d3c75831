import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {findCustomer, importFile} from './support';

const FILE = ['Name,Mobile,Points', 'Rosa,611000001,50'];

const server = setUpServer();
let shop;
let rosa;

beforeEach(async () => {
  shop = await createShop(server);
  await importFile(shop, FILE);
  rosa = await findCustomer(shop, 'Rosa');
});

function changeMobile({id}, mobile) {
  return shop.owner.patch(`/customers/${id}`, {mobile}).expect(200);
}

test('a repeat skips a customer whose mobile has changed', async () => {
  await changeMobile(rosa, '611000002');

  expect(await importFile(shop, FILE)).toMatchObject({
    imported: 0,
    existing: 1,
  });
});

test('a repeat skips a customer who was merged into another', async () => {
  const customer = await shop.addCustomer();
  await shop.owner.create(`/customers/${customer.id}/merge`, {
    duplicateId: rosa.id,
    reason: 'Joined twice',
  });

  expect(await importFile(shop, FILE)).toMatchObject({
    imported: 0,
    existing: 1,
  });
});

test('a deleted customer’s former mobile is free again', async () => {
  await changeMobile(rosa, '611000002');
  await shop.owner.delete(`/customers/${rosa.id}`).expect(204);

  expect(await importFile(shop, FILE)).toMatchObject({imported: 1});
});

test('a mobile that was mistyped for a customer added by hand is free again', async () => {
  await changeMobile(
    await shop.addCustomer({mobile: '611000003'}),
    '611000004',
  );

  expect(
    await importFile(shop, ['Name,Mobile', 'Pau,611000003']),
  ).toMatchObject({imported: 1});
});
