import {addMinutes, subDays, subHours} from 'date-fns';
import sql, {type Sql} from 'sql-template-tag';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import {acquireLock} from '../../db/locks';

const FAILURES_PER_HOUR = 5;
const LOCK_MINUTES = 15;
const TOTAL_FAILURES = 30;
export const LOGIN_FAILURE_WINDOW_DAYS = 30;

/**
 * What a wrong PIN counts on. A wrong PIN names no login, so the phone decides:
 * the login that first used it, or the brand (`staffId` null) for an unknown phone.
 */
export interface FailureCounter {
  brandId: string;
  staffId: string | null;
}

interface LockState {
  lockedUntil: Date | null;
  /** Locked until the owner reopens sign-in. */
  isClosed: boolean;
}

/** Serializes a brand's sign-ins and login changes, so parallel guesses cannot pass a limit. */
export function lockSignIn(db: Database, brandId: string): Promise<void> {
  return acquireLock(db, `sign-in:${brandId}`);
}

function matchCounter({brandId, staffId}: FailureCounter): Sql {
  return sql`brand_id = ${brandId} AND staff_id IS NOT DISTINCT FROM ${staffId}`;
}

async function countFailures(
  db: Database,
  counter: FailureCounter,
  since = new Date(0),
): Promise<number> {
  const {count} = await db.queryOne<{count: number}>(sql`
    SELECT count(*) FROM pin_failures WHERE ${matchCounter(counter)} AND failed_at > ${since}`);
  return count;
}

async function saveLockedUntil(
  db: Database,
  {brandId, staffId}: FailureCounter,
  lockedUntil: Date | null,
): Promise<void> {
  await db.query(
    staffId
      ? sql`UPDATE staff_logins SET locked_until = ${lockedUntil} WHERE id = ${staffId} AND brand_id = ${brandId}`
      : sql`UPDATE brands SET sign_in_locked_until = ${lockedUntil} WHERE id = ${brandId}`,
  );
}

export async function getLockState(
  {db, clock}: Context,
  counter: FailureCounter,
): Promise<LockState> {
  const {until} = await db.queryOne<{until: Date | null}>(
    counter.staffId
      ? sql`SELECT locked_until AS until FROM staff_logins WHERE id = ${counter.staffId}`
      : sql`SELECT sign_in_locked_until AS until FROM brands WHERE id = ${counter.brandId}`,
  );
  const isClosed =
    !counter.staffId && (await countFailures(db, counter)) >= TOTAL_FAILURES;
  const hasTimedLock = !isClosed && until !== null && until > clock.now();
  return {lockedUntil: hasTimedLock ? until : null, isClosed};
}

export async function recordFailure(
  {db, clock}: Context,
  counter: FailureCounter,
): Promise<void> {
  const now = clock.now();
  await db.query(sql`
    INSERT INTO pin_failures (brand_id, staff_id, failed_at)
    VALUES (${counter.brandId}, ${counter.staffId}, ${now})`);

  if (
    (await countFailures(db, counter, subHours(now, 1))) >= FAILURES_PER_HOUR
  ) {
    await saveLockedUntil(db, counter, addMinutes(now, LOCK_MINUTES));
  }
  const windowStart = subDays(now, LOGIN_FAILURE_WINDOW_DAYS);
  if (
    counter.staffId &&
    (await countFailures(db, counter, windowStart)) >= TOTAL_FAILURES
  ) {
    // The login's phones become unknown, so their next failures count on the brand.
    await db.query(sql`DELETE FROM phones WHERE staff_id = ${counter.staffId}`);
  }
}

export async function resetCounter(
  db: Database,
  counter: FailureCounter,
): Promise<void> {
  await db.query(sql`DELETE FROM pin_failures WHERE ${matchCounter(counter)}`);
  await saveLockedUntil(db, counter, null);
}
