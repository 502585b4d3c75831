import {DEMO_BRANDS, OWNER_EMAIL} from '../../../dev/demo/brands';
import {checkScreen} from '../support/checkScreen';
import {test} from '../support/demoFixtures';
import {expect} from '../support/fixtures';
import {getChart} from './locators';

async function checkBrandScreens(phone, {code, events, logins, updates}) {
  async function checkWhenLoaded(name, content) {
    await expect(content.first()).toBeVisible();
    await checkScreen(phone.page, `demo-${code}-${name}`);
  }
  const todaysEvent = events.find(({daysAhead}) => daysAhead === 0);

  await checkWhenLoaded('home', getChart(phone, 'Last 7 days'));
  await phone.pressButton('Reports');
  await phone.openTab('Month');
  await phone.pressButton('Previous month');
  await checkWhenLoaded('reports', getChart(phone, 'By day'));
  await phone.pressButton('Back');

  await phone.openTab('Customers');
  await checkWhenLoaded('customers', phone.getText(/^\d+ customers$/));
  await phone.page.getByRole('tab', {name: 'Requests'}).click();
  await checkWhenLoaded('requests', phone.getText('Approve'));
  await phone.openTab('Updates');
  await checkWhenLoaded('updates', phone.getText(updates[0].text));

  await phone.openTab('Events');
  await checkWhenLoaded('events', phone.getText(todaysEvent.title));
  await phone.getText(todaysEvent.title).click();
  await checkWhenLoaded('guests', phone.getText('Check in'));
  await phone.pressButton('Back');

  await phone.openTab('Staff');
  await checkWhenLoaded('staff', phone.getText(logins[0].name));
}

test('every tab of the demo brands fits', async ({phone}) => {
  test.slow();
  const [pointsBrand, stampsBrand] = DEMO_BRANDS;
  await phone.signInMember(OWNER_EMAIL);
  await checkBrandScreens(phone, pointsBrand);

  await phone.openTab('Home');
  await phone.pressButton('Account');
  await phone.pressButton(/^Switch to/);
  await expect(phone.getHeading(stampsBrand.setup.name)).toBeVisible();

  await checkBrandScreens(phone, stampsBrand);
});
