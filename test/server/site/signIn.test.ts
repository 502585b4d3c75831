import sql from 'sql-template-tag';
import {canCreateBrand} from '../../../server/src/features/brands/signUp';
import {cleanupJob} from '../../../server/src/features/system/cleanupJob';
import {setUpServer} from '../../support/setUpServer';
import {
  createEmptyShop,
  generateEmail,
  takeEmailCode,
} from '../../support/shop';
import {
  createSiteClient,
  openPage,
  signInToSite,
} from '../../support/siteClient';
import {listMail} from './listMail';

const server = setUpServer({environment: {SIGNUP_ALLOW: 'Invited.example'}});

// Session lifetimes are calendar days, so the 14 days after this time have no DST change.
beforeEach(() => server.clock.set('2027-01-08T10:00:00Z'));

async function requestCode(email) {
  const emailPage = await openPage(server, '/sign-in');
  return emailPage.submit({email});
}

describe('SIGNUP_ALLOW', () => {
  test.each([
    ['*', true],
    ['ana@cafe.example', true],
    ['cafe.example', true],
    ['@cafe.example', true],
    ['*@cafe.example', true],
    ['leo@cafe.example', false],
    ['afe.example', false],
    ['example', false],
  ])('%s admits ana@cafe.example: %s', (entry, expected) => {
    expect(canCreateBrand({signupAllow: [entry]}, 'ana@cafe.example')).toBe(
      expected,
    );
  });

  test('an invited address starts at the first set-up', async () => {
    const {startPage} = await signInToSite(server, 'ana@invited.example');

    expect(startPage.path).toBe('/brands/new');
  });

  test('an uninvited address gets no code, and is told why that can be', async () => {
    const email = generateEmail();

    const page = await requestCode(email);

    expect(page.text).toContain('by invitation');
    expect(await listMail(server, email)).toEqual([]);
  });

  test('a member and a stranger see the same page', async () => {
    const {ownerEmail} = await createEmptyShop(server);
    const strangerEmail = generateEmail();

    const memberPage = await requestCode(ownerEmail);
    const strangerPage = await requestCode(strangerEmail);

    expect(strangerPage.text).toBe(
      memberPage.text.replace(ownerEmail, strangerEmail),
    );
  });

  test('an uninvited owner cannot create another brand', async () => {
    const {ownerEmail} = await createEmptyShop(server);
    const {agent} = await signInToSite(server, ownerEmail);

    const response = await agent
      .post('/brands/new')
      .field({formToken: 'token', name: 'Second'});

    expect(response.status).toBe(403);
  });
});

describe('sign-in', () => {
  let shop;
  beforeEach(async () => {
    shop = await createEmptyShop(server);
  });

  test('an owner starts at the overview, with the next steps', async () => {
    const {startPage} = await signInToSite(server, shop.ownerEmail);

    expect(startPage.text).toContain(shop.ownerEmail);
    expect(startPage.text).toContain(shop.brand.code);
    expect(startPage.text).toContain(shop.brand.joinUrl);
  });

  test('a wrong code is refused', async () => {
    const codePage = await requestCode(shop.ownerEmail);
    const code = await takeEmailCode(server, shop.ownerEmail);

    const page = await codePage.submit({
      code: code === '000000' ? '000001' : '000000',
    });

    expect(page.status).toBe(401);
    expect(page.text).toContain('That code is wrong');
  });

  test('a double submit of the address sends one code', async () => {
    const page = await openPage(server, '/sign-in');

    await page.submit({email: shop.ownerEmail});
    await page.submit({email: shop.ownerEmail});

    expect(await listMail(server, shop.ownerEmail)).toHaveLength(1);
  });

  test('a double submit of the code signs in', async () => {
    const codePage = await requestCode(shop.ownerEmail);
    const code = await takeEmailCode(server, shop.ownerEmail);

    const pages = await Promise.all([
      codePage.submit({code}),
      codePage.submit({code}),
    ]);

    expect(pages.map(page => page.path)).toEqual(
      Array(2).fill(`/brands/${shop.brand.id}`),
    );
  });

  test('the same post is refused a minute later', async () => {
    const codePage = await requestCode(shop.ownerEmail);
    const code = await takeEmailCode(server, shop.ownerEmail);
    await codePage.submit({code});
    server.clock.advance({minutes: 1});

    expect((await codePage.submit({code})).status).toBe(401);
  });

  test('signing out invalidates a copy of the cookie', async () => {
    const {agent} = await signInToSite(server, shop.ownerEmail);
    const {req} = await agent.get('/brands');
    const copy = createSiteClient(server, {Cookie: req.getHeader('Cookie')});
    expect((await copy.open('/brands')).path).toBe('/brands');

    await agent.post('/sign-out').expect(303);

    expect((await copy.open('/brands')).path).toBe('/sign-in');
  });

  test('a session expires after 14 days', async () => {
    const client = await signInToSite(server, shop.ownerEmail);
    server.clock.advance({days: 14});

    expect((await client.open('/brands')).path).toBe('/sign-in');
  });

  test('a post after the session has expired keeps what was typed', async () => {
    const client = await signInToSite(server, shop.ownerEmail);
    const formPage = await client.open(`/brands/${shop.brand.id}/events/new`);
    server.clock.advance({days: 14});

    const page = await formPage.submit({title: 'Latte art class'});

    expect(page.status).toBe(401);
    expect(page.values.title).toBe('Latte art class');
  });

  test('the cleanup job deletes only expired sessions', async () => {
    await signInToSite(server, 'leo@invited.example');
    server.clock.advance({days: 15});
    await signInToSite(server, shop.ownerEmail);

    await cleanupJob.run(server.context, {});

    expect(
      await server.context.db.query(sql`SELECT email FROM site_sessions`),
    ).toEqual([{email: shop.ownerEmail}]);
  });
});
