import {
  Refusal,
  type Role,
  type Session,
  type SignInResult,
} from '@stampwell/domain';
import {addDays} from 'date-fns';
import sql, {type Sql} from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import type {Context} from '../../context';
import {defineLookup} from '../../db/lookup';
import {disconnectSession} from '../../live/liveServer';
import {computeHash, generateToken} from '../../secrets';
import {getCachedBrand} from '../brands/brandCache';
import {listMemberships} from '../brands/memberQueries';
import {type Actor, splitActorId} from './actor';

const SESSION_LIFETIME_DAYS = 30;

export interface AuthenticatedSession {
  id: string;
  actor: Actor;
}

interface SessionRow {
  id: string;
  brandId: string;
  brandVersion: number;
  userId: string;
  name: string;
  role: Role;
}

const sessionLookup = defineLookup<{tokenHash: string; now: Date}, SessionRow>(
  'find-sessions',
  sql`"tokenHash" text, now timestamptz`,
  sql`
    SELECT s.id, s.brand_id AS "brandId", b.version AS "brandVersion",
      coalesce(l.id, m.id) AS "userId", coalesce(l.name, m.email) AS name,
      coalesce(m.role, 'staff') AS role
    FROM sessions s
    JOIN brands b ON b.id = s.brand_id
    LEFT JOIN staff_logins l ON l.id = s.staff_id
    LEFT JOIN members m ON m.id = s.member_id
    WHERE s.token_hash = decode(input."tokenHash", 'hex') AND s.expires_at > input.now
      AND coalesce(l.active, m.removed_at IS NULL)`,
);

export async function authenticate(
  context: Context,
  token: string | undefined,
): Promise<AuthenticatedSession> {
  if (!token) throw new Refusal('unauthorized');
  const row = await context.db.runBatched(sessionLookup, {
    tokenHash: computeHash(token).toString('hex'),
    now: context.clock.now(),
  });
  if (!row) throw new Refusal('unauthorized');

  const brand = await getCachedBrand(context, row.brandId, row.brandVersion);
  return {
    id: row.id,
    actor: {id: row.userId, name: row.name, role: row.role, brand},
  };
}

export async function describeSession(
  {db, settings}: Context,
  {id, name, role, brand}: Actor,
): Promise<Session> {
  const memberships = role === 'staff' ? [] : await listMemberships(db, name);
  return {
    role,
    brand,
    user: {id, name},
    memberships: memberships.map(membership => ({
      brandId: membership.brandId,
      brandName: membership.brandName,
      role: membership.role,
    })),
    websiteUrl: settings.publicUrl,
  };
}

export async function startSession(
  context: Context,
  actor: Actor,
): Promise<SignInResult> {
  const token = generateToken();
  const {staffId, memberId} = splitActorId(actor);
  const expiresAt = addDays(context.clock.now(), SESSION_LIFETIME_DAYS);
  await context.db.query(sql`
    INSERT INTO sessions (id, brand_id, token_hash, staff_id, member_id, expires_at)
    VALUES (${generateId()}, ${actor.brand.id}, ${computeHash(token)}, ${staffId}, ${memberId}, ${expiresAt})`);
  return {token, ...(await describeSession(context, actor))};
}

/** The app asks for its session whenever it opens, so a till in daily use never expires mid-shift. */
export async function renewSession(
  {db, clock}: Context,
  sessionId: string,
): Promise<void> {
  const expiresAt = addDays(clock.now(), SESSION_LIFETIME_DAYS);
  await db.query(
    sql`UPDATE sessions SET expires_at = ${expiresAt} WHERE id = ${sessionId}`,
  );
}

async function endSessionsWhere(
  context: Context,
  condition: Sql,
): Promise<void> {
  const sessions = await context.db.query<{id: string}>(
    sql`DELETE FROM sessions WHERE ${condition} RETURNING id`,
  );
  for (const session of sessions) disconnectSession(context, session.id);
}

export function endSession(context: Context, sessionId: string): Promise<void> {
  return endSessionsWhere(context, sql`id = ${sessionId}`);
}

/** Ends every session of a member or staff login. */
export function endUserSessions(
  context: Context,
  userId: string,
): Promise<void> {
  return endSessionsWhere(
    context,
    sql`coalesce(staff_id, member_id) = ${userId}`,
  );
}
