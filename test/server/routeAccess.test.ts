import {endpoints} from '@stampwell/domain';
import {mapValues} from 'es-toolkit';
import {apiRoutes} from '../../server/src/http/apiRoutes';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const ANYONE = ['anonymous', 'staff', 'manager', 'owner'];
const SIGNED_IN = ['staff', 'manager', 'owner'];
const MEMBERS = ['manager', 'owner'];
const OWNER = ['owner'];

const reason = 'Test';

/**
 * Every route, with who may call it. `param` names the fixture that fills the path's parameter,
 * and a body value of the form ":name" is replaced by that fixture.
 */
const ROUTES = {
  'get /health': {callers: ANYONE},
  'get /openapi.json': {callers: ANYONE},
  'post /auth/email-code': {callers: ANYONE},
  'post /auth/verify': {callers: ANYONE},
  'post /auth/staff': {callers: ANYONE},
  'get /auth/session': {callers: SIGNED_IN},
  'post /auth/sign-out': {callers: SIGNED_IN},
  'post /auth/switch-brand': {callers: MEMBERS, body: {brandId: ':brand'}},
  'post /device-tokens': {callers: MEMBERS},
  'post /actions/:key/settle': {callers: SIGNED_IN},

  'get /cards/:numberOrMobile': {callers: SIGNED_IN, param: 'cardNumber'},
  'post /bills': {
    callers: SIGNED_IN,
    body: {customerId: ':customer', amount: 5},
  },
  'post /stamps': {
    callers: SIGNED_IN,
    body: {customerId: ':customer', count: 1},
    setup: {programType: 'stamps'},
  },
  'post /gifts/:id/redeem': {callers: SIGNED_IN, param: 'gift'},
  'post /rewards/:id/redeem': {
    callers: SIGNED_IN,
    param: 'reward',
    body: {customerId: ':customer'},
  },
  'get /counter/entries': {callers: SIGNED_IN},
  'get /counter/events': {callers: SIGNED_IN},
  'post /customers/:id/card-handoffs': {callers: SIGNED_IN, param: 'customer'},
  'post /tickets/scan': {callers: SIGNED_IN},
  'post /tickets/:id/undo-check-in': {callers: SIGNED_IN, param: 'ticket'},
  'post /transactions/:id/reverse': {
    callers: SIGNED_IN,
    param: 'bill',
    body: {reason},
  },

  'get /customers': {callers: MEMBERS},
  'post /customers': {callers: MEMBERS},
  'get /customers/:id': {callers: MEMBERS, param: 'customer'},
  'patch /customers/:id': {callers: MEMBERS, param: 'customer'},
  'delete /customers/:id': {callers: MEMBERS, param: 'customer'},
  'get /customers/:id/history': {callers: MEMBERS, param: 'customer'},
  'post /customers/:id/adjustments': {
    callers: MEMBERS,
    param: 'customer',
    body: {delta: 1, reason},
  },
  'post /customers/:id/missed-bills': {
    callers: MEMBERS,
    param: 'customer',
    body: {amount: 5, day: '2027-01-07', reason},
  },
  'post /customers/:id/gifts': {
    callers: MEMBERS,
    param: 'customer',
    body: {title: 'Cake', reason},
  },
  'post /customers/:id/replace-card': {
    callers: MEMBERS,
    param: 'customer',
    body: {reason},
  },
  'post /customers/:id/merge': {
    callers: MEMBERS,
    param: 'customer',
    body: {duplicateId: ':otherCustomer', reason},
  },
  'post /transactions/:id/move': {
    callers: MEMBERS,
    param: 'bill',
    body: {customerId: ':otherCustomer', reason},
  },
  'get /requests': {callers: MEMBERS},
  'post /requests/:id/decide': {
    callers: MEMBERS,
    param: 'request',
    body: {decision: 'approve'},
  },
  'get /summary/today': {callers: MEMBERS},
  'get /reports': {callers: MEMBERS},
  'get /updates': {callers: MEMBERS},
  'post /updates': {callers: MEMBERS},
  'get /updates/preview': {callers: MEMBERS},
  'get /events': {callers: MEMBERS},
  'get /events/:id/tickets': {callers: MEMBERS, param: 'event'},
  'post /imports': {callers: MEMBERS},
  'get /imports/:id': {callers: MEMBERS, param: 'import'},
  'patch /imports/:id': {callers: MEMBERS, param: 'import'},
  'delete /imports/:id': {callers: MEMBERS, param: 'import'},
  'post /imports/:id/commit': {callers: MEMBERS, param: 'import'},
  'get /imports/:id/rejected.csv': {callers: MEMBERS, param: 'import'},
  'get /exports/customers.csv': {callers: MEMBERS},
  'get /exports/transactions.csv': {callers: MEMBERS},
  'get /exports/events/:id/guests.csv': {callers: MEMBERS, param: 'event'},

  'get /staff': {callers: OWNER},
  'post /staff': {callers: OWNER},
  'patch /staff/:id': {callers: OWNER, param: 'login', body: {active: false}},
  'post /staff/:id/unlock': {callers: OWNER, param: 'login'},
  'post /brand/reopen-sign-in': {callers: OWNER},
  'post /brand/change-code': {callers: OWNER},
};

