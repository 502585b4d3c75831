import sql, {type Sql} from 'sql-template-tag';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import type {Delivery} from './outbox';

/** A subquery for `Update.delivery`, given the columns of an `updates` row. */
export function selectDeliveryCounts(updateId: Sql, recipientCount: Sql): Sql {
  return sql`(
    SELECT json_build_object(
      'handedToWallet', handed, 'webCardOnly', web_only, 'failed', failed,
      'sending', ${recipientCount} - handed - web_only - failed)
    FROM (
      SELECT coalesce(max(handed_count), 0) AS handed,
        coalesce(max(web_only_count), ${recipientCount}) AS web_only,
        (SELECT count(*) FROM pending_update_cards WHERE update_id = ${updateId} AND has_failed) AS failed
      FROM update_progress WHERE update_id = ${updateId}
    ) counts)`;
}

/** Whether the card's other wallet has a delivery to come, which will settle its updates. */
async function hasOtherDelivery(
  {db, wallets}: Context,
  {passId, cardNumber}: Delivery,
): Promise<boolean> {
  const otherPass = await db.queryFirst(sql`
    SELECT FROM wallet_passes p JOIN cards ON number = p.card_number
    WHERE p.card_number = ${cardNumber} AND p.id <> ${passId} AND p.is_installed
      AND p.provider = ANY(${wallets.providers}) AND voided_at IS NULL
      AND EXISTS (SELECT FROM wallet_outbox WHERE pass_id = p.id)`);
  return otherPass !== undefined;
}

/** Counts the card's pending updates as handed over or as on the web card only, each exactly once. */
export async function settleUpdates(
  context: Context,
  delivery: Delivery,
  handedUpdateIds: string[],
): Promise<void> {
  if (delivery.pendingUpdateIds.length === 0) return;
  if (
    handedUpdateIds.length === 0 &&
    (await hasOtherDelivery(context, delivery))
  )
    return;

  for (const updateId of delivery.pendingUpdateIds) {
    const counter = handedUpdateIds.includes(updateId)
      ? sql`handed_count`
      : sql`web_only_count`;
    await context.db.query(sql`
      WITH settled AS (
        DELETE FROM pending_update_cards
        WHERE card_number = ${delivery.cardNumber} AND update_id = ${updateId} RETURNING update_id
      )
      UPDATE update_progress SET ${counter} = ${counter} + 1
      WHERE update_id = (SELECT update_id FROM settled)`);
  }
}

export async function markUpdatesFailed(
  db: Database,
  {cardNumber, pendingUpdateIds}: Delivery,
): Promise<void> {
  await db.query(sql`
    UPDATE pending_update_cards SET has_failed = true
    WHERE card_number = ${cardNumber} AND update_id = ANY(${pendingUpdateIds}) AND NOT has_failed`);
}
