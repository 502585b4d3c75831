import {Refusal, REFUSALS} from '@stampwell/domain';
import {subHours} from 'date-fns';
import sql, {empty, type Sql} from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import type {Context} from '../../context';
import {isConstraintViolation} from '../../db/errors';
import {PAGE_FETCH_LIMIT, type TimeCursor} from '../../db/pagination';
import {computeHmac} from '../../secrets';

export interface LoginRow {
  id: string;
  brandId: string;
  name: string;
  active: boolean;
  failedAttempts: number;
  lockedUntil: Date | null;
  createdAt: Date;
}

export interface LoginInput {
  name: string;
  pin: string;
  active: boolean;
}

function hashPin({settings}: Context, brandId: string, pin: string): Buffer {
  return computeHmac(settings.secret, 'pin', brandId, pin);
}

function translatePinConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'staff_logins_unique_pin')) throw error;
  const [, message] = REFUSALS.pin_taken;
  throw new Refusal('pin_taken', message, {fields: {pin: message}});
}

function selectLogins({clock}: Context, brandId: string): Sql {
  const now = clock.now();
  return sql`
    SELECT id, brand_id AS "brandId", name, active, created_at AS "createdAt",
      CASE WHEN locked_until > ${now} THEN locked_until END AS "lockedUntil",
      (SELECT count(*) FROM pin_failures f
        WHERE f.brand_id = l.brand_id AND f.staff_id = l.id AND f.failed_at > ${subHours(now, 1)}
      ) AS "failedAttempts"
    FROM staff_logins l
    WHERE brand_id = ${brandId}`;
}

export function findLogin(context: Context, brandId: string, id: string) {
  return context.db.queryFirst<LoginRow>(
    sql`${selectLogins(context, brandId)} AND id = ${id}`,
  );
}

export function findLoginByPin(context: Context, brandId: string, pin: string) {
  return context.db.queryFirst<LoginRow>(
    sql`${selectLogins(context, brandId)} AND pin_hash = ${hashPin(context, brandId, pin)}`,
  );
}

export function findLoginPage(
  context: Context,
  brandId: string,
  after?: TimeCursor,
) {
  return context.db.query<LoginRow>(sql`
    ${selectLogins(context, brandId)}
    ${after ? sql`AND (created_at, id) > (${after.time}, ${after.id})` : empty}
    ORDER BY created_at, id LIMIT ${PAGE_FETCH_LIMIT}`);
}

export async function insertLogin(
  context: Context,
  brandId: string,
  {name, pin, active}: LoginInput,
): Promise<string> {
  const id = generateId();
  const statement = sql`
    INSERT INTO staff_logins (id, brand_id, name, pin_hash, active, created_at)
    VALUES (${id}, ${brandId}, ${name}, ${hashPin(context, brandId, pin)}, ${active}, ${context.clock.now()})`;
  await context.db.query(statement).catch(translatePinConflict);
  return id;
}

export async function saveLoginChanges(
  context: Context,
  brandId: string,
  id: string,
  {name, pin, active}: Partial<LoginInput>,
): Promise<void> {
  const statement = sql`
    UPDATE staff_logins SET
      name = coalesce(${name}, name),
      pin_hash = coalesce(${pin && hashPin(context, brandId, pin)}, pin_hash),
      active = coalesce(${active}, active)
    WHERE id = ${id} AND brand_id = ${brandId}`;
  await context.db.query(statement).catch(translatePinConflict);
}
