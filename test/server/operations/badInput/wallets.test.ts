import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import request from 'supertest';
import {
  createWalletCard,
  setUpWalletServer,
  STAMP_SETUP,
} from '../../wallet/support';
import {expectNoServerError, expectRefusal} from './assertions';
import {BAD_BODIES, BAD_JSON_VALUES, BAD_TEXTS, checkValues} from './values';

const REGISTRATIONS_PATH =
  '/wallet/apple/v1/devices/:deviceId/registrations/:passTypeId';
const REGISTER_ROUTE = `POST ${REGISTRATIONS_PATH}/:serialNumber`;
const UNREGISTER_ROUTE = `DELETE ${REGISTRATIONS_PATH}/:serialNumber`;
const LIST_ROUTE = `GET ${REGISTRATIONS_PATH}`;
const PASS_ROUTE = 'GET /wallet/apple/v1/passes/:passTypeId/:serialNumber';
const LOG_ROUTE = 'POST /wallet/apple/v1/log';
const CALLBACK_ROUTE = 'POST /wallet/google/callback';

const ROUTES = [
  REGISTER_ROUTE,
  UNREGISTER_ROUTE,
  LIST_ROUTE,
  PASS_ROUTE,
  LOG_ROUTE,
  CALLBACK_ROUTE,
  'GET /wallet/google/images/:brandId/:version/logo.png',
  'GET /wallet/google/images/:brandId/:version/stamps-:count.png',
  'GET /card/:cardToken/apple.pkpass',
  'GET /card/:cardToken/google',
  'GET /ticket/:ticketToken/apple.pkpass',
  'GET /ticket/:ticketToken/google',
];
const BODY_FIELDS = [
  [REGISTER_ROUTE, 'pushToken'],
  [LOG_ROUTE, 'logs'],
  [CALLBACK_ROUTE, 'signedMessage'],
];
/** The status for an unknown value, by the parameters that identify a record. */
const BAD_ID_STATUSES = {
  ':serialNumber': 401,
  ':brandId': 404,
  ':count': 404,
  ':cardToken': 404,
  ':ticketToken': 404,
};
const PARAMETER_PATTERN = /:\w+/g;

const routeParameters = ROUTES.flatMap(route =>
  (route.match(PARAMETER_PATTERN) ?? []).map(parameter => [route, parameter]),
);

const server = setUpWalletServer();
let validInput;

beforeAll(async () => {
  const {shop, customer, iphone, pass, objectId} = await createWalletCard(
    server,
    STAMP_SETUP,
  );
  const ticket = await shop.addGuest(await shop.addEvent());
  validInput = {
    params: {
      ':brandId': shop.brand.id,
      ':cardToken': customer.cardUrl.split('/').at(-1),
      ':count': '3',
      ':deviceId': iphone.deviceId,
      ':passTypeId': pass.json.passTypeIdentifier,
      ':serialNumber': pass.json.serialNumber,
      ':ticketToken': ticket.token,
      ':version': '1',
    },
    headers: {Authorization: `ApplePass ${pass.json.authenticationToken}`},
    bodies: {
      [REGISTER_ROUTE]: {pushToken: iphone.pushToken},
      [LOG_ROUTE]: {logs: ['A report']},
      [CALLBACK_ROUTE]: {signedMessage: JSON.stringify({objectId})},
    },
  };
});

/** Sends a request to `route` that is valid except for `changes`. */
async function sendRequest(route, changes = {}) {
  // A rate limit would refuse the value before it is read.
  await server.context.db.query(sql`DELETE FROM rate_limits`);

  const [method, pathTemplate] = route.split(' ');
  const params = {...validInput.params, ...changes.params};
  const path = pathTemplate.replace(PARAMETER_PATTERN, name => params[name]);
  return request(server.url)
    [method.toLowerCase()](path)
    .set({...validInput.headers, ...changes.headers})
    .query(changes.query ?? {})
    .type('json')
    .send(changes.body ?? validInput.bodies[route]);
}

/** Some odd values are valid, such as the device identifier "-1". Every other must get a clear 4xx. */
function checkRequests(route, values, toChanges) {
  return checkValues(values, async value => {
    const response = await sendRequest(route, toChanges(value));

    expect(response.status).toBeLessThan(500);
    if (response.body.error) expectRefusal(response, response.body.error);
    else expectNoServerError(response, route);
  });
}

test.each(ROUTES)('%s accepts the unchanged request', async route => {
  expect((await sendRequest(route)).status).toBeLessThan(400);
});

describe.each(routeParameters)('%s, parameter %s', (route, parameter) => {
  test('no value causes a 500', async () => {
    await checkRequests(route, BAD_TEXTS, value => ({
      params: {[parameter]: encodeURIComponent(value)},
    }));
  });

  test('malformed percent-encoding is refused', async () => {
    const params = {[parameter]: '%E0%A4%A'};

    expect((await sendRequest(route, {params})).status).toBe(400);
  });
});

test.each(
  routeParameters.filter(([, parameter]) => parameter in BAD_ID_STATUSES),
)('%s refuses a bad %s', async (route, parameter) => {
  for (const value of [randomUUID(), '9'.repeat(30), '-1', 'a%00b']) {
    const {status} = await sendRequest(route, {params: {[parameter]: value}});

    expect(`${value}: ${status}`).toBe(
      `${value}: ${BAD_ID_STATUSES[parameter]}`,
    );
  }
});

test('no value of ?passesUpdatedSince causes a 500', async () => {
  const examples = [...BAD_TEXTS.examples, ['repeated', 'parameter']];

  await checkRequests(LIST_ROUTE, {...BAD_TEXTS, examples}, value => ({
    query: {passesUpdatedSince: value},
  }));
});

test.each([
  [REGISTER_ROUTE, 'Authorization'],
  [UNREGISTER_ROUTE, 'Authorization'],
  [PASS_ROUTE, 'Authorization'],
  [PASS_ROUTE, 'If-Modified-Since'],
])('%s: no value of the header %s causes a 500', async (route, header) => {
  await checkRequests(route, BAD_TEXTS, value => ({
    headers: {[header]: encodeURI(value)},
  }));
});

describe.each(BODY_FIELDS)('%s, body field %s', (route, field) => {
  test('no value causes a 500', async () => {
    await checkRequests(route, BAD_JSON_VALUES, value => ({
      body: {[field]: value},
    }));
  });

  test('a value of the wrong type is refused by name', async () => {
    const response = await sendRequest(route, {body: {[field]: [[1]]}});

    expectRefusal(response, 'invalid_input');
    expect(response.body.message).toContain(field);
  });

  test('a body that is not a JSON object is refused', async () => {
    for (const body of BAD_BODIES)
      expectRefusal(await sendRequest(route, {body}), 'invalid_input');
  });

  test('an oversized body is refused', async () => {
    const body = {[field]: 'x'.repeat(70_000)};

    expectRefusal(await sendRequest(route, {body}), 'too_large');
  });
});

test('no entry in a device’s log causes a 500', async () => {
  await checkRequests(LOG_ROUTE, BAD_JSON_VALUES, value => ({
    body: {logs: [value]},
  }));
});

test('no objectId in a callback causes a 500', async () => {
  await checkRequests(CALLBACK_ROUTE, BAD_JSON_VALUES, objectId => ({
    body: {signedMessage: JSON.stringify({objectId})},
  }));
});

test('no suffix of a callback’s objectId causes a 500', async () => {
  await checkRequests(CALLBACK_ROUTE, BAD_TEXTS, suffix => ({
    body: {signedMessage: JSON.stringify({objectId: `1.${suffix}`})},
  }));
});
