import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {lockSignIn} from '../../server/src/features/auth/lockout';
import {lockEventRow} from '../../server/src/features/events/eventQueries';
import {waitForBlockedQuery} from '../support/blockedQueries';
import {setUpServer} from '../support/setUpServer';
import {createShop, generateEmail, STAFF_PIN} from '../support/shop';
import {openPage} from '../support/siteClient';

/** More than the request pool has connections. */
const BURST_SIZE = 15;
/** Enough sequential round trips for every request of the burst to reach the lock. */
const BILL_COUNT = 5;

const server = setUpServer();
let shop;
let customer;
let event;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await shop.addCustomer();
  event = await shop.addEvent();
});

function lockEvent(db) {
  return lockEventRow(db, shop.brand.id, event.id);
}

function lockCustomerCount(db) {
  return db.query(
    sql`SELECT FROM customer_counts WHERE brand_id = ${shop.brand.id} FOR UPDATE`,
  );
}

/** Records bills while the burst waits for the lock, then returns the burst's distinct statuses. */
async function recordBillsDuringBurst(acquireLock, sendRequest) {
  const requests = await server.context.db.transaction(async db => {
    await acquireLock(db);
    const burst = range(BURST_SIZE).map(async index => sendRequest(index));
    await waitForBlockedQuery(db);
    for (let count = 0; count < BILL_COUNT; count++)
      await shop.recordBill(customer, '4.50');
    return burst;
  });
  return new Set((await Promise.all(requests)).map(({status}) => status));
}

test('a burst of registrations does not block bills', async () => {
  const formPage = await openPage(server, event.registrationUrl);

  const statuses = await recordBillsDuringBurst(lockEvent, index =>
    formPage.submit({name: `Guest ${index}`}),
  );

  expect(statuses).toEqual(new Set([200]));
});

test('a burst of check-ins does not block bills', async () => {
  const {code} = await shop.addGuest(event);

  const statuses = await recordBillsDuringBurst(lockEvent, () =>
    shop.staff.post('/tickets/scan', {code}),
  );

  expect(statuses).toEqual(new Set([200]));
});

test('a burst of joins does not block bills', async () => {
  const formPage = await openPage(server, shop.brand.joinUrl);

  const statuses = await recordBillsDuringBurst(lockCustomerCount, index =>
    formPage.submit({name: 'Mei Tan', mobile: `+34${600_200_000 + index}`}),
  );

  expect(statuses).toEqual(new Set([200]));
});

test('a burst of staff sign-ins does not block bills', async () => {
  const credentials = {brandCode: shop.brand.code, pin: STAFF_PIN};

  const statuses = await recordBillsDuringBurst(
    db => lockSignIn(db, shop.brand.id),
    () => server.api.post('/auth/staff', credentials),
  );

  expect(statuses).toEqual(new Set([200]));
});

test('a burst on one rate limit does not block bills', async () => {
  const statuses = await recordBillsDuringBurst(
    db => db.query(sql`LOCK TABLE rate_limits`),
    () => server.api.post('/auth/email-code', {email: generateEmail()}),
  );

  expect(statuses).toEqual(new Set([202]));
});
