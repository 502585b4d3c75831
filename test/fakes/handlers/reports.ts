import {shiftDay} from '@stampwell/domain';
import {range} from 'es-toolkit';
import {listVisitEntries, sumAmounts} from '../ledger';
import {formatNow, getDay} from '../shopState';

/** The figures of `day` up to `endTime`, which is HH:MM:SS in the brand's zone. */
function calculateFigures(shop, day, endTime = '24:00:00') {
  const isInRange = instant =>
    getDay(instant) === day && instant.slice(11, 19) <= endTime;
  const entries = listVisitEntries(shop).filter(entry =>
    isInRange(entry.occurredAt),
  );
  const visitorIds = new Set(entries.map(entry => entry.customerId));
  return {
    day,
    newCustomers: shop.customers.filter(({createdAt}) => isInRange(createdAt))
      .length,
    visits: visitorIds.size,
    purchases: entries.filter(entry => entry.type === 'bill').length,
    moneySpent: sumAmounts(shop, entries),
    returningCustomers: shop.customers.filter(
      ({id, createdAt}) => visitorIds.has(id) && createdAt < day,
    ).length,
  };
}

export const reportHandlers = {
  getTodaySummary({shop}) {
    const now = formatNow(shop);
    const today = getDay(now);
    return {
      ...calculateFigures(shop, today),
      lastWeek: calculateFigures(shop, shiftDay(today, -7), now.slice(11, 19)),
      lastSevenDays: range(-6, 1).map(offset =>
        calculateFigures(shop, shiftDay(today, offset)),
      ),
      totalCustomers: shop.customers.length,
      hasStaffLogins: shop.logins.length > 0,
    };
  },
};
