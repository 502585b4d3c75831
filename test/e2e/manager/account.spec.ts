import {createEmptyShop, generateEmail} from '../../support/shop';
import {expect, test} from '../support/fixtures';
import {getGroup} from './locators';

const MANAGER_TABS = ['Home', 'Customers', 'Requests', 'Updates', 'Events'];

function getTabs(page) {
  return page.getByRole('tablist', {name: 'Sections'}).getByRole('tab');
}

test('an owner’s six tabs are each 44 points wide on the smallest phone', async ({
  page,
  phone,
  shop,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await phone.signInMember(shop.ownerEmail);

  await expect(getTabs(page)).toContainText([...MANAGER_TABS, 'Staff']);
  for (const tab of await getTabs(page).all()) {
    await expect(tab).toBeInViewport({ratio: 1});
    expect((await tab.boundingBox()).width).toBeGreaterThanOrEqual(44);
  }
});

test('a manager has no Staff tab', async ({page, phone, shop}) => {
  const email = generateEmail();
  await shop.addManager(email);

  await phone.signInMember(email);

  await expect(getTabs(page)).toContainText(MANAGER_TABS);
  await expect(phone.getTab('Staff')).toBeHidden();
});

test('the account sheet says who is signed in', async ({phone, shop}) => {
  await phone.signInMember(shop.ownerEmail);

  await phone.pressButton('Account');

  await expect(phone.getText(shop.ownerEmail)).toBeVisible();
  await expect(phone.getText('Owner of Marigold Coffee')).toBeVisible();
});

test('the account sheet opens the website', async ({
  context,
  phone,
  server,
  shop,
}) => {
  await phone.signInMember(shop.ownerEmail);
  await phone.pressButton('Account');
  const websitePage = context.waitForEvent('page');

  await phone.pressButton(/^Open the website/);

  await expect(await websitePage).toHaveURL(
    ({origin}) => origin === server.url,
  );
});

test('signing out outlasts a restart', async ({page, phone, shop}) => {
  await phone.signInMember(shop.ownerEmail);
  await phone.pressButton('Account');

  await phone.pressButton('Sign out');
  await expect(phone.getTab('Email')).toBeVisible();
  await page.reload();

  await expect(phone.getTab('Email')).toBeVisible();
});

test.describe('an address in two brands', () => {
  test.beforeEach(async ({page, phone, server, shop}) => {
    await shop.recordBill(await shop.addCustomer(), '45.80');
    await phone.signInMember(shop.ownerEmail);
    const bakery = await createEmptyShop(server, {
      name: 'Juniper Bakery',
      currency: 'GBP',
    });
    await bakery.addManager(shop.ownerEmail);
    await page.reload();
    await expect(getGroup(phone, /^Money spent: €45.80/)).toBeVisible();
    await phone.pressButton('Account');
    await expect(phone.getButton(/^Switch to Juniper Bakery/)).toBeVisible();
  });

  test('a switch shows the other brand’s figures, with its role', async ({
    phone,
  }) => {
    await phone.pressButton(/^Switch to Juniper Bakery/);

    await expect(phone.getHeading('Juniper Bakery')).toBeVisible();
    await expect(getGroup(phone, /^Money spent: £0.00/)).toBeVisible();
    await expect(phone.getTab('Staff')).toBeHidden();
  });

  test('a switch with no connection says so', async ({phone}) => {
    await phone.setOffline(true);

    await phone.pressButton(/^Switch to Juniper Bakery/);

    await expect(phone.getText(/^No connection/)).toBeVisible();
    await expect(phone.getText('Owner of Marigold Coffee')).toBeVisible();
  });
});
