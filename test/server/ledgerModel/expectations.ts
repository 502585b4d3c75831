import {groupBy, orderBy, range, sumBy, uniq} from 'es-toolkit';
import {addDays, getHour} from './calendar';

export function formatHundredths(hundredths) {
  return (hundredths / 100).toFixed(2);
}

function sumAmounts(sales) {
  return sumBy(sales, sale => sale.amount);
}

function filterByDay(items, {from, to}) {
  return items.filter(({day}) => day >= from && day <= to);
}

function listCountedSales(model) {
  return model.sales.filter(sale => sale.state === 'counted');
}

function countVisits(sales) {
  return uniq(sales.map(sale => sale.day)).length;
}

function countCustomers(sales) {
  return uniq(sales.map(sale => sale.customer)).length;
}

function getLatestTime(sales) {
  return sales.length === 0 ? null : Math.max(...sales.map(sale => sale.time));
}

export function buildExpectedCustomer(model, customer) {
  const sales = listCountedSales(model).filter(
    sale => sale.customer === customer,
  );
  return {
    balance: customer.balance,
    visits: countVisits(sales),
    totalSpend: formatHundredths(sumAmounts(sales)),
    lastVisitTime: getLatestTime(sales),
    gifts: model.gifts
      .filter(gift => gift.customer === customer && model.isGiftAvailable(gift))
      .map(({title, expiresOn}) => ({title, expiresOn})),
  };
}

export function buildExpectedFigures(model, {from, to}) {
  const sales = filterByDay(listCountedSales(model), {from, to});
  return {
    newCustomers: model.activeCustomers.filter(
      ({joinedOn}) => joinedOn >= from && joinedOn <= to,
    ).length,
    purchases: sales.filter(sale => sale.amount > 0).length,
    moneySpent: formatHundredths(sumAmounts(sales)),
    returningCustomers: countCustomers(
      sales.filter(sale => sale.customer.joinedOn < sale.day),
    ),
  };
}

function listDays(model, {from, to}) {
  const days = [];
  for (let day = from; day <= to; day = addDays(day, 1)) {
    days.push({day, ...buildExpectedFigures(model, {from: day, to: day})});
  }
  return days;
}

/** Works back from the current balances, where the server adds up from the first entry. */
function buildStatement(model, {from, to}) {
  const currentBalance = sumBy(model.activeCustomers, ({balance}) => balance);
  const sumChanges = predicate =>
    sumBy(model.balanceChanges.filter(predicate), ({delta}) => delta);
  const sumLine = name =>
    sumChanges(({line, day}) => line === name && day >= from && day <= to);
  return {
    openingBalance: currentBalance - sumChanges(({day}) => day >= from),
    earned: sumLine('earned'),
    used: Math.abs(sumLine('used')),
    corrected: sumLine('corrected'),
    closingBalance: currentBalance - sumChanges(({day}) => day > to),
    giftsOwed: model.gifts.filter(gift => model.isGiftAvailable(gift)).length,
  };
}

function listTopCustomers(sales) {
  const customers = Object.entries(
    groupBy(sales, sale => sale.customer.id),
  ).map(([id, group]) => ({
    id,
    visits: countVisits(group),
    spend: sumAmounts(group),
  }));
  return orderBy(
    customers,
    ['spend', 'visits', 'id'],
    ['desc', 'desc', 'asc'],
  ).map(({id, visits, spend}) => ({
    id,
    visits,
    moneySpent: formatHundredths(spend),
  }));
}

function listLogins(model, dayRange) {
  const sales = filterByDay(model.sales, dayRange).filter(({state}) =>
    ['counted', 'reversed'].includes(state),
  );
  const handOvers = filterByDay(model.handOvers, dayRange);
  const undos = filterByDay(model.undos, dayRange);
  const actors = uniq(
    [...sales, ...handOvers, ...undos].map(({actor}) => actor),
  );
  return orderBy(actors, [({name}) => name.toLowerCase()], ['asc']).map(
    actor => {
      const isOwn = item => item.actor === actor;
      return {
        name: actor.name,
        bills: sales.filter(sale => isOwn(sale) && sale.originalAmount > 0)
          .length,
        stamps: sumBy(sales.filter(isOwn), sale => sale.stampCount),
        handOvers: handOvers.filter(isOwn).length,
        undos: undos.filter(isOwn).length,
      };
    },
  );
}

function listFlags(sales, threshold) {
  const flags = [];
  for (const group of Object.values(
    groupBy(sales, sale => sale.day + sale.customer.id),
  )) {
    const smallBills = group.filter(
      sale => sale.amount > 0 && sale.originalAmount < threshold,
    );
    if (group.length >= 5) flags.push({kind: 'served_often', group});
    if (sumAmounts(smallBills) >= threshold)
      flags.push({kind: 'split_bills', group: smallBills});
  }
  const criteria = [
    ({group}) => getLatestTime(group),
    ({group}) => group[0].customer.id,
  ];
  return orderBy(flags, criteria, ['desc', 'asc']).map(({kind, group}) => ({
    kind,
    day: group[0].day,
    customerName: group[0].customer.name,
    count: group.length,
    amount: formatHundredths(sumAmounts(group)),
  }));
}

function listUpdates(model, dayRange) {
  return filterByDay(model.updates, dayRange)
    .toReversed()
    .slice(0, 20)
    .map(update => {
      const lastDay = addDays(update.day, 7);
      const sales = filterByDay(listCountedSales(model), {
        from: update.day,
        to: lastDay,
      }).filter(sale => update.recipients.has(sale.customer));
      // A visit starts with the customer's first sale of the day.
      const salesOfLaterVisits = sales.filter(
        ({customer, day}) =>
          !sales.some(
            sale =>
              sale.customer === customer &&
              sale.day === day &&
              sale.time < update.time,
          ),
      );
      return {
        id: update.id,
        visitorCount: countCustomers(salesOfLaterVisits),
        isComplete: lastDay < model.today,
      };
    });
}

export function buildExpectedReport(model, dayRange) {
  const sales = filterByDay(listCountedSales(model), dayRange);
  const listedSales = sales.filter(sale => !sale.customer.isDeleted);
  const hours = sales.map(sale => getHour(sale.time));
  return {
    ...buildExpectedFigures(model, dayRange),
    days: listDays(model, dayRange),
    busyHours: range(24).map(
      index => hours.filter(hour => hour === index).length,
    ),
    topCustomers: listTopCustomers(listedSales),
    statement: buildStatement(model, dayRange),
    logins: listLogins(model, dayRange),
    flags: listFlags(listedSales, model.settings.threshold).slice(0, 50),
    updates: listUpdates(model, dayRange),
  };
}
