import {randomInt, randomUUID} from 'node:crypto';
import {
  appendCheckDigit,
  normalizeCode,
  normalizeMobile,
  parseMobile,
  Refusal,
} from '@stampwell/domain';
import {deburr, remove} from 'es-toolkit';
import {listVisitEntries, sumAmounts, toCounterCustomer} from '../ledger';
import {formatNow, getById, getDay, getPage, WEBSITE_URL} from '../shopState';

export function toCustomer(shop, customer) {
  const entries = listVisitEntries(shop).filter(
    entry => entry.customerId === customer.id,
  );
  return {
    ...toCounterCustomer(shop, customer),
    visits: new Set(entries.map(entry => getDay(entry.occurredAt))).size,
    totalSpend: sumAmounts(shop, entries),
    lastVisitAt: entries.at(-1)?.occurredAt ?? null,
  };
}

function getHistoryPage({transactions}, customer, cursor?) {
  const entries = transactions.filter(
    entry => entry.customerId === customer.id,
  );
  return getPage(entries.reverse(), cursor);
}

function toCustomerDetail(shop, customer) {
  const {items, nextCursor} = getHistoryPage(shop, customer);
  return {
    ...toCustomer(shop, customer),
    cardUrl: `${WEBSITE_URL}/card/${customer.id}`,
    wallets: [],
    history: items,
    historyCursor: nextCursor,
    cardHandoffs: [],
  };
}

export function hasNumberOrMobile({brand}, customer, text) {
  return (
    customer.cardNumber === normalizeCode(text) ||
    customer.mobile === normalizeMobile(text, brand.country)
  );
}

function matchesSearch(shop, customer, text) {
  return (
    hasNumberOrMobile(shop, customer, text) ||
    (/^\d{4,}$/.test(text) && customer.mobile.endsWith(text)) ||
    deburr(customer.name).toLowerCase().includes(deburr(text).toLowerCase())
  );
}

function parseUnusedMobile({brand, customers}, text, customerId?) {
  const mobile = parseMobile(text, brand.country);
  const duplicate = customers.find(
    other => other.mobile === mobile && other.id !== customerId,
  );
  if (duplicate)
    throw new Refusal('duplicate', undefined, {customerId: duplicate.id});
  return mobile;
}

export const customerHandlers = {
  listCustomers({shop, query: {q = '', cursor}}) {
    const matches = shop.customers
      .filter(customer => matchesSearch(shop, customer, q))
      .map(customer => toCustomer(shop, customer));
    return {
      ...getPage(matches.reverse(), cursor),
      total: shop.customers.length,
    };
  },

  createCustomer({shop, body}) {
    const customer = {
      email: null,
      birthday: null,
      ...body,
      id: randomUUID(),
      brandId: shop.brand.id,
      mobile: parseUnusedMobile(shop, body.mobile),
      cardNumber: appendCheckDigit(String(randomInt(1e8, 1e9))),
      balance: 0,
      acceptsUpdates: true,
      createdAt: formatNow(shop),
    };
    shop.customers.push(customer);
    return toCustomerDetail(shop, customer);
  },

  getCustomer: ({shop, params}) =>
    toCustomerDetail(shop, getById(shop.customers, params.id)),

  updateCustomer({shop, params, body}) {
    const customer = getById(shop.customers, params.id);
    const mobile = parseUnusedMobile(
      shop,
      body.mobile ?? customer.mobile,
      customer.id,
    );
    return toCustomerDetail(shop, Object.assign(customer, body, {mobile}));
  },

  deleteCustomer({shop, params}) {
    const {id} = getById(shop.customers, params.id);
    remove(shop.customers, customer => customer.id === id);
    for (const entry of shop.transactions) {
      if (entry.customerId === id && entry.status === 'pending')
        entry.status = 'declined';
    }
  },

  listHistory: ({shop, params, query}) =>
    getHistoryPage(shop, getById(shop.customers, params.id), query.cursor),
};
