import sql, {empty} from 'sql-template-tag';
import {NIL as NIL_UUID} from 'uuid';
import {type Context, runInTransaction} from '../../context';
import {enqueueJob, type Job} from '../../jobs/job';
import {getWalletContext} from '../wallets';
import {enqueuePasses} from './outbox';

const CHUNK_SIZE = 1000;

/** A job that enqueues one chunk of passes, and then itself for the next chunk. */
function defineFanOutJob<Data extends object>(
  name: string,
  enqueueChunk: (tx: Context, data: Data) => Promise<void>,
): Job<Data> {
  return {
    name,
    options: {
      retryLimit: 20,
      retryDelay: 1,
      retryBackoff: true,
      expireInSeconds: 20,
    },
    run: (context, data) =>
      runInTransaction(getWalletContext(context), tx => enqueueChunk(tx, data)),
  };
}

interface PassScope {
  brandId: string;
  /** Limits the scope to this event's tickets. */
  eventId?: string;
  afterPassId?: string;
}

export const passRefreshJob = defineFanOutJob(
  'refresh-wallet-passes',
  enqueueScopeChunk,
);

async function enqueueScopeChunk(tx: Context, scope: PassScope): Promise<void> {
  const {brandId, eventId, afterPassId = NIL_UUID} = scope;
  const passes = await tx.db.query<{id: string}>(sql`
    SELECT id FROM wallet_passes WHERE brand_id = ${brandId} AND id > ${afterPassId}
      ${eventId ? sql`AND ticket_id IN (SELECT id FROM tickets WHERE event_id = ${eventId})` : empty}
    ORDER BY id LIMIT ${CHUNK_SIZE}`);
  const passIds = passes.map(pass => pass.id);

  await enqueuePasses(tx.db, 'bulk', sql`id = ANY(${passIds})`);
  if (passIds.length === CHUNK_SIZE)
    await enqueuePassRefresh(tx, {...scope, afterPassId: passIds.at(-1)});
}

/** Call in the transaction that changes a brand or an event. A pass that looks the same is not sent. */
export function enqueuePassRefresh(
  tx: Context,
  scope: PassScope,
): Promise<void> {
  return enqueueJob(tx, passRefreshJob, scope);
}

export const updateFanOutJob = defineFanOutJob(
  'fan-out-update',
  enqueueRecipientChunk,
);

/** The cursor commits with the chunk, so a repeated job counts no recipient twice. */
async function enqueueRecipientChunk(
  tx: Context,
  {updateId}: {updateId: string},
): Promise<void> {
  const {lastCustomerId} = await tx.db.queryOne<{lastCustomerId: string}>(sql`
    SELECT last_customer_id AS "lastCustomerId" FROM update_progress
    WHERE update_id = ${updateId} FOR NO KEY UPDATE`);
  const recipients = await tx.db.query<{id: string}>(sql`
    SELECT customer_id AS id FROM update_recipients
    WHERE update_id = ${updateId} AND customer_id > ${lastCustomerId} AND NOT is_inherited
    ORDER BY customer_id LIMIT ${CHUNK_SIZE}`);
  const customerIds = recipients.map(recipient => recipient.id);

  const walletCards = await tx.db.query<{number: string}>(sql`
    INSERT INTO pending_update_cards (card_number, update_id)
    SELECT number, ${updateId} FROM cards
    WHERE customer_id = ANY(${customerIds}) AND voided_at IS NULL AND EXISTS (
      SELECT FROM wallet_passes
      WHERE card_number = number AND is_synced AND provider = ANY(${tx.wallets.providers}))
    RETURNING card_number AS number`);
  const cardNumbers = walletCards.map(card => card.number);
  await enqueuePasses(tx.db, 'bulk', sql`card_number = ANY(${cardNumbers})`);

  await tx.db.query(sql`
    UPDATE update_progress SET last_customer_id = ${customerIds.at(-1) ?? lastCustomerId},
      web_only_count = web_only_count + ${customerIds.length - cardNumbers.length}
    WHERE update_id = ${updateId}`);
  if (customerIds.length === CHUNK_SIZE)
    await enqueueJob(tx, updateFanOutJob, {updateId});
}

/** Call in the transaction that saves the update. The first chunk is immediate, and jobs do the rest. */
export async function startUpdateFanOut(
  tx: Context,
  updateId: string,
): Promise<void> {
  if (tx.wallets.providers.length === 0) return;
  await tx.db.query(
    sql`INSERT INTO update_progress (update_id) VALUES (${updateId})`,
  );
  await enqueueRecipientChunk(tx, {updateId});
}
