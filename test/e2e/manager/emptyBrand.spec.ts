import {createEmptyShop} from '../../support/shop';
import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {getGroup} from './locators';

let shop;

test.beforeEach(async ({phone, server}) => {
  shop = await createEmptyShop(server);
  await phone.signInMember(shop.ownerEmail);
});

test('Home shows the first steps beside its zeros', async ({page, phone}) => {
  await expect(phone.getHeading('First steps')).toBeVisible();
  await expect(getGroup(phone, 'Purchases: 0, None yet today')).toBeVisible();
  await checkScreen(page, 'empty-home');
});

for (const [tabName, expectedHeading] of [
  ['Updates', 'No updates yet'],
  ['Events', 'No upcoming events'],
  ['Staff', 'No logins yet'],
]) {
  test(`${tabName} says what to do next`, async ({page, phone}) => {
    await phone.openTab(tabName);

    await expect(phone.getHeading(expectedHeading)).toBeVisible();
    await checkScreen(page, `empty-${tabName.toLowerCase()}`);
  });
}

test('a report says that nothing happened', async ({page, phone}) => {
  await phone.pressButton('Reports');

  await phone.getText('Nobody visited on these days.').scrollIntoViewIfNeeded();
  await checkScreen(page, 'empty-reports');
});

test('an update has nobody to go to', async ({page, phone}) => {
  await phone.openTab('Updates');
  await phone.pressButton('Write an update');

  await expect(phone.getText(/^Nobody is in this group/)).toBeVisible();
  await checkScreen(page, 'empty-compose');
});

test('an event without guests offers its link', async ({page, phone}) => {
  await shop.addEvent();
  await phone.openTab('Events');
  await phone.pressButton(/^Winter tasting/);

  await expect(phone.getText('Share the event link')).toBeVisible();
  await checkScreen(page, 'empty-guests');
});
