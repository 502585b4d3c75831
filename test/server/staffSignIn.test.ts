import {addMinutes} from 'date-fns';
import {countBy} from 'es-toolkit';
import {signInStaff} from '../../server/src/features/auth/staffSignIn';
import {setUpServer} from '../support/setUpServer';
import {createShop, STAFF_PIN} from '../support/shop';

const WRONG_PIN = '9999';

const server = setUpServer();
let shop;

beforeEach(async () => {
  server.clock.set('2027-01-08T09:00:00Z');
  shop = await createShop(server);
});

function signIn(pin, phoneKey?) {
  return server.api.post('/auth/staff', {
    brandCode: shop.brand.code,
    pin,
    phoneKey,
  });
}

async function registerPhone() {
  return (await signIn(STAFF_PIN).expect(200)).body.phoneKey;
}

async function enterWrongPins(count, phoneKey?) {
  for (let attempt = 0; attempt < count; attempt++)
    await signIn(WRONG_PIN, phoneKey).expect(401);
}

async function enterThirtyWrongPins(phoneKey?) {
  for (let round = 0; round < 6; round++) {
    await enterWrongPins(5, phoneKey);
    server.clock.advance({hours: 1});
  }
}

test('the brand code may be typed in any case, with spaces', async () => {
  const {body} = await server.api.post('/auth/staff', {
    brandCode: ` ${shop.brand.code.toLowerCase()} `,
    pin: STAFF_PIN,
  });

  expect(body).toMatchObject({
    role: 'staff',
    user: {name: 'Sam'},
    memberships: [],
  });
});

test('an unknown brand code looks like a wrong PIN', async () => {
  const unknownBrand = await server.api.post('/auth/staff', {
    brandCode: '000000',
    pin: STAFF_PIN,
  });
  const wrongPin = await signIn(WRONG_PIN);

  expect([unknownBrand.status, unknownBrand.body]).toEqual([
    wrongPin.status,
    wrongPin.body,
  ]);
});

test('a switched-off login is refused as disabled', async () => {
  await shop.owner.patch(`/staff/${shop.staff.actor.id}`, {active: false});

  expect((await signIn(STAFF_PIN).expect(403)).body.error).toBe('disabled');
});

test('five wrong PINs lock out the right one for 15 minutes', async () => {
  await enterWrongPins(5);

  const {body} = await signIn(STAFF_PIN).expect(423);

  expect(new Date(body.lockedUntil)).toEqual(
    addMinutes(server.clock.now(), 15),
  );
  server.clock.advance({minutes: 15});
  expect((await signIn(STAFF_PIN)).status).toBe(200);
});

test('a success does not clear the count', async () => {
  await enterWrongPins(4);
  await signIn(STAFF_PIN).expect(200);
  await enterWrongPins(1);

  expect((await signIn(STAFF_PIN)).status).toBe(423);
});

test('failures more than an hour apart do not lock', async () => {
  await enterWrongPins(4);
  server.clock.advance({hours: 1});
  await enterWrongPins(4);

  expect((await signIn(STAFF_PIN)).status).toBe(200);
});

// It calls the service, because one server's route would queue the requests.
test('concurrent guesses get only five tries', async () => {
  const credentials = {brandCode: shop.brand.code, pin: WRONG_PIN};

  const outcomes = await Promise.allSettled(
    Array.from({length: 20}, () => signInStaff(server.context, credentials)),
  );

  expect(countBy(outcomes, ({reason}) => reason.code)).toEqual({
    wrong_pin: 5,
    locked: 15,
  });
});

test('a stranger cannot lock a known phone', async () => {
  const phoneKey = await registerPhone();

  await enterThirtyWrongPins('made-up-key');

  expect((await signIn(STAFF_PIN, phoneKey)).body.phoneKey).toBe(phoneKey);
});

test('a known phone’s failures lock its first login, until the owner unlocks it', async () => {
  const phoneKey = await registerPhone();
  await enterWrongPins(5, phoneKey);

  expect(await shop.owner.read('/staff')).toMatchObject({
    items: [{failedAttempts: 5, lockedUntil: '2027-01-08T10:15:00.000+01:00'}],
    signIn: {lockedUntil: null},
  });
  await shop.owner.post(`/staff/${shop.staff.actor.id}/unlock`).expect(200);
  expect((await signIn(STAFF_PIN, phoneKey)).status).toBe(200);
});

test('30 failures keep new phones out until the owner reopens sign-in', async () => {
  await enterThirtyWrongPins();
  server.clock.advance({days: 7});

  expect((await signIn(STAFF_PIN)).body).toMatchObject({
    error: 'locked',
    lockedUntil: null,
  });
  await shop.owner.post('/brand/reopen-sign-in').expect(200);
  expect((await signIn(STAFF_PIN)).status).toBe(200);
});

test('30 failures on a login make its phone new again', async () => {
  const phoneKey = await registerPhone();

  await enterThirtyWrongPins(phoneKey);

  expect(
    (await signIn(STAFF_PIN, phoneKey).expect(200)).body.phoneKey,
  ).not.toBe(phoneKey);
});

test('after the brand code changes, only the new code works', async () => {
  const {brandCode} = (await shop.owner.post('/brand/change-code').expect(200))
    .body;

  expect((await signIn(STAFF_PIN)).status).toBe(401);
  expect(
    (await server.api.post('/auth/staff', {brandCode, pin: STAFF_PIN})).status,
  ).toBe(200);
});

describe('logins', () => {
  test('a PIN is unique within a brand', async () => {
    const {body} = await shop.owner
      .post('/staff', {name: 'Noor', pin: STAFF_PIN})
      .expect(409);

    expect(body.error).toBe('pin_taken');
  });

  test('adding the same login again says that it exists', async () => {
    const {body} = await shop.owner
      .post('/staff', {name: 'Sam', pin: STAFF_PIN})
      .expect(409);

    expect(body.message).toBe('Sam has already been added with this PIN.');
  });

  test.each([
    [{active: false}, 401],
    [{pin: '246810'}, 401],
    [{name: 'Samira'}, 200],
  ])(
    'after the change %j, the login’s session gets %i',
    async (changes, expectedStatus) => {
      await shop.owner
        .patch(`/staff/${shop.staff.actor.id}`, changes)
        .expect(200);

      expect((await shop.staff.get('/auth/session')).status).toBe(
        expectedStatus,
      );
    },
  );

  test('switching a login back on does not revive its session', async () => {
    await shop.owner.patch(`/staff/${shop.staff.actor.id}`, {active: false});
    await shop.owner.patch(`/staff/${shop.staff.actor.id}`, {active: true});

    expect((await shop.staff.get('/auth/session')).status).toBe(401);
  });
});
