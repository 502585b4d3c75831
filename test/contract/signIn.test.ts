import {describeContract, expectRefusal} from './backends';

describeContract(({connect, openShop, getEmailCode, advanceClock}) => {
  let shop;
  beforeEach(async () => {
    shop = await openShop();
  });

  function signInStaff(pin, phoneKey?) {
    return connect().auth.signInStaff({
      body: {brandCode: shop.brand.code, pin, phoneKey},
    });
  }

  async function enterFiveWrongPins(phoneKey?) {
    for (let attempt = 0; attempt < 5; attempt++) {
      await expectRefusal(signInStaff('0000', phoneKey), 401, 'wrong_pin');
    }
  }

  async function requestCredentials(email) {
    await connect().auth.requestEmailCode({body: {email}});
    return {email, code: await getEmailCode(email)};
  }

  async function getLogin() {
    return (await shop.owner.staff.listLogins({query: {}})).items[0];
  }

  async function updateLogin(body) {
    const {id} = await getLogin();
    return shop.owner.staff.updateLogin({params: {id}, body});
  }

  test('an emailed code signs the owner in', async () => {
    const body = await requestCredentials(shop.ownerEmail);

    expect(await connect().auth.verifyEmailCode({body})).toMatchObject({
      role: 'owner',
      brand: {
        name: 'Marigold Coffee',
        bigBillThreshold: '200.00',
        currencySymbol: '€',
      },
      user: {name: shop.ownerEmail},
    });
  });

  test('an emailed code works once', async () => {
    const body = await requestCredentials(shop.ownerEmail);
    await connect().auth.verifyEmailCode({body});

    await expectRefusal(
      connect().auth.verifyEmailCode({body}),
      401,
      'wrong_code',
    );
  });

  test('an owner of two brands switches between them', async () => {
    const {brand} = await openShop({
      name: 'Juniper Bakery',
      ownerEmail: shop.ownerEmail,
    });

    const session = await shop.owner.auth.switchBrand({
      body: {brandId: brand.id},
    });

    expect(session.brand.name).toBe('Juniper Bakery');
    expect(session.memberships).toHaveLength(2);
  });

  test('a PIN starts a staff session', async () => {
    const api = connect(await signInStaff('1234'));

    expect(await api.auth.getSession()).toMatchObject({
      role: 'staff',
      user: {name: 'Sam'},
      memberships: [],
    });
  });

  test('signing out ends the session', async () => {
    await shop.staff.auth.signOut();

    await expectRefusal(shop.staff.auth.getSession(), 401, 'unauthorized');
  });

  test('staff cannot make a manager’s call', async () => {
    await expectRefusal(shop.staff.reports.getTodaySummary(), 403, 'forbidden');
  });

  test('a manager cannot manage logins', async () => {
    const manager = connect(await shop.addManager());

    await expectRefusal(
      manager.staff.listLogins({query: {}}),
      403,
      'forbidden',
    );
  });

  test('five wrong PINs lock out the right one', async () => {
    await enterFiveWrongPins();

    await expectRefusal(signInStaff('1234'), 423, 'locked', {
      lockedUntil: '2027-03-10T12:15:00.000+01:00',
    });
  });

  test('the lock ends after 15 minutes', async () => {
    await enterFiveWrongPins();
    advanceClock({minutes: 15});

    expect((await signInStaff('1234')).role).toBe('staff');
  });

  test('a new phone cannot lock a known one out', async () => {
    const {phoneKey} = await signInStaff('1234');
    await enterFiveWrongPins();

    expect((await signInStaff('1234', phoneKey)).phoneKey).toBe(phoneKey);
  });

  test('a known phone’s wrong PINs lock its login until the owner unlocks it', async () => {
    await enterFiveWrongPins((await signInStaff('1234')).phoneKey);
    const lockedLogin = await getLogin();

    const login = await shop.owner.staff.unlockLogin({
      params: {id: lockedLogin.id},
    });

    expect(lockedLogin).toMatchObject({
      failedAttempts: 5,
      lockedUntil: expect.any(String),
    });
    expect(login).toMatchObject({failedAttempts: 0, lockedUntil: null});
  });

  test('the owner reopens sign-in for new phones', async () => {
    await enterFiveWrongPins();
    await shop.owner.staff.reopenSignIn();

    expect((await signInStaff('1234')).role).toBe('staff');
  });

  test('a replaced brand code looks like a wrong PIN', async () => {
    const body = {brandCode: shop.brand.code, pin: '1234'};
    await shop.owner.staff.changeBrandCode();

    await expectRefusal(connect().auth.signInStaff({body}), 401, 'wrong_pin');
  });

  test.each([{active: false}, {pin: '5678'}])(
    'the change %j ends the login’s session',
    async change => {
      await updateLogin(change);

      await expectRefusal(shop.staff.auth.getSession(), 401, 'unauthorized');
    },
  );

  test('a switched-off login cannot sign in', async () => {
    await updateLogin({active: false});

    await expectRefusal(signInStaff('1234'), 403, 'disabled');
  });

  test('two logins cannot share a PIN', async () => {
    const call = shop.owner.staff.createLogin({
      body: {name: 'Jo', pin: '1234'},
    });

    await expectRefusal(call, 409, 'pin_taken');
  });
});
