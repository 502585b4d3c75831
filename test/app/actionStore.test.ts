import AsyncStorage from '@react-native-async-storage/async-storage';
import {ACTION_KEY_RETENTION_DAYS} from '@stampwell/domain';
import {waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {ConnectionError} from '../../src/services/api/errors';
import {createTestPhone, launchStores} from './support/createTestPhone';

const RECORD_BILL = 'counter.recordBill';

let server, shop, services, stores, signInStaff, customer, bill;

beforeEach(async () => {
  ({server, shop, services, stores, signInStaff} = await createTestPhone({
    role: 'staff',
  }));
  customer = shop.addCustomer();
  bill = {
    fingerprint: 'bill',
    description: 'Bill of €12.00',
    send: idempotencyKey =>
      services.api.counter.recordBill({
        body: {customerId: customer.id, amount: '12'},
        idempotencyKey,
      }),
  };
});

afterEach(() => jest.useRealTimers());

/** Leaves the bill unconfirmed, and restores the network. */
async function runUnconfirmedBill({isSaved}) {
  const dropNext = isSaved ? server.dropNextResponse : server.dropNextRequest;
  dropNext(RECORD_BILL, {staysOffline: true});
  expect(await stores.actions.runAction(bill)).toMatchObject({
    status: 'unconfirmed',
  });
  server.setOffline(false);
}

test('nothing is sent if the server is unreachable', async () => {
  server.dropNextRequest('system.checkHealth');

  expect(await stores.actions.runAction(bill)).toEqual({
    status: 'not_saved',
    cause: 'connection',
  });
  expect(server.listRequests(RECORD_BILL)).toEqual([]);
});

test('nothing is sent if the key cannot be stored', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  expect(await stores.actions.runAction(bill)).toEqual({
    status: 'not_saved',
    cause: 'storage',
  });
  expect(server.listRequests(RECORD_BILL)).toEqual([]);
});

test('a refusal leaves no key to settle', async () => {
  shop.callAsOwner('customers.deleteCustomer', {params: {id: customer.id}});

  expect(await stores.actions.runAction(bill)).toMatchObject({
    status: 'refused',
    refusal: {code: 'not_found'},
  });
  expect((await launchStores(services)).actions.unconfirmedActions).toEqual([]);
});

test('a 5xx after the bill was saved is settled as saved', async () => {
  async function send(key) {
    await bill.send(key);
    throw new ConnectionError(502);
  }

  expect(await stores.actions.runAction({...bill, send})).toMatchObject({
    status: 'saved',
    result: {customer: {balance: 12}},
  });
});

test('a 5xx before the bill was saved is settled as a server failure', async () => {
  const send = () => Promise.reject(new ConnectionError(500));

  expect(await stores.actions.runAction({...bill, send})).toEqual({
    status: 'not_saved',
    cause: 'server',
  });
});

test.each([true, false])(
  'repeating an unconfirmed bill counts once (first saved: %s)',
  async isSaved => {
    await runUnconfirmedBill({isSaved});

    expect(await stores.actions.runAction(bill)).toMatchObject({
      status: 'saved',
    });
    expect(shop.getCustomer(customer).balance).toBe(12);
  },
);

test('a repeat during a background settle counts once', async () => {
  await runUnconfirmedBill({isSaved: true});

  await Promise.all([
    stores.actions.settleUnconfirmedActions(),
    stores.actions.runAction(bill),
  ]);

  expect(shop.getCustomer(customer).balance).toBe(12);
});

test('a bill that never arrived is reported on reconnect, not sent', async () => {
  await runUnconfirmedBill({isSaved: false});

  await stores.actions.settleUnconfirmedActions();

  expect(stores.actions.reports).toMatchObject([
    {description: 'Bill of €12.00', outcome: {status: 'not_saved'}},
  ]);
  expect(server.listRequests(RECORD_BILL)).toEqual([]);
});

test('a bill in flight when the app is terminated is settled by the next launch', async () => {
  server.delayNextResponse(RECORD_BILL);
  void stores.actions.runAction(bill);
  await waitFor(() => expect(server.listRequests(RECORD_BILL)).toHaveLength(1));

  const restartedStores = await launchStores(services);
  await restartedStores.actions.settleUnconfirmedActions();

  expect(restartedStores.actions.reports).toMatchObject([
    {outcome: {status: 'saved'}},
  ]);
});

test('the next person on shift gets the report', async () => {
  shop.addStaff('Noor', '567890');
  await runUnconfirmedBill({isSaved: true});
  await stores.sessions.signOut();
  await signInStaff('567890');

  await stores.actions.settleUnconfirmedActions();

  expect(stores.actions.reports).toMatchObject([{outcome: {status: 'saved'}}]);
});

test('another brand’s session leaves the key unsettled', async () => {
  const {brand} = server.addShop().addStaff('Noor', '567890');
  await runUnconfirmedBill({isSaved: true});
  await stores.sessions.signOut();
  await stores.sessions.signInStaff({brandCode: brand.code, pin: '567890'});

  await stores.actions.settleUnconfirmedActions();

  expect(server.listRequests('system.settleAction')).toEqual([]);
});

test('a key past the server’s retention is not called unsaved', async () => {
  await runUnconfirmedBill({isSaved: false});
  jest.useFakeTimers({
    now: Date.now() + ACTION_KEY_RETENTION_DAYS * millisecondsInDay,
  });

  await stores.actions.settleUnconfirmedActions();

  expect(stores.actions.reports).toMatchObject([
    {outcome: {status: 'expired'}},
  ]);
});
