import {STAFF_PIN} from '../../support/shop';
import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';

test.beforeEach(async ({phone, shop}) => {
  await phone.signInMember(shop.ownerEmail);
});

function signInStaff(server, shop, credentials = {}) {
  return server.api.post('/auth/staff', {
    brandCode: shop.brand.code,
    pin: STAFF_PIN,
    ...credentials,
  });
}

async function enterFiveWrongPins(server, shop, phoneKey?) {
  for (let attempt = 0; attempt < 5; attempt++) {
    await signInStaff(server, shop, {pin: '0000', phoneKey}).expect(401);
  }
}

test.describe('adding a login', () => {
  test.beforeEach(async ({phone}) => {
    await phone.openTab('Staff');
    await expect(phone.getButton(/^Sam/)).toBeVisible();
    await phone.pressButton('Add a login');
    await phone.getField('Name').fill('Noor');
  });

  test('the suggested six-digit PIN is shown, and signs in', async ({
    page,
    phone,
    server,
    shop,
  }) => {
    const pin = await phone.getField('PIN').inputValue();
    expect(pin).toMatch(/^\d{6}$/);
    await checkScreen(page, 'staff-add');

    await phone.pressButton('Add login');

    await expect(phone.getText(pin)).toBeVisible();
    await signInStaff(server, shop, {pin}).expect(200);
  });

  test('the new login is listed as active', async ({phone}) => {
    await phone.pressButton('Add login');
    await phone.pressButton('Done');

    await expect(phone.getButton('Noor Added today Active')).toBeVisible();
  });

  for (const [pin, expectedMessage] of [
    ['123', 'A PIN has 4 to 6 digits.'],
    [STAFF_PIN, /^Another login already uses that PIN/],
  ]) {
    test(`the PIN ${pin} is refused beside its field`, async ({phone}) => {
      await phone.getField('PIN').fill(pin);

      await phone.pressButton('Add login');

      await expect(phone.getText(expectedMessage)).toBeVisible();
      await expect(phone.getField('PIN')).toBeFocused();
    });
  }

  test('a save with no connection keeps the form', async ({phone}) => {
    await phone.setOffline(true);

    await phone.pressButton('Add login');

    await expect(phone.getText(/^No connection/)).toBeVisible();
    await expect(phone.getField('Name')).toHaveValue('Noor');
  });

  test('closing the form asks first', async ({phone}) => {
    await phone.pressButton('Close');
    await phone.pressButton('Keep editing');

    await expect(phone.getField('Name')).toHaveValue('Noor');
  });
});

test.describe('a login’s menu', () => {
  test.beforeEach(async ({phone}) => {
    await phone.openTab('Staff');
    await phone.pressButton(/^Sam/);
  });

  test('changes the PIN', async ({phone, server, shop}) => {
    await phone.pressButton('Change PIN');
    await phone.getField('New PIN').fill('0071');

    await phone.pressButton('Save PIN');

    await expect(phone.getHeading('Give these to Sam')).toBeVisible();
    await signInStaff(server, shop).expect(401);
    await signInStaff(server, shop, {pin: '0071'}).expect(200);
  });

  test('renames the login', async ({phone}) => {
    await phone.pressButton('Rename');
    await phone.getField('Name').fill('Samira');

    await phone.pressButton('Save name');

    await expect(phone.getButton(/^Samira/)).toBeVisible();
  });

  test('switches the login off, which ends its session', async ({
    phone,
    shop,
  }) => {
    await phone.pressButton('Switch off');
    await expect(phone.getHeading('Switch this login off?')).toBeVisible();
    await phone.pressButton('Switch off');

    await expect(phone.getButton('Sam Cannot sign in Off')).toBeVisible();
    await shop.staff.get('/auth/session').expect(401);
  });
});

test('a login is switched back on', async ({phone, server, shop}) => {
  await shop.owner
    .patch(`/staff/${shop.staff.actor.id}`, {active: false})
    .expect(200);
  await phone.openTab('Staff');
  await phone.pressButton(/^Sam/);

  await phone.pressButton('Switch on');

  await expect(phone.getButton(/^Sam.*Active$/)).toBeVisible();
  await signInStaff(server, shop).expect(200);
});

test('a locked login shows its time, and is unlocked', async ({
  page,
  phone,
  server,
  shop,
}) => {
  const {phoneKey} = (await signInStaff(server, shop)).body;
  await enterFiveWrongPins(server, shop, phoneKey);
  const {lockedUntil} = (await signInStaff(server, shop, {phoneKey})).body;
  await phone.openTab('Staff');
  await phone.pressButton(
    `Sam Locked until ${lockedUntil.slice(11, 16)} Locked`,
  );
  await checkScreen(page, 'staff-locked');

  await phone.pressButton('Unlock now');

  await expect(phone.getButton(/^Sam.*Active$/)).toBeVisible();
  await signInStaff(server, shop, {phoneKey}).expect(200);
});

test('a timed lock on new phones shows its time', async ({
  phone,
  server,
  shop,
}) => {
  await enterFiveWrongPins(server, shop);
  const {lockedUntil} = (await signInStaff(server, shop)).body;

  await phone.openTab('Staff');

  await expect(
    phone.getText(
      `New phones cannot sign in until ${lockedUntil.slice(11, 16)}`,
    ),
  ).toBeVisible();
});

test('sign-in is reopened after 30 wrong PINs', async ({
  page,
  phone,
  server,
  shop,
}) => {
  for (let round = 0; round < 6; round++) {
    await enterFiveWrongPins(server, shop);
    server.clock.advance({hours: 1});
  }
  await phone.openTab('Staff');
  await expect(phone.getText('Sign-in is closed to new phones')).toBeVisible();
  await checkScreen(page, 'staff-closed');

  await phone.pressButton('Reopen sign-in');

  await expect(phone.getButton('Reopen sign-in')).toBeHidden();
  await signInStaff(server, shop).expect(200);
});

test('the brand code is changed', async ({phone, server, shop}) => {
  await phone.openTab('Staff');
  await phone.pressButton('Change the brand code');

  await phone.pressButton('Change the code');

  await expect(phone.getButton('Change the code')).toBeHidden();
  const {signIn} = await shop.owner.read('/staff');
  await expect(phone.getText(signIn.brandCode)).toBeVisible();
  await signInStaff(server, shop).expect(401);
});
