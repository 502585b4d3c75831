import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {chooseOption, getSearchBox, signInToTab} from './steps';

async function fillNewCustomer(phone, name, mobile) {
  await phone.pressButton('Add customer');
  await phone.getField('Name').fill(name);
  await phone.getField('Mobile').fill(mobile);
}

async function fillBirthday(phone, day, month, year = '') {
  await phone.getField('Day').fill(day);
  await phone.pressButton('Month');
  await chooseOption(phone, month);
  await phone.getField('Year').fill(year);
}

test.beforeEach(({phone, shop}) => signInToTab(phone, shop, 'Customers'));

test('Add customer', async ({page, phone}) => {
  await expect(phone.getText('0 customers')).toBeVisible();
  await checkScreen(page, 'customers-empty');

  await fillNewCustomer(phone, 'Ana Ruiz', '+34612345678');
  await checkScreen(page, 'customer-add');
  await phone.pressButton('Save');

  await expect(phone.getHeading('Ana Ruiz')).toBeVisible();
  await expect(phone.getText('0 points')).toBeVisible();
  await checkScreen(page, 'customer-new');
  await phone.pressButton('Back');
  await expect(phone.getText('1 customer')).toBeVisible();
});

test.describe('in a US brand', () => {
  test.use({brandSetup: {country: 'US', currency: 'USD'}});

  test('a mobile that exists in another spelling opens that customer', async ({
    phone,
    shop,
  }) => {
    await shop.addCustomer({name: 'Leo Marsh', mobile: '+12025550143'});
    await phone.disableToastTimeout();

    await fillNewCustomer(phone, 'Leonard', '(202) 555-0143');
    await phone.pressButton('Save');

    await expect(phone.getText('Already a customer')).toBeVisible();
    await expect(phone.getHeading('Leo Marsh')).toBeVisible();
    expect((await shop.owner.read('/customers')).total).toBe(1);
  });
});

for (const {parts, expectedBirthday} of [
  {parts: ['1', 'March', '1990'], expectedBirthday: '1990-03-01'},
  {parts: ['29', 'February'], expectedBirthday: '--02-29'},
]) {
  test(`the birthday ${expectedBirthday} keeps its day on a phone in Los Angeles`, async ({
    phone,
    shop,
  }) => {
    await fillNewCustomer(phone, 'Ana Ruiz', '612 34 56 78');
    await fillBirthday(phone, ...parts);
    await phone.pressButton('Save');

    await expect(phone.getText(`Birthday ${parts.join(' ')}`)).toBeVisible();
    expect((await shop.owner.read('/customers')).items).toMatchObject([
      {birthday: expectedBirthday},
    ]);
  });
}

test('a birthday in the future is refused beside its fields', async ({
  page,
  phone,
}) => {
  await fillNewCustomer(phone, 'Ana Ruiz', '612 34 56 78');
  await fillBirthday(phone, '1', 'March', '2990');
  await phone.pressButton('Save');

  await expect(
    phone.getText('The birthday cannot be in the future.'),
  ).toBeVisible();
  await expect(phone.getField('Day')).toBeFocused();
  await checkScreen(page, 'customer-add-error');
});

test('an invalid mobile is refused, and the form keeps its text', async ({
  phone,
}) => {
  await fillNewCustomer(phone, 'Ana Ruiz', '12345');
  await phone.pressButton('Save');

  await expect(phone.getText(/^That is not a valid mobile/)).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Ana Ruiz');
});

test('a save that failed offline succeeds once the phone is online', async ({
  phone,
}) => {
  await fillNewCustomer(phone, 'Ana Ruiz', '612 34 56 78');
  await phone.setOffline(true);
  await phone.pressButton('Save');
  await expect(phone.getText(/^No connection/)).toBeVisible();

  await phone.setOffline(false);
  await phone.pressButton('Save');

  await expect(phone.getHeading('Ana Ruiz')).toBeVisible();
});

test('going back asks before typed text is lost', async ({phone}) => {
  await fillNewCustomer(phone, 'Ana Ruiz', '');

  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');

  await expect(phone.getField('Name')).toHaveValue('Ana Ruiz');
});

test('a mobile that matched nobody fills the form', async ({page, phone}) => {
  await getSearchBox(phone).fill('612 34 56 78');
  await expect(phone.getHeading('No match')).toBeVisible();
  await checkScreen(page, 'customers-no-match');

  await phone.pressButton('Add as a new customer');

  await expect(phone.getField('Mobile')).toHaveValue('612 34 56 78');
  await expect(phone.getField('Name')).toHaveValue('');
});
