import {type Brand, type Segment, shiftDay} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import {getLocalDay, parseLocalTime} from '../../brandTime';
import type {Database} from '../../db/database';

/** The condition that an account has visited today or in the `lapsedDays` whole days before. */
function matchRecentVisitors({lapsedDays, timeZone}: Brand, now: Date): Sql {
  const firstRecentDay = shiftDay(getLocalDay(now, timeZone), -lapsedDays);
  return sql`last_visit_at >= ${parseLocalTime(firstRecentDay, '00:00', timeZone)}`;
}

/** Selects the `customer_id` of each recipient. Deleted customers never accept updates. */
export function selectRecipients(
  brand: Brand,
  segment: Segment,
  now: Date,
): Sql {
  const isSubscribed = sql`brand_id = ${brand.id} AND accepts_updates`;
  const everyone = sql`SELECT customer_id FROM accounts WHERE ${isSubscribed}`;
  const month = Number(getLocalDay(now, brand.timeZone).slice(5, 7));

  switch (segment) {
    case 'all':
      return everyone;
    case 'lapsed':
      return sql`${everyone} AND (${matchRecentVisitors(brand, now)}) IS NOT TRUE`;
    case 'birthday_month':
      return sql`SELECT id AS customer_id FROM customers WHERE ${isSubscribed} AND birthday_month = ${month}`;
  }
}

/** Counts the rows of `selectRecipients`, without scanning the two segments that can hold everyone. */
export async function countRecipients(
  db: Database,
  brand: Brand,
  segment: Segment,
  now: Date,
): Promise<number> {
  const subscriberCount = sql`coalesce((SELECT accepting_updates FROM customer_counts WHERE brand_id = ${brand.id}), 0)`;
  const recentVisitors = sql`${selectRecipients(brand, 'all', now)} AND ${matchRecentVisitors(brand, now)}`;
  const counts: Record<Segment, Sql> = {
    all: subscriberCount,
    lapsed: sql`${subscriberCount} - (SELECT count(*) FROM (${recentVisitors}) recent)`,
    birthday_month: sql`(SELECT count(*) FROM (${selectRecipients(brand, segment, now)}) recipients)`,
  };
  const {count} = await db.queryOne<{count: number}>(
    sql`SELECT ${counts[segment]} AS count`,
  );
  return count;
}
