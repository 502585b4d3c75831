import {addSeconds} from 'date-fns';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import {computeHash, generateToken} from '../../secrets';
import {buildTokenUrl} from '../../urls';
import type {Actor} from '../auth/actor';
import {getAccount} from '../ledger/accounts';

const HANDOFF_LIFETIME_SECONDS = 300;

/** Staff show this link as a QR, because they may not see the card's own link. */
export async function createCardHandoff(
  context: Context,
  actor: Actor,
  customerId: string,
) {
  const account = await getAccount(context, actor.brand, customerId);
  const token = generateToken();
  const now = context.clock.now();
  await context.db.query(sql`
    INSERT INTO card_handoffs (token_hash, brand_id, customer_id, actor_name, created_at, expires_at)
    VALUES (${computeHash(token)}, ${actor.brand.id}, ${account.customerId}, ${actor.name},
      ${now}, ${addSeconds(now, HANDOFF_LIFETIME_SECONDS)})`);
  return {
    url: buildTokenUrl(context.settings, 'cardHandoff', token),
    expiresInSeconds: HANDOFF_LIFETIME_SECONDS,
  };
}

/** Uses the link up and returns the card's token, or undefined if it was used or has expired. */
export async function consumeCardHandoff(
  {db, clock}: Context,
  token: string,
): Promise<string | undefined> {
  const card = await db.queryFirst<{token: string}>(sql`
    UPDATE card_handoffs h SET expires_at = NULL
    FROM cards card
    WHERE h.token_hash = ${computeHash(token)} AND h.expires_at > ${clock.now()}
      AND card.customer_id = h.customer_id AND card.voided_at IS NULL
    RETURNING card.token`);
  return card?.token;
}

/** Reads a link's state without using it up. */
export function findCardHandoff({db, clock}: Context, token: string) {
  return db.queryFirst<{brandId: string; isUsable: boolean}>(sql`
    SELECT brand_id AS "brandId", coalesce(expires_at > ${clock.now()}, false) AS "isUsable"
    FROM card_handoffs WHERE token_hash = ${computeHash(token)}`);
}
