import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {runInTransaction} from '../../../server/src/context';
import {reverseTransaction} from '../../../server/src/features/corrections/reversal';
import {dayTotalsJob} from '../../../server/src/features/reports/dayTotalsJob';
import {getReport} from '../../../server/src/features/reports/report';
import {setUpServer} from '../../support/setUpServer';
import {waitUntil} from '../../support/waitUntil';
import {createReportShop} from './reportShop';

const server = setUpServer();
let shop;
let customer;
let bill;

function waitForBlockedStatements(count) {
  return waitUntil(async () => {
    const rows = await server.context.db.query(sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`);
    return rows.length >= count;
  });
}

/** Runs `work` while a reversal of `bill` is written but not committed. */
function runDuringReversal(work) {
  return runInTransaction(server.context, async tx => {
    await reverseTransaction(tx, shop.owner.actor, bill.transaction.id, {
      reason: 'Refunded',
    });
    await work();
  });
}

beforeEach(async () => {
  shop = await createReportShop(server);
  customer = await shop.addCustomer();
  bill = await shop.recordBill(customer, 60);
});

test.each([
  ['2027-01-05T00:59+01:00', []],
  ['2027-01-05T01:00+01:00', ['2027-01-04']],
])(
  'a day is cached from an hour after it has ended: %s',
  async (time, expectedDays) => {
    server.clock.set(time);

    await shop.getReport();

    expect(await shop.listCachedDays()).toEqual(expectedDays);
  },
);

test('the job caches every closed day that has entries', async () => {
  await shop.recordBillAt('2027-01-06T12:00+01:00', customer);
  await shop.recordBillAt('2027-01-09T12:00+01:00', customer);

  await dayTotalsJob.run(server.context, {});

  expect(await shop.listCachedDays()).toEqual(['2027-01-04', '2027-01-06']);
});

test('a cached day is not read from the ledger again', async () => {
  server.clock.advance({days: 3});
  await shop.getReport();

  await server.context.db.query(
    sql`UPDATE transactions SET spend_delta = 1 WHERE id = ${bill.transaction.id}`,
  );

  expect(await shop.getReport()).toMatchObject({moneySpent: '60.00'});
});

test('a bill approved days later counts on its cached day', async () => {
  const bigBill = await shop.recordBill(customer, 250);
  server.clock.advance({days: 3});
  await shop.getReport();

  await shop.decideBill(bigBill, 'approve');

  expect(await shop.getReport()).toMatchObject({moneySpent: '310.00'});
});

test('a reversal on a cached day changes later opening balances', async () => {
  server.clock.advance({days: 3});
  await shop.getReport('2027-01-07');

  await shop.reverseEntry(bill);

  const {statement} = await shop.getReport('2027-01-07');
  expect(statement.openingBalance).toBe(0);
});

test('a missed bill before a cached visit does not count a recipient twice', async () => {
  const recipient = await shop.addCustomer();
  server.clock.advance({minutes: 1});
  await shop.sendUpdate();
  await shop.recordBillAt('2027-01-11T12:00+01:00', recipient);
  server.clock.advance({days: 3});
  await shop.getReport();

  await shop.recordMissedBill(recipient, '2027-01-04');

  expect(await shop.getReport()).toMatchObject({updates: [{visitorCount: 1}]});
});

test('a merge combines two cards’ bills on a cached day', async () => {
  const duplicate = await shop.addCustomer();
  await shop.recordBill(duplicate, 150);
  server.clock.advance({days: 3});
  await shop.getReport();

  await shop.mergeCustomers(customer, duplicate);

  expect(await shop.getReport()).toMatchObject({flags: [{amount: '210.00'}]});
});

test('a new threshold applies to cached days', async () => {
  await shop.recordBill(customer, 60);
  server.clock.advance({days: 3});
  await shop.getReport();

  await shop.changeSetup({bigBillThreshold: '100'});

  expect(await shop.getReport()).toMatchObject({flags: [{amount: '120.00'}]});
});

test('a new time zone applies to the busy hours of cached days', async () => {
  server.clock.advance({days: 3});
  await shop.getReport();

  await shop.changeSetup({timeZone: 'Atlantic/Canary'});

  const {busyHours} = await shop.getReport();
  expect(busyHours[9]).toBe(1);
});

test('a report that started before a change of set-up caches nothing', async () => {
  const staleBrand = shop.brand;
  server.clock.advance({days: 3});
  await shop.changeSetup({bigBillThreshold: '100'});

  await getReport(server.context, staleBrand, {
    from: '2027-01-04',
    to: '2027-01-04',
  });

  expect(await shop.listCachedDays()).toEqual([]);
});

test('a report that races a reversal does not cache the earlier totals', async () => {
  server.clock.advance({days: 3});
  let racingReport;

  await runDuringReversal(async () => {
    racingReport = shop.getReport();
    await waitForBlockedStatements(1);
  });
  await racingReport;

  expect(await shop.getReport()).toMatchObject({moneySpent: '0.00'});
});

test('blocked reports leave connections for the counter', async () => {
  const otherCustomer = await shop.addCustomer();
  server.clock.advance({days: 3});
  let blockedReports;

  await runDuringReversal(async () => {
    blockedReports = Promise.all(range(20).map(() => shop.getReport()));
    await waitForBlockedStatements(3);

    const {transaction} = await shop.recordBill(otherCustomer, 5);
    expect(transaction.status).toBe('posted');
  });
  await blockedReports;
});
