// `npm run screenshots` runs this file to remake the README's screenshots from the demo data.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {DEMO_BRANDS, OWNER_EMAIL} from '../../dev/demo/brands';
import {test} from '../e2e/support/demoFixtures';
import {showToCamera} from '../e2e/support/fakeCamera';
import {expect} from '../e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/screenshots');
const [POINTS_BRAND_PIN, STAMPS_BRAND_PIN] = DEMO_BRANDS.map(
  ({logins}) => logins[0].pin,
);

/** Waits for the locator `content`, then writes its page to `<name>.png` in 256 colours. */
async function saveScreenshot(name, content) {
  await expect(content).toBeVisible();
  const image = await content.page().screenshot({animations: 'disabled'});
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await sharp(image)
    .png({palette: true})
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

test('the owner’s screens', async ({demo, page, phone}) => {
  const [customer] = demo[0].customers;
  await phone.signInMember(OWNER_EMAIL);
  await expect(page.getByRole('tab', {name: /waiting$/})).toBeVisible();
  await saveScreenshot('home', phone.getText('Mon'));

  await phone.openTab('Customers');
  await page.getByRole('searchbox').fill(customer.cardNumber);
  await phone.getText(customer.name).click();
  await saveScreenshot('customer', phone.getText(/^Bill /).first());
});

test('a stamp card at the counter', async ({demo, phone}) => {
  const customer = demo[1].customers.find(({gifts}) => gifts.length > 0);
  await phone.signInStaff(demo[1], STAMPS_BRAND_PIN);
  await saveScreenshot('counter', phone.getText(/^(Bill|1 stamp) /).first());

  await phone.scanCard(customer);
  await saveScreenshot('counter-customer', phone.getButton('Record bill'));
});

test('a bill', async ({demo, phone}) => {
  await phone.signInStaff(demo[0], POINTS_BRAND_PIN);
  await phone.scanCard(demo[0].customers[0]);
  await phone.typeBill('45.80');
  await saveScreenshot('record-bill', phone.getButton('Record €45.80'));
});

test('a ticket at the door', async ({demo, page, phone}) => {
  await phone.signInStaff(demo[0], POINTS_BRAND_PIN);
  await showToCamera(page, demo[0].nextEvent.tickets[0].code);
  await phone.pressButton('Scan ticket');
  await saveScreenshot('ticket-scan', phone.getText('Checked in'));
});
