import {Refusal} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import {type Context, runInTransaction} from '../../context';
import type {Database} from '../../db/database';
import {isConstraintViolation} from '../../db/errors';

/** An Idempotency-Key, with the hash of the request that carried it. */
export interface ActionKey {
  brandId: string;
  key: string;
  requestHash: Buffer;
}

/** A row of `action_keys`, in a form that JSON can carry. */
export interface ActionRecord {
  brandId: string;
  key: string;
  requestHash: string;
  result: unknown;
  subjectId: string | undefined;
  createdAt: Date;
}

interface SavedAction {
  /** Null if the key was closed before any request used it. */
  requestHash: Buffer | null;
  result: unknown;
}

/** The properties through which a result can name a person. */
interface PersonalResult {
  customer?: {id: string};
  ticket?: {id: string};
  customerId?: string;
}

/** Names, and the free text that can hold one. */
const PERSONAL_PROPERTIES = new Set([
  'name',
  'customerName',
  'guestName',
  'reason',
  'declineReason',
  'title',
  'giftTitle',
]);

function findAction(db: Database, brandId: string, key: string) {
  return db.queryFirst<SavedAction>(sql`
    SELECT request_hash AS "requestHash", result FROM action_keys
    WHERE brand_id = ${brandId} AND key = ${key}`);
}

export function buildActionRecord(
  {brandId, key, requestHash}: ActionKey,
  result: unknown,
  createdAt: Date,
): ActionRecord {
  const {customer, ticket, customerId} = result as PersonalResult;
  return {
    brandId,
    key,
    requestHash: `\\x${requestHash.toString('hex')}`,
    result,
    subjectId: customer?.id ?? ticket?.id ?? customerId,
    createdAt,
  };
}

/** An INSERT of the `ActionRecord` JSON values that the one-column query `records` selects. */
export function buildActionInsert(records: Sql): Sql {
  return sql`
    INSERT INTO action_keys (brand_id, key, request_hash, result, subject_id, created_at)
    SELECT fields.* FROM (${records}) records(record), json_to_record(record) AS fields(
      "brandId" uuid, key text, "requestHash" bytea, result json, "subjectId" uuid, "createdAt" timestamptz)`;
}

/**
 * Runs `work` and saves its result under the key, in one transaction.
 * A repeat violates the key's uniqueness and rolls back; `replayAction` then answers it.
 */
export function runAction<Result>(
  context: Context,
  actionKey: ActionKey | undefined,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async tx => {
    const result = await work(tx);
    if (actionKey) {
      const record = buildActionRecord(actionKey, result, tx.clock.now());
      await tx.db.query(
        buildActionInsert(sql`SELECT ${JSON.stringify(record)}::json`),
      );
    }
    return result;
  });
}

/**
 * Returns the first result if `error` came from repeating an action, and rethrows otherwise.
 * Looking the key up only after a failure saves every first attempt a round trip.
 */
export async function replayAction(
  {db}: Context,
  actionKey: ActionKey,
  error: unknown,
): Promise<unknown> {
  const mayBeRepeat =
    error instanceof Refusal ||
    isConstraintViolation(error, 'action_keys_unique_key');
  const saved =
    mayBeRepeat && (await findAction(db, actionKey.brandId, actionKey.key));
  if (!saved) throw error;
  if (!saved.requestHash) throw new Refusal('key_closed');
  if (!saved.requestHash.equals(actionKey.requestHash))
    throw new Refusal('key_reused');
  return saved.result;
}

/** Returns the key's result, or closes the key so that its action can never be saved. */
export async function settleAction(
  {db, clock}: Context,
  brandId: string,
  key: string,
) {
  // The insert waits for a transaction that is saving the same key.
  await db.query(sql`
    INSERT INTO action_keys (brand_id, key, created_at) VALUES (${brandId}, ${key}, ${clock.now()})
    ON CONFLICT DO NOTHING`);
  const action = await findAction(db, brandId, key);
  return action?.requestHash
    ? {saved: true, result: action.result}
    : {saved: false};
}

/** Erases the personal text in the results saved for these customers and tickets. */
export async function eraseActionResults(
  db: Database,
  subjectIds: string[],
): Promise<void> {
  const actions = await db.query<{
    brandId: string;
    key: string;
    result: unknown;
  }>(sql`
    SELECT brand_id AS "brandId", key, result FROM action_keys WHERE subject_id = ANY(${subjectIds})`);
  const erasedActions = JSON.stringify(actions, (property, value) =>
    value && PERSONAL_PROPERTIES.has(property) ? 'Deleted' : value,
  );
  await db.query(sql`
    UPDATE action_keys SET result = erased.result
    FROM json_to_recordset(${erasedActions}) AS erased("brandId" uuid, key text, result json)
    WHERE brand_id = erased."brandId" AND action_keys.key = erased.key`);
}
