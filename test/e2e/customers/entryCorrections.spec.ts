import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {
  chooseOption,
  getCustomerRows,
  getFact,
  openEntry,
  signInToCustomer,
} from './steps';

let customer;

test.beforeEach(async ({shop}) => {
  customer = await shop.addCustomer();
});

async function reverseEntry(phone, entryText) {
  await openEntry(phone, entryText);
  await phone.pressButton('Reverse this entry');
  await phone.getField('Reason').fill('A mistake');
  await phone.pressButton('Reverse it');
}

async function fillRefund(phone, amount) {
  await openEntry(phone, 'Bill €100.00');
  await phone.pressButton('Refund part of it');
  await phone.getField('Amount refunded (€)').fill(amount);
  await chooseOption(phone, 'Item returned');
}

function redeemReward(shop) {
  const [reward] = shop.brand.rewards;
  return shop.staff.create(`/rewards/${reward.id}/redeem`, {
    customerId: customer.id,
  });
}

test.describe('a bill of 100 at rate 1', () => {
  let bill;

  test.beforeEach(async ({shop}) => {
    bill = (await shop.recordBill(customer, '100.00')).transaction;
  });

  test('reversed, leaves points, spend and visits as before', async ({
    phone,
    shop,
  }) => {
    await signInToCustomer(phone, shop, customer);

    await reverseEntry(phone, 'Bill €100.00');

    await expect(getFact(phone, 'Spent: €0.00')).toBeVisible();
    await expect(phone.getText('0 points')).toBeVisible();
    await expect(getFact(phone, 'Visits: 0')).toBeVisible();
    await expect(getFact(phone, 'Last visit: None yet')).toBeVisible();
  });

  test('offers no correction once it is reversed', async ({phone, shop}) => {
    await shop.owner.create(`/transactions/${bill.id}/reverse`, {
      reason: 'A mistake',
    });
    await signInToCustomer(phone, shop, customer);

    await openEntry(phone, 'Bill €100.00');

    await expect(getFact(phone, 'Status: Reversed')).toBeVisible();
    await expect(phone.getButton('Reverse this entry')).toBeHidden();
  });

  test('refunded by 10, leaves the 90 that the preview showed', async ({
    page,
    phone,
    shop,
  }) => {
    await signInToCustomer(phone, shop, customer);
    await fillRefund(phone, '10');
    await expect(getFact(phone, 'After: €90.00, 90 points')).toBeVisible();
    await checkScreen(page, 'correction-refund');

    await phone.pressButton('Record the refund');

    await expect(getFact(phone, 'Spent: €90.00')).toBeVisible();
    await expect(phone.getText('90 points')).toBeVisible();
  });

  test('previews a second refund at its own rate, after the brand’s has changed', async ({
    phone,
    shop,
  }) => {
    await shop.owner.create(`/transactions/${bill.id}/reverse`, {
      amount: '10',
      reason: 'Complaint',
    });
    await shop.changeSetup({pointsPerCurrency: '5'});
    await signInToCustomer(phone, shop, customer);

    await fillRefund(phone, '4,50');

    await expect(getFact(phone, 'After: €85.50, 85 points')).toBeVisible();
  });

  test('cannot be refunded by more than is left', async ({phone, shop}) => {
    await signInToCustomer(phone, shop, customer);
    await fillRefund(phone, '100.01');

    await phone.pressButton('Record the refund');

    await expect(
      phone.getText('Only €100.00 of this bill is left to refund.'),
    ).toBeVisible();
  });

  test('moves to another customer', async ({page, phone, shop}) => {
    const otherCustomer = await shop.addCustomer({name: 'Leo Marsh'});
    await signInToCustomer(phone, shop, customer);
    await openEntry(phone, 'Bill €100.00');
    await checkScreen(page, 'correction-entry');
    await phone.pressButton('Move to another customer');
    await expect(getCustomerRows(phone)).toHaveText([/Leo Marsh/]);
    await getCustomerRows(phone).click();
    await chooseOption(phone, 'Wrong card scanned');
    await checkScreen(page, 'correction-move');

    await phone.pressButton('Move the bill');

    await expect(getFact(phone, 'Spent: €0.00')).toBeVisible();
    expect(await shop.getCustomer(otherCustomer)).toMatchObject({
      balance: 100,
      history: [{amount: '100.00', reason: 'Wrong card scanned'}],
    });
  });

  test('cannot be reversed once its points are spent', async ({
    page,
    phone,
    shop,
  }) => {
    await redeemReward(shop);
    await signInToCustomer(phone, shop, customer);

    await reverseEntry(phone, 'Bill €100.00');

    await expect(
      phone.getText(/has used 100 points of that since/),
    ).toBeVisible();
    await expect(phone.getField('Reason')).toHaveValue('A mistake');
    await checkScreen(page, 'correction-refused');
  });

  test('has its spent points back when the hand-over is reversed', async ({
    phone,
    shop,
  }) => {
    await redeemReward(shop);
    await signInToCustomer(phone, shop, customer);

    await reverseEntry(phone, 'Flat white handed over');

    await expect(phone.getText('Reversal: Flat white')).toBeVisible();
    await expect(phone.getText('100 points')).toBeVisible();
    await expect(phone.getText('Flat white handed over')).toBeVisible();
  });
});

test.describe('in a stamps brand', () => {
  test.use({brandSetup: {programType: 'stamps', stampsForGift: 8}});

  test('reversing the bill that earned a gift withdraws the gift', async ({
    page,
    phone,
    shop,
  }) => {
    await shop.addStamps(customer, 7);
    await shop.recordBill(customer, '4.50');
    await signInToCustomer(phone, shop, customer);
    await expect(phone.getHeading('Gifts')).toBeVisible();

    await reverseEntry(phone, 'Bill €4.50');

    // The form's preview shows the new balance too, so the history is checked first.
    await expect(phone.getButton(/^Bill €4.50 .*Reversed/)).toBeVisible();
    await expect(phone.getText('7 of 8 stamps')).toBeVisible();
    await expect(phone.getHeading('Gifts')).toBeHidden();
    await checkScreen(page, 'customer-stamps');
  });
});

test('a gift that was given by mistake is withdrawn', async ({phone, shop}) => {
  await shop.owner.create(`/customers/${customer.id}/gifts`, {
    title: 'Cake',
    reason: 'Birthday',
  });
  await signInToCustomer(phone, shop, customer);

  await reverseEntry(phone, 'Gift given: Cake');

  await expect(phone.getButton(/^Reversal: Cake/)).toBeVisible();
  expect((await shop.getCustomer(customer)).gifts).toEqual([]);
});
