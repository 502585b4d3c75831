import sql from 'sql-template-tag';
import {removeManager} from '../../server/src/features/brands/managers';
import {createApiClient} from '../support/apiClient';
import {setUpServer} from '../support/setUpServer';
import {createEmptyShop, generateEmail, takeEmailCode} from '../support/shop';

const server = setUpServer();
let shop;
let email;

beforeEach(async () => {
  shop = await createEmptyShop(server);
  email = shop.ownerEmail;
});

async function requestCode() {
  await server.api.post('/auth/email-code', {email}).expect(202);
  return takeEmailCode(server, email);
}

function verifyCode(code) {
  return server.api.post('/auth/verify', {email, code});
}

async function enterWrongCodes(correctCode, count) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < count; attempt++)
    await verifyCode(wrongCode).expect(401);
}

test('the emailed code signs the owner in', async () => {
  const {body} = await verifyCode(await requestCode()).expect(200);

  expect(body).toMatchObject({role: 'owner', brand: shop.brand});
  expect(
    await createApiClient(server.url, body.token).read('/auth/session'),
  ).toMatchObject({user: {name: email}});
});

test('letter case and surrounding spaces in the address do not matter', async () => {
  await server.api.post('/auth/email-code', {
    email: ` ${email.toUpperCase()} `,
  });

  expect((await verifyCode(await takeEmailCode(server, email))).status).toBe(
    200,
  );
});

test('an unknown address gets the same answer and no email', async () => {
  const unknownEmail = generateEmail();

  const unknown = await server.api.post('/auth/email-code', {
    email: unknownEmail,
  });
  const known = await server.api.post('/auth/email-code', {email});
  await takeEmailCode(server, email);

  expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  expect(server.inbox.messages.flatMap(message => message.to)).not.toContain(
    unknownEmail,
  );
});

test('a code works once, also for concurrent requests', async () => {
  const code = await requestCode();

  const responses = await Promise.all([
    verifyCode(code),
    verifyCode(code),
    verifyCode(code),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([
    200, 401, 401,
  ]);
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode();

  server.clock.advance({minutes: 10});

  expect((await verifyCode(code)).body.error).toBe('wrong_code');
});

test('a code stops working after five wrong tries', async () => {
  const code = await requestCode();

  await enterWrongCodes(code, 5);

  expect((await verifyCode(code)).status).toBe(401);
});

test('resending does not reset the daily cap on wrong codes', async () => {
  for (let round = 0; round < 4; round++)
    await enterWrongCodes(await requestCode(), 5);

  expect((await verifyCode(await requestCode())).status).toBe(429);
});

test('the daily cap on codes applies to unknown addresses too', async () => {
  const body = {email: generateEmail()};
  for (let count = 0; count < 15; count++)
    await server.api.post('/auth/email-code', body).expect(202);

  expect((await server.api.post('/auth/email-code', body)).status).toBe(429);
});

test('the queued email does not expose the code or the address', async () => {
  const code = await requestCode();

  const jobs = JSON.stringify(
    await server.context.db.query(
      sql`SELECT data FROM pgboss.job WHERE name = 'send-mail'`,
    ),
  );

  expect(jobs).toContain('encryptedMessage');
  expect(jobs).not.toContain(code);
  expect(jobs).not.toContain(email);
});

describe('a session ends', () => {
  test('on sign-out', async () => {
    await shop.owner.post('/auth/sign-out').expect(204);

    expect((await shop.owner.get('/auth/session')).status).toBe(401);
  });

  test('after 30 days', async () => {
    server.clock.advance({days: 31});

    expect((await shop.owner.get('/auth/session')).status).toBe(401);
  });

  test('when the manager is removed', async () => {
    const manager = await shop.addManager();

    await removeManager(server.context, shop.owner.actor, manager.actor.id);

    expect((await manager.get('/auth/session')).status).toBe(401);
  });
});

test('a session that the app keeps using is renewed', async () => {
  server.clock.advance({days: 20});
  await shop.owner.read('/auth/session');

  server.clock.advance({days: 20});

  expect((await shop.owner.get('/auth/session')).status).toBe(200);
});

test('an address in two brands switches between them, with its role in each', async () => {
  const otherShop = await createEmptyShop(server);
  await otherShop.addManager(email);

  const {body} = await shop.owner
    .post('/auth/switch-brand', {brandId: otherShop.brand.id})
    .expect(200);

  expect(body).toMatchObject({
    role: 'manager',
    brand: {id: otherShop.brand.id},
  });
  expect(body.memberships).toHaveLength(2);
});
