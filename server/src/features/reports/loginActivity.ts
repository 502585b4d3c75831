import {
  type Brand,
  formatAmount,
  type LoginActivity,
  type ReportFlag,
} from '@stampwell/domain';
import {chunk, groupBy, sumBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Database} from '../../db/database';
import type {DayTotals} from './dayTotals';

const MAX_LISTED_FLAGS = 50;

/** The staff logins and members who were active on `days`, by name. */
export async function listLoginActivity(
  db: Database,
  brandId: string,
  days: DayTotals[],
): Promise<LoginActivity[]> {
  const activityById = groupBy(
    days.flatMap(totals => totals.logins),
    activity => activity.id,
  );
  const logins = await db.query<{id: string; name: string}>(sql`
    SELECT * FROM (
      SELECT id, name FROM staff_logins WHERE brand_id = ${brandId}
      UNION ALL SELECT id, email FROM members WHERE brand_id = ${brandId}
    ) logins ORDER BY lower(name), id`);

  return logins.flatMap(login => {
    const activities = activityById[login.id];
    if (!activities) return [];
    return {
      ...login,
      bills: sumBy(activities, ({bills}) => bills),
      stamps: sumBy(activities, ({stamps}) => stamps),
      handOvers: sumBy(activities, ({handOvers}) => handOvers),
      undos: sumBy(activities, ({undos}) => undos),
    };
  });
}

async function findCustomerNames(
  db: Database,
  customerIds: string[],
): Promise<Map<string, string>> {
  const customers = await db.query<{id: string; name: string}>(
    sql`SELECT id, name FROM customers WHERE id = ANY(${customerIds}) AND deleted_at IS NULL`,
  );
  return new Map(customers.map(({id, name}) => [id, name]));
}

/** The latest flags of `days`, without those of deleted customers. */
export async function listFlags(
  db: Database,
  brand: Brand,
  days: DayTotals[],
  logins: LoginActivity[],
): Promise<ReportFlag[]> {
  const candidates = days
    .toReversed()
    .flatMap(({day, flags}) => flags.map(flag => ({...flag, day})));

  const listedFlags: ReportFlag[] = [];
  for (const batch of chunk(candidates, MAX_LISTED_FLAGS)) {
    const names = await findCustomerNames(
      db,
      batch.map(flag => flag.customerId),
    );
    for (const {actorIds, amount, ...flag} of batch) {
      const customerName = names.get(flag.customerId);
      if (customerName === undefined) continue;

      listedFlags.push({
        ...flag,
        customerName,
        amount: formatAmount(amount, brand.currencyDecimals),
        actorNames: logins
          .filter(({id}) => actorIds.includes(id))
          .map(({name}) => name),
      });
      if (listedFlags.length === MAX_LISTED_FLAGS) return listedFlags;
    }
  }
  return listedFlags;
}
