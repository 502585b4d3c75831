import {randomUUID} from 'node:crypto';
import {Refusal} from '@stampwell/domain';
import {generateCode} from '../../../server/src/secrets';
import {getLockState, recordFailure} from '../lockout';
import {WEBSITE_URL} from '../shopState';

/** Newest brand first. */
function listMemberships({shops}, email) {
  return shops
    .flatMap(shop => shop.members.map(user => ({shop, user})))
    .filter(({user}) => user.name === email)
    .reverse();
}

function describeSession(state, {shop, user}) {
  return {
    role: user.role,
    brand: shop.brand,
    user: {id: user.id, name: user.name},
    memberships: listMemberships(state, user.name).map(membership => ({
      brandId: membership.shop.brand.id,
      brandName: membership.shop.brand.name,
      role: membership.user.role,
    })),
    websiteUrl: WEBSITE_URL,
  };
}

export function startSession(state, session) {
  const token = randomUUID();
  state.sessions.set(token, session);
  return {...describeSession(state, session), token};
}

export const authHandlers = {
  requestEmailCode({state, body: {email}}) {
    if (listMemberships(state, email).length === 0) return;
    state.codesByEmail.set(email, generateCode(6, '0123456789'));
  },

  verifyEmailCode({state, body: {email, code}}) {
    if (state.codesByEmail.get(email) !== code) throw new Refusal('wrong_code');
    state.codesByEmail.delete(email);
    return startSession(state, listMemberships(state, email)[0]);
  },

  signInStaff({state, body}) {
    const shop = state.shops.find(({brand}) => brand.code === body.brandCode);
    if (!shop) throw new Refusal('wrong_pin');

    const firstLogin = shop.loginsByPhoneKey.get(body.phoneKey);
    const counter = firstLogin ?? shop.newPhoneCounter;
    const {lockedUntil} = getLockState(shop, counter);
    if (lockedUntil) throw new Refusal('locked', undefined, {lockedUntil});

    const user = shop.logins.find(({pin}) => pin === body.pin);
    if (!user) {
      recordFailure(shop, counter);
      throw new Refusal('wrong_pin');
    }
    if (!user.active) throw new Refusal('disabled');

    const phoneKey = firstLogin ? body.phoneKey : randomUUID();
    shop.loginsByPhoneKey.set(phoneKey, firstLogin ?? user);
    return {...startSession(state, {shop, user}), phoneKey};
  },

  getSession: ({state, shop, user}) => describeSession(state, {shop, user}),

  switchBrand({state, user, token, body}) {
    const membership = listMemberships(state, user.name).find(
      ({shop}) => shop.brand.id === body.brandId,
    );
    if (!membership) throw new Refusal('not_found');
    state.sessions.delete(token);
    return startSession(state, membership);
  },

  signOut({state, token}) {
    state.sessions.delete(token);
  },
};
