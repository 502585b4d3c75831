import {setUpServer} from '../../support/setUpServer';
import {createEmptyShop, generateEmail} from '../../support/shop';
import {openPage, signInToSite} from '../../support/siteClient';

const server = setUpServer();
let shop;
let brandPath;

beforeEach(async () => {
  shop = await createEmptyShop(server);
  brandPath = `/brands/${shop.brand.id}`;
});

async function signInManager() {
  const {actor} = await shop.addManager();
  return signInToSite(server, actor.name);
}

async function openManagersPage() {
  const owner = await signInToSite(server, shop.ownerEmail);
  return owner.open(`${brandPath}/managers`);
}

test('a visitor is sent to sign in', async () => {
  expect((await openPage(server, `${brandPath}/events`)).path).toBe('/sign-in');
});

test('a manager may open the events and the poster, but not the set-up or the managers', async () => {
  const manager = await signInManager();
  const statuses = {};

  for (const section of ['events', 'poster', 'setup', 'managers']) {
    statuses[section] = (await manager.open(`${brandPath}/${section}`)).status;
  }

  expect(statuses).toEqual({
    events: 200,
    poster: 200,
    setup: 403,
    managers: 403,
  });
});

test('another brand’s pages are not found', async () => {
  const otherShop = await createEmptyShop(server);
  const otherOwner = await signInToSite(server, otherShop.ownerEmail);

  expect((await otherOwner.open(brandPath)).status).toBe(404);
});

test('another brand’s event is not found under the own brand', async () => {
  const otherEvent = await (await createEmptyShop(server)).addEvent();
  const owner = await signInToSite(server, shop.ownerEmail);

  expect(
    (await owner.open(`${brandPath}/events/${otherEvent.id}`)).status,
  ).toBe(404);
});

test('a form writes to its own brand after another brand was opened', async () => {
  const bakery = await createEmptyShop(server, {
    name: 'Bakery',
    ownerEmail: shop.ownerEmail,
  });
  const {startPage} = await signInToSite(server, shop.ownerEmail);
  const overviewPage = await startPage.followLink(shop.brand.name);
  const setupPage = await overviewPage.followLink('Set-up');
  await startPage.followLink('Bakery');

  await setupPage.submit({name: 'Renamed'});

  expect((await shop.owner.read('/auth/session')).brand.name).toBe('Renamed');
  expect((await bakery.owner.read('/auth/session')).brand.name).toBe('Bakery');
});

describe('managers', () => {
  test('an added manager can sign in', async () => {
    const email = generateEmail();
    await (
      await openManagersPage()
    ).submit({email: ` ${email.toUpperCase()} `});

    expect((await signInToSite(server, email)).startPage.path).toBe(brandPath);
  });

  test('a double submit reports no error', async () => {
    const email = generateEmail();
    const page = await openManagersPage();
    await page.submit({email});

    expect((await page.submit({email})).text).toContain(
      'The manager has been added',
    );
  });

  test('an address that already has access is refused', async () => {
    const page = await (
      await openManagersPage()
    ).submit({email: shop.ownerEmail});

    expect(page.getFieldError('email')).toContain('can already sign in');
  });

  test('removal ends access at the next request', async () => {
    const manager = await signInManager();
    const confirmPage = await (await openManagersPage()).followLink('Remove');

    await confirmPage.submit();

    expect((await manager.open(brandPath)).status).toBe(404);
  });
});
