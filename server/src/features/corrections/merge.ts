import {type PostingResult, Refusal} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {type Context, runInTransaction} from '../../context';
import type {Database} from '../../db/database';
import type {Actor} from '../auth/actor';
import {eraseIdentity} from '../customers/deletion';
import {linkTickets} from '../events/ticketQueries';
import {transferFormerMobiles} from '../imports/formerMobiles';
import {eraseImportRows} from '../imports/rowQueries';
import {getAccount, lockAccountRows} from '../ledger/accounts';
import {postDraft} from '../ledger/posting';
import {transferAccount} from '../ledger/accountTotals';
import {invalidateCustomerDays} from '../reports/dayTotalsCache';

/** The target keeps its own details, fills its gaps, and takes the earlier joining date and any opt-out. */
async function mergeProfiles(
  db: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await db.query(sql`
    UPDATE customers target SET
      email = coalesce(target.email, source.email),
      birthday = coalesce(target.birthday, source.birthday),
      accepts_updates = target.accepts_updates AND source.accepts_updates,
      is_imported = target.is_imported OR source.is_imported,
      created_at = least(target.created_at, source.created_at),
      joined_on = least(target.joined_on, source.joined_on)
    FROM customers source
    WHERE target.id = ${targetId} AND source.id = ${sourceId}`);
}

async function transferReferences(
  db: Database,
  brandId: string,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await linkTickets(db, sourceId, targetId);
  await transferFormerMobiles(db, sourceId, targetId);
  await db.query(
    sql`UPDATE legacy_cards SET customer_id = ${targetId} WHERE customer_id = ${sourceId}`,
  );
  await db.query(sql`
    UPDATE card_handoffs SET customer_id = ${targetId}, expires_at = NULL WHERE customer_id = ${sourceId}`);
  await db.query(sql`
    INSERT INTO update_recipients (update_id, customer_id, brand_id, is_inherited)
    SELECT update_id, ${targetId}, brand_id, true FROM update_recipients
    WHERE customer_id = ${sourceId}
      AND update_id = ANY(ARRAY(SELECT id FROM updates WHERE brand_id = ${brandId}))
    ON CONFLICT DO NOTHING`);
}

/** Gives `customerId` the duplicate's history, balance and gifts, then deletes the duplicate. */
export function mergeCustomers(
  context: Context,
  manager: Actor,
  customerId: string,
  {duplicateId, reason}: {duplicateId: string; reason: string},
): Promise<PostingResult> {
  const {brand} = manager;
  return runInTransaction(context, async tx => {
    await lockAccountRows(tx.db, brand.id, [customerId, duplicateId]);
    const {customerId: targetId} = await getAccount(tx, brand, customerId);
    const {customerId: sourceId} = await getAccount(tx, brand, duplicateId);
    if (sourceId === targetId)
      throw Refusal.forField(
        'duplicateId',
        'Choose a different customer to merge.',
      );

    // As in a deletion, import rows and tickets are locked before the brand's customer count.
    await eraseImportRows(tx.db, sourceId);
    await transferReferences(tx.db, brand.id, sourceId, targetId);
    await mergeProfiles(tx.db, sourceId, targetId);
    await transferAccount(tx.db, sourceId, targetId);
    await eraseIdentity(tx, sourceId);
    await invalidateCustomerDays(tx.db, brand.id, targetId);

    const mergedAccount = await getAccount(tx, brand, targetId);
    return postDraft(tx, manager, mergedAccount, {
      type: 'adjust',
      adjustmentKind: 'merge',
      pointsDelta: 0,
      reason,
    });
  });
}
