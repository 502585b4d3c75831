import {
  type Brand,
  countRangeDays,
  type DayRange,
  formatAmount,
  type Report,
  shiftDay,
} from '@stampwell/domain';
import {keyBy, sum, sumBy} from 'es-toolkit';
import {getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import {
  countNewCustomersByDay,
  countReturningCustomers,
  listTopCustomers,
} from './customerFigures';
import {type DayTotals, HOURS} from './dayTotals';
import {listFlags, listLoginActivity} from './loginActivity';
import {getRangeTotals} from './rangeTotals';
import {runReportTransaction} from './reportTransaction';
import {buildStatement} from './statement';
import {
  buildUpdateResults,
  findSentUpdates,
  getWindowEnd,
} from './updateResults';

function sumSales({currencyDecimals}: Brand, days: DayTotals[]) {
  const purchases = sumBy(days, totals => totals.purchases);
  const spend = sumBy(days, totals => totals.spend);
  const averageBill = purchases === 0 ? 0 : Math.round(spend / purchases);
  return {
    purchases,
    moneySpent: formatAmount(spend, currencyDecimals),
    averageBill: formatAmount(averageBill, currencyDecimals),
  };
}

/** Includes the days without entries, which have no totals. */
function listDayFigures(
  {currencyDecimals}: Brand,
  range: DayRange,
  days: DayTotals[],
  newCustomersByDay: Map<string, number>,
): Report['days'] {
  const totalsByDay = keyBy(days, totals => totals.day);
  return Array.from({length: countRangeDays(range)}, (_, index) => {
    const day = shiftDay(range.from, index);
    const totals = totalsByDay[day];
    return {
      day,
      newCustomers: newCustomersByDay.get(day) ?? 0,
      purchases: totals?.purchases ?? 0,
      moneySpent: formatAmount(totals?.spend ?? 0, currencyDecimals),
      returningCustomers: totals?.returningCustomers ?? 0,
    };
  });
}

export async function getReport(
  context: Context,
  brand: Brand,
  range: DayRange,
): Promise<Report> {
  const {db, clock} = context;
  const today = getLocalDay(clock.now(), brand.timeZone);
  const updates = await findSentUpdates(db, brand.id, range);
  // The latest update's window can end after the range.
  const lastDay =
    updates.map(getWindowEnd).find(day => day > range.to) ?? range.to;

  const [topCustomers, returningCustomers, rangeTotals, newCustomersByDay] =
    await Promise.all([
      runReportTransaction(db, tx => listTopCustomers(tx, brand, range)),
      runReportTransaction(db, tx =>
        countReturningCustomers(tx, brand.id, range),
      ),
      getRangeTotals(context, brand, {from: range.from, to: lastDay}),
      runReportTransaction(db, tx =>
        countNewCustomersByDay(tx, brand.id, range),
      ),
    ]);
  const days = rangeTotals.days.filter(({day}) => day <= range.to);
  const logins = await listLoginActivity(db, brand.id, days);

  return {
    ...range,
    ...sumSales(brand, days),
    newCustomers: sum([...newCustomersByDay.values()]),
    returningCustomers,
    days: listDayFigures(brand, range, days, newCustomersByDay),
    busyHours: HOURS.map(hour =>
      sumBy(days, totals => totals.busyHours[hour] ?? 0),
    ),
    topCustomers,
    statement: await buildStatement(context, brand, range, {
      ...rangeTotals,
      days,
    }),
    logins,
    flags: await listFlags(db, brand, days, logins),
    updates: buildUpdateResults(brand, updates, rangeTotals.days, today),
  };
}
