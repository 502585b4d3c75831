import {appendCheckDigit} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {readQrCode} from '../support/barcodes';
import {checkScreen} from '../support/checkScreen';
import {showToCamera} from '../support/fakeCamera';
import {expect, test} from '../support/fixtures';

function addLegacyCard({context}, customer, code) {
  return context.db.query(sql`
    INSERT INTO legacy_cards (brand_id, customer_id, code)
    VALUES (${customer.brandId}, ${customer.id}, ${code})`);
}

test.beforeEach(({phone, shop}) => phone.signInStaff(shop));

test('a second card opens the second customer after going back to the scanner', async ({
  page,
  phone,
  shop,
}) => {
  const secondCustomer = await shop.addCustomer({name: 'Leo Marsh'});
  await phone.scanCard(await shop.addCustomer());
  await phone.pressButton('Close');

  await showToCamera(page, secondCustomer.cardNumber);

  await expect(phone.getHeading('Leo Marsh')).toBeVisible();
});

test('one tap after a bill is back at the scanner, and one more at the Counter', async ({
  phone,
  shop,
}) => {
  await phone.scanCard(await shop.addCustomer());
  await phone.recordBill('4.5');

  await phone.pressButton('Next customer');
  await expect(phone.getHeading('Scan card')).toBeVisible();
  await phone.pressButton('Close');

  await expect(phone.getText(/^Bill €4.50 · /)).toBeVisible();
});

for (const [code, expectedTitle] of [
  ['T23456789A', 'This is an event ticket'],
  ['https://example.com/menu?table=4#drinks', 'This is a web link, not a card'],
  [appendCheckDigit('123456789'), 'No customer has this card'],
  ['WIFI:S:Café 100%;;', 'This is not one of your cards'],
]) {
  test(`scanning ${code} says "${expectedTitle}"`, async ({page, phone}) => {
    await phone.pressButton('Scan card');

    await showToCamera(page, code);

    await expect(phone.getText(expectedTitle)).toBeVisible();
  });
}

test('Scan again reads a card after the join QR was scanned by mistake', async ({
  page,
  phone,
  shop,
}) => {
  await phone.pressButton('Scan card');
  await checkScreen(page, 'scan-card');
  await showToCamera(
    page,
    (await shop.staff.read('/auth/session')).brand.joinUrl,
  );
  await expect(phone.getText('This is your join QR')).toBeVisible();
  await checkScreen(page, 'scan-card-unknown');

  await showToCamera(page, (await shop.addCustomer()).cardNumber);
  await phone.pressButton('Scan again');

  await expect(phone.getHeading('Ana Ruiz')).toBeVisible();
});

for (const [format, code] of [
  ['Code128', 'A1001'],
  ['Code39', 'B2002'],
  ['EAN13', '2001234567893'],
]) {
  test(`an imported ${format} card opens its customer and offers the new card`, async ({
    page,
    phone,
    server,
    shop,
  }) => {
    await addLegacyCard(server, await shop.addCustomer(), code);
    await phone.pressButton('Scan card');

    await showToCamera(page, code, format);

    await expect(phone.getHeading('Ana Ruiz')).toBeVisible();
    await expect(phone.getButton('Give them the new card')).toBeVisible();
    await checkScreen(page, 'customer-legacy-card');
  });
}

test('a mobile typed in national form opens its customer', async ({
  phone,
  shop,
}) => {
  await shop.addCustomer({mobile: '+34612345678'});
  await phone.pressButton('Scan card');

  await phone.getField('Card number or mobile').fill('612 34 56 78');
  await phone.pressButton('Find');

  await expect(phone.getHeading('Ana Ruiz')).toBeVisible();
});

test('an unknown number stays in the field, beside its error', async ({
  page,
  phone,
}) => {
  await phone.pressButton('Scan card');

  await phone.getField('Card number or mobile').fill('699 00 00 00');
  await phone.pressButton('Find');

  await expect(page.getByRole('alert')).toContainText('No customer');
  await expect(phone.getField('Card number or mobile')).toHaveValue(
    '699 00 00 00',
  );
});

test.describe('with the camera denied', () => {
  test.beforeEach(async ({context, phone}) => {
    await context.clearPermissions();
    await phone.pressButton('Scan card');
    await expect(phone.getHeading('Allow the camera to scan')).toBeVisible();
  });

  test('Open Settings opens the phone’s settings', async ({page, phone}) => {
    await checkScreen(page, 'scan-card-denied');
    await phone.pressButton('Open Settings');

    await expect.poll(() => phone.deviceCalls).toContain('openSettings');
  });

  test('a typed card number opens its customer', async ({phone, shop}) => {
    const {cardNumber} = await shop.addCustomer();

    await phone.getField('Card number or mobile').fill(cardNumber);
    await phone.pressButton('Find');

    await expect(phone.getHeading('Ana Ruiz')).toBeVisible();
  });
});

test('the join QR holds the brand’s join link', async ({page, phone, shop}) => {
  const {brand} = await shop.staff.read('/auth/session');

  await phone.pressButton('Join QR');

  await expect.poll(() => readQrCode(page)).toBe(brand.joinUrl);
});

test('the join QR raises the brightness and puts it back', async ({phone}) => {
  await phone.pressButton('Join QR');
  await expect.poll(() => phone.deviceCalls).toEqual(['brightness:maximize']);

  await phone.pressButton('Done');

  await expect
    .poll(() => phone.deviceCalls)
    .toEqual(['brightness:maximize', 'brightness:restore']);
});

test('the card QR holds the single-use link from the server', async ({
  page,
  phone,
  shop,
}) => {
  await phone.scanCard(await shop.addCustomer());
  await phone.pressButton('Put the card on their phone');

  const response = page.waitForResponse('**/card-handoffs');
  await phone.pressButton('Show the QR');

  const {url} = await (await response).json();
  await expect.poll(() => readQrCode(page)).toBe(url);
  await checkScreen(page, 'handoff-qr');
});
