import AsyncStorage from '@react-native-async-storage/async-storage';
import {PAGE_SIZE} from '@stampwell/domain';
import {ConnectionError} from '../../src/services/api/errors';
import {MAX_ENTRIES_PER_ENDPOINT} from '../../src/store/queryStore';
import {createTestPhone, launchStores} from './support/createTestPhone';

let server, shop, services, stores, customer, detailSource, listSource;

beforeEach(async () => {
  ({server, shop, services, stores} = await createTestPhone({role: 'owner'}));
  customer = shop.addCustomer();
  const {getCustomer, listCustomers} = services.api.customers;
  detailSource = {
    key: 'detail',
    endpointId: getCustomer.id,
    fetchPage: () => getCustomer({params: {id: customer.id}}),
  };
  listSource = {
    key: 'list',
    endpointId: listCustomers.id,
    fetchPage: cursor => listCustomers({query: {cursor}}),
  };
});

async function countStoredQueries() {
  return (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith('query:'),
  ).length;
}

test('cached data is served after a restart with no network', async () => {
  await stores.queries.refreshQuery(detailSource);
  server.setOffline(true);

  const restartedStores = await launchStores(services);
  await restartedStores.queries.refreshQuery(detailSource);

  expect(restartedStores.queries.entries.get('detail')).toMatchObject({
    pages: [{name: 'Ana Ruiz'}],
    updatedAt: stores.queries.entries.get('detail').updatedAt,
    error: expect.any(ConnectionError),
  });
});

test('a refusal deletes the cached data', async () => {
  await stores.queries.refreshQuery(detailSource);
  shop.callAsOwner('customers.deleteCustomer', {params: {id: customer.id}});

  await stores.queries.refreshQuery(detailSource);

  expect(stores.queries.entries.get('detail')).toMatchObject({
    pages: [],
    error: {code: 'not_found'},
  });
  expect(await countStoredQueries()).toBe(0);
});

test('a slow response is dated by its request', async () => {
  const requestedAt = Date.now();
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(requestedAt);
  const releaseResponse = server.delayNextResponse('customers.getCustomer');
  const slowRefresh = stores.queries.refreshQuery(detailSource);

  getTime.mockReturnValue(requestedAt + 10_000);
  releaseResponse();
  await slowRefresh;
  getTime.mockRestore();

  expect(stores.queries.entries.get('detail').updatedAt).toBe(requestedAt);
});

test('a slow response never replaces a newer one', async () => {
  const releaseResponse = server.delayNextResponse('customers.getCustomer');
  const slowRefresh = stores.queries.refreshQuery(detailSource);
  shop.recordBill(customer, '45');
  await stores.queries.refreshQuery(detailSource);

  releaseResponse();
  await slowRefresh;

  expect(stores.queries.entries.get('detail').pages).toMatchObject([
    {balance: 45},
  ]);
});

test('the cache keeps the latest entries of each endpoint', async () => {
  await stores.queries.refreshQuery(detailSource);

  for (let index = 0; index <= MAX_ENTRIES_PER_ENDPOINT; index++) {
    await stores.queries.refreshQuery({...listSource, key: `search ${index}`});
  }

  expect([...stores.queries.entries.keys()].slice(0, 2)).toEqual([
    'detail',
    'search 1',
  ]);
  expect(await countStoredQueries()).toBe(MAX_ENTRIES_PER_ENDPOINT + 1);
});

test.each([
  ['signing out', () => stores.sessions.signOut()],
  [
    'switching brand',
    () =>
      stores.sessions.switchBrand(
        server.addShop({ownerEmail: shop.ownerEmail}).brand.id,
      ),
  ],
  ['clearCache', () => stores.queries.clearCache()],
])('%s erases the cache', async (_name, eraseCache) => {
  await stores.queries.refreshQuery(detailSource);

  await eraseCache();

  expect(stores.queries.entries.size).toBe(0);
  expect(await countStoredQueries()).toBe(0);
});

test('clearCache keeps the day’s summary', async () => {
  const {getTodaySummary} = services.api.reports;
  await stores.queries.refreshQuery({
    key: 'summary',
    endpointId: getTodaySummary.id,
    fetchPage: () => getTodaySummary(),
  });

  stores.queries.clearCache();

  expect([...stores.queries.entries.keys()]).toEqual(['summary']);
});

test('a response that arrives after sign-out is dropped', async () => {
  const releaseResponse = server.delayNextResponse('customers.getCustomer');
  const refresh = stores.queries.refreshQuery(detailSource);
  await stores.sessions.signOut();

  releaseResponse();
  await refresh;

  expect(stores.queries.entries.size).toBe(0);
});

describe('a list of two pages', () => {
  function getPageLengths() {
    return stores.queries.entries
      .get('list')
      .pages.map(({items}) => items.length);
  }

  beforeEach(async () => {
    for (let count = 0; count < PAGE_SIZE; count++) shop.addCustomer();
    await stores.queries.refreshQuery(listSource);
  });

  test('asking for more twice fetches the next page once', async () => {
    await Promise.all([
      stores.queries.loadNextPage(listSource),
      stores.queries.loadNextPage(listSource),
    ]);

    expect(getPageLengths()).toEqual([PAGE_SIZE, 1]);
    expect(server.listRequests('customers.listCustomers')).toHaveLength(2);
  });

  test('asking for more during a refresh is not lost', async () => {
    await Promise.all([
      stores.queries.refreshQuery(listSource),
      stores.queries.loadNextPage(listSource),
    ]);

    expect(getPageLengths()).toEqual([PAGE_SIZE, 1]);
  });

  test('a refresh fetches every loaded page', async () => {
    await stores.queries.loadNextPage(listSource);
    shop.addCustomer();

    await stores.queries.refreshQuery(listSource);

    expect(getPageLengths()).toEqual([PAGE_SIZE, 2]);
  });
});
