import {
  type Brand,
  MAX_UPDATES_PER_DAY,
  type Page,
  Refusal,
  type Segment,
  type Update,
  type UpdateInput,
} from '@stampwell/domain';
import {v7 as generateId} from 'uuid';
import {formatInstant, getLocalDay} from '../../brandTime';
import {type Context, runInTransaction} from '../../context';
import {acquireLock} from '../../db/locks';
import {buildPage, decodeCursor, timeCursorSchema} from '../../db/pagination';
import {startUpdateFanOut} from '../../wallet/delivery/fanOut';
import type {Actor} from '../auth/actor';
import {
  countUpdatesOnDay,
  findUpdatePage,
  getUpdateRow,
  insertRecipients,
  insertUpdate,
  type UpdateRow,
} from './queries';
import {countRecipients, selectRecipients} from './segments';

function toUpdate(row: UpdateRow, {timeZone}: Brand): Update {
  return {...row, sentAt: formatInstant(row.sentAt, timeZone)};
}

export async function listUpdates(
  {db}: Context,
  brand: Brand,
  cursor?: string,
): Promise<Page<Update>> {
  const rows = await findUpdatePage(
    db,
    brand.id,
    decodeCursor(cursor, timeCursorSchema),
  );
  return buildPage(
    rows,
    row => toUpdate(row, brand),
    row => ({time: row.sentAt, id: row.id}),
  );
}

export async function previewUpdate(
  {db, clock}: Context,
  brand: Brand,
  segment: Segment,
) {
  const now = clock.now();
  const sentCount = await countUpdatesOnDay(
    db,
    brand.id,
    getLocalDay(now, brand.timeZone),
  );
  return {
    recipientCount: await countRecipients(db, brand, segment, now),
    remainingToday: MAX_UPDATES_PER_DAY - sentCount,
  };
}

export function sendUpdate(
  context: Context,
  manager: Actor,
  {text, segment}: UpdateInput,
): Promise<Update> {
  const {brand} = manager;
  return runInTransaction(context, async tx => {
    await acquireLock(tx.db, `updates:${brand.id}`);
    const sentAt = tx.clock.now();
    const day = getLocalDay(sentAt, brand.timeZone);
    if ((await countUpdatesOnDay(tx.db, brand.id, day)) >= MAX_UPDATES_PER_DAY)
      throw new Refusal('update_limit');

    const id = generateId();
    const recipientCount = await insertRecipients(
      tx.db,
      brand.id,
      id,
      selectRecipients(brand, segment, sentAt),
    );
    if (recipientCount === 0) throw new Refusal('no_recipients');

    const update = {
      id,
      brandId: brand.id,
      text,
      segment,
      recipientCount,
      sentAt,
      sentBy: manager.id,
    };
    await insertUpdate(tx.db, update, day);
    await startUpdateFanOut(tx, id);
    return toUpdate(await getUpdateRow(tx.db, id), brand);
  });
}