const server = setUpServer();

beforeEach(() => server.clock.set('2027-01-08T09:00:00Z'));

/** Each creates a row in `shop` and returns its identifier. */
const FIXTURES = {
  brand: shop => shop.brand.id,
  login: shop => shop.staff.actor.id,
  reward: shop => shop.brand.rewards[0].id,
  customer: async shop => (await addBill(shop, 150)).customer.id,
  otherCustomer: async shop => (await shop.addCustomer()).id,
  cardNumber: async shop => (await shop.addCustomer()).cardNumber,
  bill: async shop => (await addBill(shop, 5)).transaction.id,
  request: async shop => (await addBill(shop, 250)).transaction.id,
  event: async shop => (await shop.addEvent()).id,
  ticket: async shop => (await shop.addGuest(await shop.addEvent())).id,
  import: async shop =>
    (await shop.owner.create('/imports', 'Name,Mobile\nAna,612345678')).id,
  async gift(shop) {
    const {id} = await shop.addCustomer();
    const {earnedGifts} = await shop.owner.create(`/customers/${id}/gifts`, {
      title: 'Cake',
      reason,
    });
    return earnedGifts[0].id;
  },
};

async function addBill(shop, amount) {
  return shop.recordBill(await shop.addCustomer(), amount);
}

function listFixtureNames({param, body = {}}) {
  const bodyNames = Object.values(body)
    .filter(value => value[0] === ':')
    .map(value => value.slice(1));
  return param ? [param, ...bodyNames] : bodyNames;
}

/** Calls `route` as `shop`'s owner. The fixtures in `foreignShops` come from the shop named there. */
async function callWithFixtures(route, shop, foreignShops = {}) {
  const {param, body = {}} = ROUTES[route];
  const values = {};
  for (const name of listFixtureNames(ROUTES[route]))
    values[name] = await FIXTURES[name](foreignShops[name] ?? shop);

  const [method, path] = route.split(' ');
  const filledBody = mapValues(body, value =>
    value[0] === ':' ? values[value.slice(1)] : value,
  );
  return shop.owner.send(
    method,
    path.replace(/:\w+/, values[param]),
    filledBody,
  );
}

function formatRoutes(endpointList) {
  return endpointList.map(({method, path}) => `${method} ${path}`).sort();
}

test('every route is listed here', () => {
  expect(formatRoutes(apiRoutes.map(route => route.endpoint))).toEqual(
    Object.keys(ROUTES).sort(),
  );
});

test('every endpoint of the contract has a route', () => {
  expect(formatRoutes(Object.values(endpoints).flatMap(Object.values))).toEqual(
    Object.keys(ROUTES).sort(),
  );
});

test.each(Object.keys(ROUTES))('%s admits exactly its callers', async route => {
  const shop = await createShop(server);
  const clients = {
    anonymous: server.api,
    staff: shop.staff,
    manager: await shop.addManager(),
    owner: shop.owner,
  };

  for (const [caller, client] of Object.entries(clients)) {
    const {status} = await client.send(...route.split(' '));
    const refusalStatus = caller === 'anonymous' ? 401 : 403;
    // An admitted caller's request has no valid input, so it may still get 400 or 404.
    const outcome = [401, 403, 500].includes(status) ? status : 'admitted';
    expect([caller, outcome]).toEqual([
      caller,
      ROUTES[route].callers.includes(caller) ? 'admitted' : refusalStatus,
    ]);
  }
});

const foreignIdCases = Object.keys(ROUTES).flatMap(route =>
  listFixtureNames(ROUTES[route]).map(name => [route, name]),
);

test.each(foreignIdCases)(
  '%s does not find another brand’s %s',
  async (route, name) => {
    const shop = await createShop(server, ROUTES[route].setup);
    const otherShop = await createShop(server, ROUTES[route].setup);

    expect(
      (await callWithFixtures(route, shop, {[name]: otherShop})).status,
    ).toBe(404);
    expect((await callWithFixtures(route, shop)).ok).toBe(true);
  },
);
