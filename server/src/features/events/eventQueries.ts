import {
  type Brand,
  type BrandEvent,
  type EventQuery,
  shiftDay,
} from '@stampwell/domain';
import sql, {empty, type Sql} from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import {formatInstant, getLocalDay, parseLocalTime} from '../../brandTime';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {PAGE_FETCH_LIMIT, type TimeCursor} from '../../db/pagination';
import {generateToken} from '../../secrets';
import {buildTokenUrl} from '../../urls';

/** An event is over at this time on the morning after its last day. */
const CLOSING_TIME = '06:00';
const REGISTRATION_TOKEN_BYTES = 12;

export interface EventDetails {
  title: string;
  startsAt: Date;
  endsAt: Date | null;
  place: string | null;
  capacity: number | null;
}

type EventRow = EventDetails &
  Omit<BrandEvent, keyof EventDetails | 'registrationUrl'> & {
    registrationToken: string;
  };

function matchUnfinishedEvents({timeZone}: Brand, now: Date): Sql {
  const today = getLocalDay(now, timeZone);
  const isBeforeClosing = now < parseLocalTime(today, CLOSING_TIME, timeZone);
  const earliestLastDay = isBeforeClosing ? shiftDay(today, -1) : today;
  return sql`coalesce(ends_at, starts_at) >= ${parseLocalTime(earliestLastDay, '00:00', timeZone)}`;
}

/** The instant at which the event becomes "over". */
export function calculateClosingTime(
  {startsAt, endsAt}: BrandEvent,
  {timeZone}: Brand,
): string {
  const lastDay = getLocalDay(new Date(endsAt ?? startsAt), timeZone);
  return formatInstant(
    parseLocalTime(shiftDay(lastDay, 1), CLOSING_TIME, timeZone),
    timeZone,
  );
}

function selectState(brand: Brand, now: Date): Sql {
  const tomorrow = shiftDay(getLocalDay(now, brand.timeZone), 1);
  return sql`CASE
    WHEN cancelled_at IS NOT NULL THEN 'cancelled'
    WHEN starts_at >= ${parseLocalTime(tomorrow, '00:00', brand.timeZone)} THEN 'upcoming'
    WHEN ${matchUnfinishedEvents(brand, now)} THEN 'today'
    ELSE 'over' END`;
}

async function findEvents(
  {db, clock, settings}: Context,
  brand: Brand,
  clauses: Sql,
): Promise<BrandEvent[]> {
  const rows = await db.query<EventRow>(sql`
    SELECT id, brand_id AS "brandId", title, starts_at AS "startsAt", ends_at AS "endsAt", place,
      capacity, registration_token AS "registrationToken", ${selectState(brand, clock.now())} AS state,
      (SELECT count(*) FROM tickets WHERE event_id = e.id AND state <> 'cancelled') AS "registeredCount",
      (SELECT count(*) FROM tickets WHERE event_id = e.id AND state = 'arrived') AS "arrivedCount"
    FROM events e
    WHERE brand_id = ${brand.id} ${clauses}
    LIMIT ${PAGE_FETCH_LIMIT}`);

  return rows.map(({registrationToken, ...row}) => ({
    ...row,
    startsAt: formatInstant(row.startsAt, brand.timeZone),
    endsAt: row.endsAt && formatInstant(row.endsAt, brand.timeZone),
    registrationUrl: buildTokenUrl(settings, 'registration', registrationToken),
  }));
}

export async function findEvent(
  context: Context,
  brand: Brand,
  id: string,
): Promise<BrandEvent | undefined> {
  const [event] = await findEvents(context, brand, sql`AND id = ${id}`);
  return event;
}

export function findEventPage(
  context: Context,
  brand: Brand,
  period: EventQuery['period'],
  after?: TimeCursor,
) {
  const isUnfinished = matchUnfinishedEvents(brand, context.clock.now());
  if (period === 'upcoming') {
    const isAfter = after
      ? sql`AND (starts_at, id) > (${after.time}, ${after.id})`
      : empty;
    return findEvents(
      context,
      brand,
      sql`AND ${isUnfinished} ${isAfter} ORDER BY starts_at, id`,
    );
  }
  const isInPeriod = period === 'past' ? sql`AND NOT ${isUnfinished}` : empty;
  const isBefore = after
    ? sql`AND (starts_at, id) < (${after.time}, ${after.id})`
    : empty;
  return findEvents(
    context,
    brand,
    sql`${isInPeriod} ${isBefore} ORDER BY starts_at DESC, id DESC`,
  );
}

export function findTodaysEvents(context: Context, brand: Brand) {
  return findEvents(
    context,
    brand,
    sql`AND ${selectState(brand, context.clock.now())} = 'today' ORDER BY starts_at`,
  );
}

export function findEventByRegistrationToken(db: Database, token: string) {
  return db.queryFirst<{id: string; brandId: string}>(sql`
    SELECT id, brand_id AS "brandId" FROM events WHERE registration_token = ${token}`);
}

export async function lockEventRow(
  db: Database,
  brandId: string,
  id: string,
): Promise<void> {
  await db.query(
    sql`SELECT FROM events WHERE id = ${id} AND brand_id = ${brandId} FOR NO KEY UPDATE`,
  );
}

export async function insertEvent(
  db: Database,
  brandId: string,
  details: EventDetails,
): Promise<string> {
  const id = generateId();
  await db.query(sql`
    INSERT INTO events (id, brand_id, registration_token, title, starts_at, ends_at, place, capacity)
    VALUES (${id}, ${brandId}, ${generateToken(REGISTRATION_TOKEN_BYTES)}, ${details.title},
      ${details.startsAt}, ${details.endsAt}, ${details.place}, ${details.capacity})`);
  return id;
}

export async function saveEventDetails(
  db: Database,
  id: string,
  details: EventDetails,
): Promise<void> {
  await db.query(sql`
    UPDATE events SET title = ${details.title}, starts_at = ${details.startsAt},
      ends_at = ${details.endsAt}, place = ${details.place}, capacity = ${details.capacity}
    WHERE id = ${id}`);
}

export async function markEventCancelled(
  db: Database,
  id: string,
  now: Date,
): Promise<void> {
  await db.query(
    sql`UPDATE events SET cancelled_at = coalesce(cancelled_at, ${now}) WHERE id = ${id}`,
  );
}
