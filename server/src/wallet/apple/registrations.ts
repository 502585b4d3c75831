import sql from 'sql-template-tag';
import type {Database} from '../../db/database';
import {acquireLock} from '../../db/locks';
import {enqueueFirstDelivery} from '../delivery/outbox';
import {lockPassRow, saveInstallation} from '../passes';

/** A further device displaces the oldest, which bounds the pushes for one change. */
const MAX_DEVICES_PER_PASS = 10;

export interface Registration {
  passId: string;
  deviceId: string;
  pushToken: string;
}

export interface StoredRegistration extends Registration {
  updateTag: number;
  pushedTag: number;
}

export function listRegistrations(db: Database, passId: string) {
  return db.query<StoredRegistration>(sql`
    SELECT pass_id AS "passId", device_id AS "deviceId", push_token AS "pushToken",
      update_tag AS "updateTag", pushed_tag AS "pushedTag"
    FROM apple_registrations WHERE pass_id = ${passId} ORDER BY device_id`);
}

/**
 * Marks a locked pass as changed for its devices. A device's lock is held until the commit,
 * so no change can become visible with a tag below one that the device has already seen.
 */
export async function advanceUpdateTags(
  tx: Database,
  passId: string,
): Promise<void> {
  for (const {deviceId} of await listRegistrations(tx, passId))
    await acquireLock(tx, `apple-device:${deviceId}`);

  // The time keeps tags rising after the registration with the highest one is deleted.
  await tx.query(sql`
    UPDATE apple_registrations r SET update_tag = greatest(
      (extract(epoch FROM clock_timestamp()) * 1000000)::bigint,
      (SELECT max(update_tag) + 1 FROM apple_registrations WHERE device_id = r.device_id))
    WHERE pass_id = ${passId}`);
}

/** Returns whether the registration is new. */
export function registerDevice(
  db: Database,
  {passId, deviceId, pushToken}: Registration,
): Promise<boolean> {
  return db.transaction(async tx => {
    await lockPassRow(tx, passId);
    const registrations = await listRegistrations(tx, passId);
    const existing = registrations.find(
      registration => registration.deviceId === deviceId,
    );
    if (existing?.pushToken === pushToken) return false;

    await tx.query(sql`
      INSERT INTO apple_registrations (pass_id, device_id, push_token)
      VALUES (${passId}, ${deviceId}, ${pushToken})
      ON CONFLICT (pass_id, device_id) DO UPDATE SET push_token = excluded.push_token`);
    await tx.query(sql`
      DELETE FROM apple_registrations WHERE pass_id = ${passId} AND device_id IN (
        SELECT device_id FROM apple_registrations WHERE pass_id = ${passId}
        ORDER BY registered_at DESC OFFSET ${MAX_DEVICES_PER_PASS})`);
    await saveInstallation(tx, passId, true);
    // The pass may have changed since the device downloaded it.
    await advanceUpdateTags(tx, passId);
    await enqueueFirstDelivery(tx, passId);
    return !existing;
  });
}

/** With `pushToken`, a registration that has since been given another token is kept. */
export function unregisterDevice(
  db: Database,
  passId: string,
  deviceId: string,
  pushToken?: string,
): Promise<void> {
  return db.transaction(async tx => {
    await lockPassRow(tx, passId);
    await tx.query(sql`
      DELETE FROM apple_registrations
      WHERE pass_id = ${passId} AND device_id = ${deviceId}
        AND push_token = coalesce(${pushToken}, push_token)`);
    const remaining = await listRegistrations(tx, passId);
    await saveInstallation(tx, passId, remaining.length > 0);
  });
}

export async function markPushed(
  db: Database,
  {passId, deviceId, updateTag}: StoredRegistration,
): Promise<void> {
  await db.query(sql`
    UPDATE apple_registrations SET pushed_tag = ${updateTag}
    WHERE pass_id = ${passId} AND device_id = ${deviceId}`);
}

export function listChangedPasses(
  db: Database,
  deviceId: string,
  sinceTag: number,
) {
  return db.query<{passId: string; updateTag: number}>(sql`
    SELECT pass_id AS "passId", update_tag AS "updateTag" FROM apple_registrations
    WHERE device_id = ${deviceId} AND update_tag > ${sinceTag}`);
}
