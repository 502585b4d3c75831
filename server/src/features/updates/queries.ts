import type {Update} from '@stampwell/domain';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {Database} from '../../db/database';
import {PAGE_FETCH_LIMIT, type TimeCursor} from '../../db/pagination';
import {selectDeliveryCounts} from '../../wallet/delivery/updateProgress';

export interface UpdateRow extends Omit<Update, 'sentAt'> {
  sentAt: Date;
}

export type ReceivedUpdate = Pick<UpdateRow, 'id' | 'text' | 'sentAt'>;

const SELECT_UPDATES = sql`
  SELECT u.id, u.brand_id AS "brandId", u.text, u.segment, u.recipient_count AS "recipientCount",
    u.sent_at AS "sentAt", u.sent_by AS "sentBy", m.email AS "sentByName",
    ${selectDeliveryCounts(sql`u.id`, sql`u.recipient_count`)} AS delivery
  FROM updates u JOIN members m ON m.id = u.sent_by`;

export function getUpdateRow(db: Database, id: string) {
  return db.queryOne<UpdateRow>(sql`${SELECT_UPDATES} WHERE u.id = ${id}`);
}

export function findUpdatePage(
  db: Database,
  brandId: string,
  after?: TimeCursor,
) {
  return db.query<UpdateRow>(sql`
    ${SELECT_UPDATES}
    WHERE u.brand_id = ${brandId}
      ${after ? sql`AND (u.sent_at, u.id) < (${after.time}, ${after.id})` : empty}
    ORDER BY u.sent_at DESC, u.id DESC LIMIT ${PAGE_FETCH_LIMIT}`);
}

/** The latest updates that were sent to one customer. */
export function findReceivedUpdates(
  db: Database,
  brandId: string,
  customerId: string,
) {
  return db.query<ReceivedUpdate>(sql`
    SELECT id, text, sent_at AS "sentAt" FROM updates u
    WHERE brand_id = ${brandId} AND EXISTS (
      SELECT FROM update_recipients WHERE update_id = u.id AND customer_id = ${customerId})
    ORDER BY sent_at DESC, id DESC LIMIT 10`);
}

export async function countUpdatesOnDay(
  db: Database,
  brandId: string,
  day: string,
): Promise<number> {
  const {count} = await db.queryOne<{count: number}>(
    sql`SELECT count(*) FROM updates WHERE brand_id = ${brandId} AND day = ${day}`,
  );
  return count;
}

/** Returns the number of recipients. */
export async function insertRecipients(
  db: Database,
  brandId: string,
  updateId: string,
  recipients: Sql,
): Promise<number> {
  const {count} = await db.queryOne<{count: number}>(sql`
    WITH inserted AS (
      INSERT INTO update_recipients (update_id, brand_id, customer_id)
      SELECT ${updateId}, ${brandId}, customer_id FROM (${recipients}) recipients ORDER BY customer_id
      RETURNING 1
    )
    SELECT count(*) FROM inserted`);
  return count;
}

export async function insertUpdate(
  db: Database,
  update: Omit<UpdateRow, 'delivery' | 'sentByName'>,
  day: string,
): Promise<void> {
  await db.query(sql`
    INSERT INTO updates (id, brand_id, text, segment, recipient_count, sent_at, day, sent_by)
    VALUES (${update.id}, ${update.brandId}, ${update.text}, ${update.segment},
      ${update.recipientCount}, ${update.sentAt}, ${day}, ${update.sentBy})`);
}
