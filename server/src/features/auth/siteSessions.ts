import {addDays, subSeconds} from 'date-fns';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import {computeHash} from '../../secrets';
import {consumeEmailCode} from './emailCodes';

export const SITE_SESSION_LIFETIME_DAYS = 14;
const RESUBMISSION_WINDOW_SECONDS = 30;

interface SiteSignIn {
  email: string;
  code: string;
  /** The token of the new session. A double submit must pass the same one. */
  token: string;
}

/** Exchanges an email code for a session, or throws a `wrong_code` refusal. */
export async function startSiteSession(
  context: Context,
  {email, code, token}: SiteSignIn,
): Promise<void> {
  const now = context.clock.now();
  try {
    await consumeEmailCode(context, email, code, tx =>
      tx.db.query(sql`
        INSERT INTO site_sessions (token_hash, email, created_at, expires_at)
        VALUES (${computeHash(token)}, ${email}, ${now}, ${addDays(now, SITE_SESSION_LIFETIME_DAYS)})`),
    );
  } catch (error) {
    // On a double submit the browser discards the response of the request that used the code.
    const recentSession = await context.db.queryFirst(sql`
      SELECT FROM site_sessions WHERE token_hash = ${computeHash(token)}
        AND created_at > ${subSeconds(now, RESUBMISSION_WINDOW_SECONDS)}`);
    if (recentSession) return;
    throw error;
  }
}

export async function findSiteSessionEmail(
  {db, clock}: Context,
  token: string,
): Promise<string | undefined> {
  const session = await db.queryFirst<{email: string}>(sql`
    SELECT email FROM site_sessions
    WHERE token_hash = ${computeHash(token)} AND expires_at > ${clock.now()}`);
  return session?.email;
}

export async function endSiteSession(
  {db}: Context,
  token: string,
): Promise<void> {
  await db.query(
    sql`DELETE FROM site_sessions WHERE token_hash = ${computeHash(token)}`,
  );
}
