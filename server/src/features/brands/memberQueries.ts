import sql from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import type {Database} from '../../db/database';

export interface Membership {
  id: string;
  email: string;
  role: 'owner' | 'manager';
  brandId: string;
  brandName: string;
}

const SELECT_MEMBERSHIPS = sql`
  SELECT m.id, m.email, m.role, m.brand_id AS "brandId", b.name AS "brandName"
  FROM members m JOIN brands b ON b.id = m.brand_id
  WHERE m.removed_at IS NULL`;

/**
 * The brands of an address, most recently used or created first. Being added as a manager
 * does not count, so that another owner cannot change which brand a sign-in opens.
 */
export function listMemberships(db: Database, email: string) {
  return db.query<Membership>(sql`
    ${SELECT_MEMBERSHIPS} AND m.email = ${email}
    ORDER BY m.last_signed_in_at DESC NULLS LAST, m.id DESC`);
}

/** The members of a brand, owner first. */
export function listMembers(db: Database, brandId: string) {
  return db.query<Membership>(sql`
    ${SELECT_MEMBERSHIPS} AND m.brand_id = ${brandId} ORDER BY m.role = 'manager', m.email`);
}

export async function insertOwner(
  db: Database,
  brandId: string,
  email: string,
  now: Date,
): Promise<string> {
  const id = generateId();
  await db.query(sql`
    INSERT INTO members (id, brand_id, email, role, created_at, last_signed_in_at)
    VALUES (${id}, ${brandId}, ${email}, 'owner', ${now}, ${now})`);
  return id;
}

/** Adds or restores a manager. Returns undefined if the address is already a member. */
export function insertManager(
  db: Database,
  brandId: string,
  email: string,
  now: Date,
) {
  return db.queryFirst<{id: string}>(sql`
    INSERT INTO members (id, brand_id, email, role, created_at)
    VALUES (${generateId()}, ${brandId}, ${email}, 'manager', ${now})
    ON CONFLICT (email, brand_id) DO UPDATE SET removed_at = NULL WHERE members.removed_at IS NOT NULL
    RETURNING id`);
}

export function markManagerRemoved(
  db: Database,
  brandId: string,
  id: string,
  now: Date,
) {
  return db.queryFirst<{id: string}>(sql`
    UPDATE members SET removed_at = coalesce(removed_at, ${now})
    WHERE id = ${id} AND brand_id = ${brandId} AND role = 'manager'
    RETURNING id`);
}

export async function recordMemberSignIn(
  db: Database,
  id: string,
  now: Date,
): Promise<void> {
  await db.query(
    sql`UPDATE members SET last_signed_in_at = ${now} WHERE id = ${id}`,
  );
}
