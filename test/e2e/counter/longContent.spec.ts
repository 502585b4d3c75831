import {checkScreen} from '../support/checkScreen';
import {showToCamera} from '../support/fakeCamera';
import {expect, test} from '../support/fixtures';
import {LONG_NAME, LONG_TITLE} from '../support/longText';

test('an empty counter fits', async ({page, phone, shop}) => {
  await phone.signInStaff(shop);

  await expect(phone.getText('Nothing yet')).toBeVisible();
  await checkScreen(page, 'counter-empty');
});

test.describe('a points brand with long names and seven-digit totals', () => {
  test.use({
    brandSetup: {
      name: LONG_TITLE,
      bigBillThreshold: '5000000',
      rewards: [
        {title: LONG_TITLE, cost: 1_000_000},
        {title: 'A year of coffee', cost: 9_000_000},
      ],
    },
  });

  let customer;

  test.beforeEach(async ({phone, shop}) => {
    customer = await shop.addCustomer({name: LONG_NAME});
    await shop.recordBill(customer, '1234567.89');
    await shop.recordBill(customer, '7654321');
    await phone.signInStaff(shop);
  });

  test('the last entries fit', async ({page, phone}) => {
    await phone.getButton(/^Undo/).last().scrollIntoViewIfNeeded();
    await checkScreen(page, 'long-counter');
  });

  test('the join QR fits', async ({page, phone}) => {
    await phone.pressButton('Join QR');
    await checkScreen(page, 'long-join-qr');
  });

  test('each step of a bill fits', async ({page, phone}) => {
    await phone.scanCard(customer);
    await checkScreen(page, 'long-customer');

    await phone.typeBill('4567890.12');
    await checkScreen(page, 'long-bill');

    await phone.pressButton('Record €4,567,890.12');
    await expect(phone.getText('4,567,890 points added')).toBeVisible();
    await checkScreen(page, 'long-result');
  });

  test('the card QR’s sheet fits', async ({page, phone}) => {
    await phone.scanCard(customer);
    await phone.pressButton('Put the card on their phone');
    await checkScreen(page, 'long-handoff');
  });

  test('a check-in for a later day fits', async ({page, phone, shop}) => {
    const event = await shop.addEvent({
      title: LONG_TITLE,
      startsAt: new Date('2099-09-30T18:00:00Z'),
    });
    await showToCamera(
      page,
      (await shop.addGuest(event, {guestName: LONG_NAME})).code,
    );
    await phone.pressButton('Scan ticket');

    await expect(phone.getText('Checked in')).toBeVisible();
    await checkScreen(page, 'long-ticket');
  });
});

test.describe('a card of 30 stamps', () => {
  test.use({
    brandSetup: {
      programType: 'stamps',
      stampsForGift: 30,
      giftTitle: LONG_TITLE,
      giftLifetimeDays: 30,
      rewards: [],
    },
  });

  test('the grid and a gift fit', async ({page, phone, shop}) => {
    const customer = await shop.addCustomer({name: LONG_NAME});
    await shop.addStamps(customer, 30);
    await shop.addStamps(customer, 19);
    await phone.signInStaff(shop);
    await phone.scanCard(customer);

    await checkScreen(page, 'long-stamps');
  });
});
