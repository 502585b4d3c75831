import {createStores} from '../../../src/store/createStores';
import {createFakeServer} from '../../fakes/createFakeServer';
import {createTestServices} from './createTestServices';

export const STAFF_PIN = '1234';

/** Creates stores as a launch of the app does. Each property reads its store's current state. */
export async function launchStores(services) {
  const {sessionStore, queryStore, actionStore} = createStores(services);
  await sessionStore.getState().restoreSession();
  return {
    get sessions() {
      return sessionStore.getState();
    },
    get queries() {
      return queryStore.getState();
    },
    get actions() {
      return actionStore.getState();
    },
  };
}

/** A fake server with one brand and the login Sam, and a phone that is signed in as `role`, if given. */
export async function createTestPhone({role, brandSetup} = {}) {
  const server = createFakeServer();
  const shop = server.addShop(brandSetup);
  const staff = shop.addStaff('Sam', STAFF_PIN);
  const services = createTestServices(config => server.adapter(config));
  const stores = await launchStores(services);

  function signInStaff(pin = STAFF_PIN) {
    return stores.sessions.signInStaff({brandCode: shop.brand.code, pin});
  }

  async function signInOwner() {
    const email = shop.ownerEmail;
    await services.api.auth.requestEmailCode({body: {email}});
    await stores.sessions.signInMember({
      email,
      code: server.getEmailCode(email),
    });
  }

  if (role === 'staff') await signInStaff();
  if (role === 'owner') await signInOwner();
  return {server, shop, staff, services, stores, signInStaff};
}
