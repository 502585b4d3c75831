import {randomUUID} from 'node:crypto';
import {BRAND_CODE_LENGTH, Refusal} from '@stampwell/domain';
import {generateCode} from '../../../server/src/secrets';
import {createCounter, getLockState} from '../lockout';
import {formatNow, getById, getPage} from '../shopState';

function toStaffLogin(shop, login) {
  return {...login, ...getLockState(shop, login)};
}

function describeSignIn(shop) {
  const {lockedUntil} = getLockState(shop, shop.newPhoneCounter);
  return {brandCode: shop.brand.code, lockedUntil, isClosed: false};
}

function assertPinIsFree({logins}, pin, loginId?) {
  if (logins.some(login => login.pin === pin && login.id !== loginId)) {
    throw new Refusal('pin_taken');
  }
}

function reopenSignIn({shop}) {
  shop.newPhoneCounter = createCounter();
  return describeSignIn(shop);
}

export const staffHandlers = {
  listLogins: ({shop, query}) => ({
    ...getPage(
      shop.logins.map(login => toStaffLogin(shop, login)),
      query.cursor,
    ),
    signIn: describeSignIn(shop),
  }),

  createLogin({shop, body}) {
    assertPinIsFree(shop, body.pin);
    const login = {
      ...body,
      ...createCounter(),
      id: randomUUID(),
      brandId: shop.brand.id,
      role: 'staff',
      createdAt: formatNow(shop),
    };
    shop.logins.push(login);
    return toStaffLogin(shop, login);
  },

  updateLogin({state, shop, params, body}) {
    const login = getById(shop.logins, params.id);
    assertPinIsFree(shop, body.pin, login.id);
    Object.assign(login, body);
    if (body.pin || !login.active) {
      for (const [token, {user}] of state.sessions) {
        if (user === login) state.sessions.delete(token);
      }
    }
    return toStaffLogin(shop, login);
  },

  unlockLogin({shop, params}) {
    const login = getById(shop.logins, params.id);
    return toStaffLogin(shop, Object.assign(login, createCounter()));
  },

  reopenSignIn,

  changeBrandCode({shop}) {
    shop.brand.code = generateCode(BRAND_CODE_LENGTH);
    return reopenSignIn({shop});
  },
};
