import {range} from 'es-toolkit';
import {setUpServer} from '../../support/setUpServer';
import {createReportShop} from './reportShop';

const server = setUpServer();

test('a recipient who visits on two days, after the range, is one visitor', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  await shop.addCustomer();
  const {id, text, sentAt} = await shop.sendUpdate();

  await shop.recordBillAt('2027-01-05T12:00+01:00', customer);
  await shop.recordBillAt('2027-01-06T12:00+01:00', customer);

  const {updates} = await shop.getReport('2027-01-04');
  expect(updates).toEqual([
    {id, text, sentAt, recipientCount: 2, visitorCount: 1, isComplete: false},
  ]);
});

test.each([
  ['2027-01-04T10:01+01:00', {visitorCount: 1, isComplete: false}],
  ['2027-01-11T23:59+01:00', {visitorCount: 1, isComplete: false}],
  ['2027-01-12T00:00+01:00', {visitorCount: 0, isComplete: true}],
])(
  'the window of an update sent on 4 January at 10:00: a visit at %s',
  async (time, expected) => {
    const shop = await createReportShop(server);
    const customer = await shop.addCustomer();
    await shop.sendUpdate();

    await shop.recordBillAt(time, customer);

    expect(await shop.getReport()).toMatchObject({updates: [expected]});
  },
);

test('a visit before the update does not count', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  await shop.recordBill(customer, 10);
  server.clock.advance({minutes: 1});

  await shop.sendUpdate();

  expect(await shop.getReport()).toMatchObject({updates: [{visitorCount: 0}]});
});

test('a visit before the update does not hide the next day’s', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  await shop.recordBill(customer, 10);
  server.clock.advance({minutes: 1});
  await shop.sendUpdate();

  await shop.recordBillAt('2027-01-05T12:00+01:00', customer);

  expect(await shop.getReport()).toMatchObject({updates: [{visitorCount: 1}]});
});

test('a visitor who was not a recipient does not count', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  await shop.addCustomer({birthday: '--01-20'});
  await shop.sendUpdate('birthday_month');

  await shop.recordBillAt('2027-01-05T12:00+01:00', customer);

  expect(await shop.getReport()).toMatchObject({updates: [{visitorCount: 0}]});
});

test('the latest 20 updates of the range are listed, latest first', async () => {
  const shop = await createReportShop(server);
  await shop.addCustomer();
  for (const index of range(22)) {
    await shop.owner.create('/updates', {
      text: `Update ${index}`,
      segment: 'all',
    });
    server.clock.advance({days: 1});
  }

  const {updates} = await shop.getReport('2027-01-04', '2027-01-24');

  expect(updates.map(({text}) => text)).toEqual(
    range(20, 0, -1).map(index => `Update ${index}`),
  );
});
