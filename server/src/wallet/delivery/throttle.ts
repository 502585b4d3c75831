import {setTimeout as sleep} from 'node:timers/promises';
import sql from 'sql-template-tag';
import type {Database} from '../../db/database';

/** Reserves the next of the evenly spaced slots that all servers share under `name`, and waits for it. */
export async function waitForSlot(
  db: Database,
  name: string,
  slotsPerSecond: number,
  signal: AbortSignal,
): Promise<void> {
  const {delayMs} = await db.queryOne<{delayMs: number}>(
    sql`
      INSERT INTO wallet_throttles AS throttle VALUES (${name}, clock_timestamp())
      ON CONFLICT (name) DO UPDATE SET last_slot_at = greatest(
        clock_timestamp(), throttle.last_slot_at + make_interval(secs => ${1 / slotsPerSecond}))
      RETURNING date_part('epoch', last_slot_at - clock_timestamp()) * 1000 AS "delayMs"`,
    {name: 'reserve-wallet-slot'},
  );
  if (delayMs > 0) await sleep(delayMs, undefined, {signal});
}
