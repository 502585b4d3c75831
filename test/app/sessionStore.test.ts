import AsyncStorage from '@react-native-async-storage/async-storage';
import {createTestPhone, launchStores} from './support/createTestPhone';

test('a session survives a restart with no network', async () => {
  const {server, services} = await createTestPhone({role: 'staff'});
  server.setOffline(true);

  const stores = await launchStores(services);
  await stores.sessions.refreshSession();

  expect(stores.sessions.session.user.name).toBe('Sam');
});

test('the token and the phone key are kept out of AsyncStorage', async () => {
  const {services, stores} = await createTestPhone({role: 'staff'});

  const storedText = String(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );

  expect(storedText).toContain('Sam');
  expect(storedText).not.toContain(stores.sessions.token);
  expect(storedText).not.toContain(
    await services.secureStorage.getItem('phoneKey'),
  );
});

test('signing out ends the session on the server', async () => {
  const {services, stores} = await createTestPhone({role: 'staff'});
  const {token} = stores.sessions;

  await stores.sessions.signOut();

  services.api.setToken(token);
  await expect(services.api.auth.getSession()).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('signing out offline keeps only the brand code', async () => {
  const {server, services, shop, stores} = await createTestPhone({
    role: 'staff',
  });
  server.setOffline(true);

  await stores.sessions.signOut();

  expect((await launchStores(services)).sessions).toMatchObject({
    session: null,
    token: null,
    brandCode: shop.brand.code,
  });
});

test('the phone key outlives sign-out', async () => {
  const {server, stores, signInStaff} = await createTestPhone({role: 'staff'});
  await stores.sessions.signOut();

  await signInStaff();

  const phoneKeys = server
    .listRequests('auth.signInStaff')
    .map(({body}) => body.phoneKey);
  expect(phoneKeys).toEqual([null, expect.any(String)]);
});

test('a reinstall erases the token that the keychain kept', async () => {
  const {services} = await createTestPhone({role: 'staff'});
  await AsyncStorage.clear();

  await launchStores(services);

  expect(await services.secureStorage.getItem('sessionToken')).toBeNull();
});

test('a brand switch that cannot be stored ends the session', async () => {
  const {services, shop, stores} = await createTestPhone({role: 'owner'});
  jest
    .spyOn(services.secureStorage, 'setItem')
    .mockRejectedValue(new Error('Storage is full.'));

  await stores.sessions.switchBrand(shop.brand.id);

  expect(stores.sessions).toMatchObject({
    session: null,
    endMessage: expect.stringContaining('sign in again'),
  });
});

test('a 401 for the current token ends the session', async () => {
  const {services, shop, staff, stores} = await createTestPhone({
    role: 'staff',
  });
  shop.callAsOwner('staff.updateLogin', {
    params: {id: staff.user.id},
    body: {active: false},
  });

  await expect(services.api.counter.listRecentEntries()).rejects.toMatchObject({
    status: 401,
  });

  expect(stores.sessions).toMatchObject({
    session: null,
    endMessage: expect.stringContaining('session has ended'),
  });
});

test('a 401 from a sign-in call leaves the session', async () => {
  const {stores, signInStaff} = await createTestPhone({role: 'staff'});

  await expect(signInStaff('9999')).rejects.toMatchObject({status: 401});

  expect(stores.sessions.session).not.toBeNull();
});

test('a late 401 for an earlier token leaves the new session', async () => {
  const {server, services, stores, signInStaff} = await createTestPhone({
    role: 'staff',
  });
  await services.api.auth.signOut();
  const releaseResponse = server.delayNextResponse('counter.listRecentEntries');
  const earlierCall = services.api.counter.listRecentEntries();
  await signInStaff();

  releaseResponse();

  await expect(earlierCall).rejects.toMatchObject({code: 'unauthorized'});
  expect(stores.sessions.session).not.toBeNull();
});

test('a refresh that resolves after sign-out does not restore the session', async () => {
  const {server, stores} = await createTestPhone({role: 'staff'});
  const releaseResponse = server.delayNextResponse('auth.getSession');
  const refresh = stores.sessions.refreshSession();
  await stores.sessions.signOut();

  releaseResponse();
  await refresh;

  expect(stores.sessions.session).toBeNull();
});
