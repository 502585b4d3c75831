import {randomUUID} from 'node:crypto';
import {brandInputSchema} from '@stampwell/domain';
import {startSession} from '../../server/src/features/auth/sessions';
import {addManager} from '../../server/src/features/brands/managers';
import {
  createBrand,
  updateBrand,
} from '../../server/src/features/brands/service';
import {createEvent} from '../../server/src/features/events/events';
import {registerGuest} from '../../server/src/features/events/tickets';
import {createApiClient} from './apiClient';
import {DEFAULT_BRAND_SETUP} from './defaultBrandSetup';
import {waitUntil} from './waitUntil';

export const STAFF_PIN = '1234';

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Removes and returns the oldest message for `email` whose subject matches. */
export async function takeMail({inbox}, email, subjectPattern = /./) {
  const mail = await waitUntil(() =>
    inbox.messages.find(
      ({to, subject}) => to.includes(email) && subjectPattern.test(subject),
    ),
  );
  inbox.messages.splice(inbox.messages.indexOf(mail), 1);
  return mail;
}

export async function takeEmailCode(server, email) {
  const {subject} = await takeMail(server, email, /^\d{6} /);
  return subject.slice(0, 6);
}

/**
 * Creates a brand with no logins or customers, and signs its owner in.
 * By default it collects 1 point per euro in Madrid, with a threshold of 200.
 */
export async function createEmptyShop(
  server,
  {ownerEmail = generateEmail(), ...setup} = {},
) {
  const {context} = server;
  const ownerActor = await createBrand(
    context,
    ownerEmail,
    brandInputSchema.parse({...DEFAULT_BRAND_SETUP, ...setup}),
  );
  const {brand} = ownerActor;
  let customerCount = 0;

  async function signIn(actor) {
    const {token} = await startSession(context, actor);
    return {...createApiClient(server.url, token), actor};
  }

  const owner = await signIn(ownerActor);
  return {
    brand,
    owner,
    ownerEmail,
    /** Starts a new session, as needed after the clock has passed a session's lifetime. */
    signIn,
    async addStaff(name, pin) {
      const {id} = await owner.create('/staff', {name, pin});
      return signIn({id, name, role: 'staff', brand});
    },
    async addManager(email = generateEmail()) {
      return signIn(await addManager(context, ownerActor, email));
    },
    addCustomer(fields = {}) {
      customerCount += 1;
      return owner.create('/customers', {
        name: 'Ana Ruiz',
        mobile: `+34${600_100_000 + customerCount}`,
        ...fields,
      });
    },
    getCustomer: ({id}) => owner.read(`/customers/${id}`),
    addEvent(details = {}) {
      return createEvent(context, brand, {
        title: 'Winter tasting',
        startsAt: server.clock.now(),
        endsAt: null,
        place: null,
        capacity: null,
        ...details,
      });
    },
    addGuest: (event, guest = {}) =>
      registerGuest(context, brand, event.id, {guestName: 'Mei Tan', ...guest}),
    changeSetup: changes =>
      updateBrand(
        context,
        brand,
        brandInputSchema.parse({...brand, ...changes}),
      ),
  };
}

/** As `createEmptyShop`, with a signed-in counter login, Sam, whose PIN is STAFF_PIN. */
export async function createShop(server, setup = {}) {
  const shop = await createEmptyShop(server, setup);
  const staff = await shop.addStaff('Sam', STAFF_PIN);
  return {
    ...shop,
    staff,
    recordBill: (customer, amount) =>
      staff.create('/bills', {customerId: customer.id, amount}),
    addStamps: (customer, count) =>
      staff.create('/stamps', {customerId: customer.id, count}),
  };
}
