import {randomUUID} from 'node:crypto';
import {AdjustableClock} from '../../dev/adjustableClock';
import {createFakeNetwork} from './fakeNetwork';
import {startSession} from './handlers/auth';
import {addEvent, addGuest} from './handlers/events';
import {serveRequest} from './router';
import {createShopState} from './shopState';

/** Adds a brand, and returns synchronous shortcuts that fill it without the network. */
function addShop(
  state,
  {ownerEmail = `${randomUUID()}@example.com`, ...setup} = {},
) {
  const shop = createShopState(state.clock, setup);
  state.shops.push(shop);
  let customerCount = 0;

  function addMember(email, role) {
    const user = {id: randomUUID(), name: email, role};
    shop.members.push(user);
    return startSession(state, {shop, user});
  }
  const owner = addMember(ownerEmail, 'owner');

  /** Makes any call in a new session of the owner, and returns its result. */
  function callAsOwner(callId, input = {}) {
    const {token} = startSession(state, {shop, user: shop.members[0]});
    const {status, data} = serveRequest(state, {callId, token, ...input});
    if (status >= 300)
      throw new Error(`${callId} was refused: ${data.message}`);
    return data;
  }

  return {
    brand: shop.brand,
    ownerEmail,
    /** The owner, each manager and each staff login come as a sign-in result with its `token`. */
    owner,
    addManager: (email = 'manager@example.com') => addMember(email, 'manager'),
    addStaff(name, pin) {
      callAsOwner('staff.createLogin', {body: {name, pin}});
      return startSession(state, {shop, user: shop.logins.at(-1)});
    },
    callAsOwner,
    addCustomer(fields = {}) {
      customerCount += 1;
      const mobile = `+34${600_100_000 + customerCount}`;
      return callAsOwner('customers.createCustomer', {
        body: {name: 'Ana Ruiz', mobile, ...fields},
      });
    },
    getCustomer: ({id}) => callAsOwner('customers.getCustomer', {params: {id}}),
    recordBill: ({id}, amount) =>
      callAsOwner('counter.recordBill', {body: {customerId: id, amount}}),
    addStamps: ({id}, count) =>
      callAsOwner('counter.addStamps', {body: {customerId: id, count}}),
    addEvent: details => addEvent(shop, details),
    addGuest: (event, guest) => addGuest(shop, event, guest),
  };
}

/**
 * An in-memory server for the app's component tests. Pass its `adapter` to `createApi`.
 * test/contract holds it to the real server's behaviour.
 */
export function createFakeServer() {
  const state = {
    clock: new AdjustableClock(),
    shops: [],
    sessions: new Map(),
    codesByEmail: new Map(),
  };
  return {
    ...createFakeNetwork(state),
    clock: state.clock,
    addShop: setup => addShop(state, setup),
    getEmailCode: email => state.codesByEmail.get(email),
  };
}
