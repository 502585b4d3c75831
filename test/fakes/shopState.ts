import {randomUUID} from 'node:crypto';
import {
  BRAND_CODE_LENGTH,
  brandInputSchema,
  formatAmount,
  PAGE_SIZE,
  parseAmount,
  Refusal,
} from '@stampwell/domain';
import {formatInstant} from '../../server/src/brandTime';
import {
  getCurrencyDecimals,
  getCurrencySymbol,
} from '../../server/src/features/brands/currencies';
import {generateCode} from '../../server/src/secrets';
import {DEFAULT_BRAND_SETUP} from '../support/defaultBrandSetup';
import {createCounter} from './lockout';

export const WEBSITE_URL = 'http://stampwell.test';

function buildBrand(setup) {
  const input = brandInputSchema.parse({...DEFAULT_BRAND_SETUP, ...setup});
  const decimals = getCurrencyDecimals(input.currency);
  const rewards = input.programType === 'points' ? input.rewards : [];
  return {
    ...input,
    id: randomUUID(),
    code: generateCode(BRAND_CODE_LENGTH),
    rewards: rewards.map(reward => ({...reward, id: randomUUID()})),
    bigBillThreshold: formatAmount(
      parseAmount(input.bigBillThreshold, decimals),
      decimals,
    ),
    currencyDecimals: decimals,
    currencySymbol: getCurrencySymbol(input.currency),
    logoUrl: null,
    joinUrl: `${WEBSITE_URL}/join/${randomUUID()}`,
  };
}

/** One brand's records, oldest first, in the shapes that the API returns. */
export function createShopState(clock, setup) {
  return {
    clock,
    brand: buildBrand(setup),
    members: [],
    logins: [],
    loginsByPhoneKey: new Map(),
    newPhoneCounter: createCounter(),
    customers: [],
    transactions: [],
    gifts: [],
    updates: [],
    events: [],
    tickets: [],
    actionsByKey: new Map(),
  };
}

/** The current time as the API sends it. Its first ten characters are the brand's day. */
export function formatNow({clock, brand}) {
  return formatInstant(clock.now(), brand.timeZone);
}

export function getDay(instant) {
  return instant.slice(0, 10);
}

export function getById(records, id) {
  const record = records.find(candidate => candidate.id === id);
  if (!record) throw new Refusal('not_found');
  return record;
}

export function getPage(records, cursor = '0') {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    items: records.slice(Number(cursor), endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}
