import type {WalletProvider} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import type {Database} from '../../db/database';

/** How long a killed server's delivery keeps its pass from the other servers. */
export const LEASE_SECONDS = 25;

/** Changes to one card or ticket are urgent; the triggers in the migration enqueue them. */
export type Priority = 'urgent' | 'bulk';

export interface Delivery {
  passId: string;
  cardNumber: string | null;
  priority: Priority;
  revision: number;
  failureCount: number;
  leaseId: string;
  /** The previous delivery of this pass did not finish, so its outcome is unknown. */
  wasInterrupted: boolean;
  /** The updates that were waiting for this card when the delivery was claimed. */
  pendingUpdateIds: string[];
}

/** Enqueues the synced `wallet_passes` that match `condition`, in id order to avoid deadlocks. */
export async function enqueuePasses(
  db: Database,
  priority: Priority,
  condition: Sql,
): Promise<void> {
  await db.query(sql`
    SELECT enqueue_wallet_pass(pass, ${priority}) FROM wallet_passes pass
    WHERE is_synced AND ${condition} ORDER BY id`);
}

/** Call in the transaction that makes a pass synced. It goes ahead of the queue: its holder is waiting. */
export async function enqueueFirstDelivery(
  tx: Database,
  passId: string,
): Promise<void> {
  // A change in progress cannot see this transaction's pass, so wait for it to commit.
  await tx.query(sql`
    SELECT FROM wallet_passes p JOIN cards ON number = p.card_number JOIN accounts a USING (customer_id)
    WHERE p.id = ${passId} FOR SHARE OF a`);
  await tx.query(sql`
    SELECT FROM wallet_passes p JOIN tickets t ON t.id = p.ticket_id
    WHERE p.id = ${passId} FOR SHARE OF t`);
  await enqueuePasses(tx, 'urgent', sql`id = ${passId}`);
  await tx.query(sql`
    UPDATE wallet_outbox SET due_at = 'epoch' WHERE pass_id = ${passId} AND priority = 'urgent'`);
}

/** Leases due passes. The lease is on the pass, so it covers both priorities and locks no outbox row. */
export function claimDeliveries(
  db: Database,
  provider: WalletProvider,
  priority: Priority,
  limit: number,
) {
  return db.query<Delivery>(sql`
    WITH due AS (
      SELECT o.*, p.lease_id IS NOT NULL AS was_interrupted
      FROM wallet_outbox o JOIN wallet_passes p ON p.id = o.pass_id
      WHERE o.provider = ${provider} AND o.priority = ${priority}
        AND o.due_at <= now() AND p.leased_until <= now()
      ORDER BY o.due_at LIMIT ${limit}
      FOR NO KEY UPDATE OF p SKIP LOCKED
    )
    UPDATE wallet_passes p
    SET lease_id = gen_random_uuid(), leased_until = now() + make_interval(secs => ${LEASE_SECONDS})
    FROM due WHERE p.id = due.pass_id
    RETURNING p.id AS "passId", p.card_number AS "cardNumber", p.lease_id AS "leaseId",
      due.priority, due.revision, due.failure_count AS "failureCount",
      due.was_interrupted AS "wasInterrupted",
      ARRAY(SELECT update_id FROM pending_update_cards WHERE card_number = p.card_number)
        AS "pendingUpdateIds"`);
}

export async function completeDelivery(
  db: Database,
  {passId, revision, leaseId}: Delivery,
): Promise<void> {
  const released = await db.queryFirst(sql`
    WITH released AS (
      UPDATE wallet_passes SET lease_id = NULL, leased_until = now()
      WHERE id = ${passId} AND lease_id = ${leaseId} RETURNING id
    ), deleted AS (
      DELETE FROM wallet_outbox WHERE pass_id = (SELECT id FROM released) AND revision = ${revision}
    )
    SELECT FROM released`);
  // A delivery that outlasted its lease may have overwritten a newer one.
  if (!released) await enqueuePasses(db, 'urgent', sql`id = ${passId}`);
}

/** Schedules a retry. With `keepsLease`, the lease is left to expire. */
export async function postponeDelivery(
  db: Database,
  {passId, priority, leaseId}: Delivery,
  delaySeconds: number,
  keepsLease: boolean,
): Promise<void> {
  await db.query(sql`
    WITH released AS (
      UPDATE wallet_passes SET leased_until = CASE WHEN ${keepsLease} THEN leased_until ELSE now() END
      WHERE id = ${passId} AND lease_id = ${leaseId} RETURNING id
    )
    UPDATE wallet_outbox
    SET failure_count = failure_count + 1, due_at = now() + make_interval(secs => ${delaySeconds})
    WHERE pass_id = (SELECT id FROM released) AND priority = ${priority}`);
}
