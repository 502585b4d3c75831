import type {WalletProvider} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import type {Database} from '../db/database';
import type {RateLimit} from '../http/rateLimiter';
import {generateToken} from '../secrets';
import type {PassSubject} from './subject';

/** Keeps one pass's holder from using up the signer or Google's quota. The subject is the pass id. */
export const PASS_REQUEST_LIMIT: RateLimit = {
  name: 'wallet-pass',
  maxAttempts: 60,
  windowSeconds: 60,
};

/** `State` is the provider's record of what its wallet was last given. */
export interface WalletPass<State = unknown> {
  id: string;
  /** Null for a ticket. */
  cardNumber: string | null;
  /** The secret in the URL of the card's or ticket's page. */
  pageToken: string;
  authToken: string;
  state: State | null;
}

export function findPass<State>(
  db: Database,
  provider: WalletProvider,
  id: string,
) {
  return db.queryFirst<WalletPass<State>>(
    sql`
      SELECT id, card_number AS "cardNumber", auth_token AS "authToken", state,
        coalesce(
          (SELECT token FROM cards WHERE number = p.card_number),
          (SELECT token FROM tickets WHERE id = p.ticket_id)
        ) AS "pageToken"
      FROM wallet_passes p WHERE id = ${id} AND provider = ${provider}`,
    {name: 'find-wallet-pass'},
  );
}

export async function getPass<State>(
  db: Database,
  provider: WalletProvider,
  id: string,
): Promise<WalletPass<State>> {
  const pass = await findPass<State>(db, provider, id);
  if (!pass)
    throw new Error(`No wallet pass with provider=${provider} id=${id}`);
  return pass;
}

/** Returns the id of the subject's pass for `provider`, which the first call creates. */
export async function issuePass(
  db: Database,
  provider: WalletProvider,
  subject: PassSubject,
): Promise<string> {
  const [column, value] =
    subject.kind === 'card'
      ? [sql`card_number`, subject.number]
      : [sql`ticket_id`, subject.ticket.id];
  // DO NOTHING would return no row for an existing pass.
  const {id} = await db.queryOne<{id: string}>(sql`
    INSERT INTO wallet_passes (brand_id, provider, auth_token, ${column})
    VALUES (${subject.brand.id}, ${provider}, ${generateToken()}, ${value})
    ON CONFLICT (${column}, provider) DO UPDATE SET brand_id = excluded.brand_id
    RETURNING id`);
  return id;
}

/** Take this lock before any on the pass's account, ticket, devices or outbox rows. */
export async function lockPassRow(db: Database, id: string): Promise<void> {
  await db.query(
    sql`SELECT FROM wallet_passes WHERE id = ${id} FOR NO KEY UPDATE`,
  );
}

export async function savePassState(
  db: Database,
  id: string,
  state: object,
): Promise<void> {
  await db.query(
    sql`UPDATE wallet_passes SET state = ${JSON.stringify(state)} WHERE id = ${id}`,
  );
}

export async function saveInstallation(
  db: Database,
  id: string,
  isInstalled: boolean,
): Promise<void> {
  await db.query(sql`
    UPDATE wallet_passes SET is_installed = ${isInstalled}
    WHERE id = ${id} AND is_installed <> ${isInstalled}`);
}

/** A subquery for the providers whose wallets hold a card. */
export function selectCardWallets(cardNumber: Sql): Sql {
  return sql`to_json(ARRAY(
    SELECT provider FROM wallet_passes
    WHERE card_number = ${cardNumber} AND is_installed ORDER BY provider))`;
}
