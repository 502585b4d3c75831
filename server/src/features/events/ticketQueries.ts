import {
  type Brand,
  idSchema,
  type Page,
  type Ticket,
  TICKET_CODE_PREFIX,
  TICKET_CODE_RANDOM_LENGTH,
  type TicketQuery,
  type TicketState,
} from '@stampwell/domain';
import sql, {empty, type Sql} from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import {formatInstant} from '../../brandTime';
import type {Database} from '../../db/database';
import {matchSearchName, toSearchName} from '../../db/nameSearch';
import {buildPage, decodeCursor, PAGE_FETCH_LIMIT} from '../../db/pagination';
import {generateCode, generateToken} from '../../secrets';
import {ERASED_NAME} from '../customers/queries';

export interface Guest {
  guestName: string;
  email?: string | null;
  customerId?: string | null;
}

export interface TicketRow extends Omit<Ticket, 'arrivedAt'> {
  brandId: string;
  email: string | null;
  /** The secret in the ticket page's URL. */
  token: string;
  arrivedAt: Date | null;
  /** The guest was a customer who has been deleted. */
  isErased: boolean;
}

const TICKET_COLUMNS = sql`
  id, brand_id AS "brandId", event_id AS "eventId", customer_id AS "customerId",
  guest_name AS "guestName", email, code, token, state, arrived_at AS "arrivedAt",
  guest_name = ${ERASED_NAME} AND search_name = '' AS "isErased"`;

export function toTicket(
  {id, eventId, customerId, guestName, code, state, arrivedAt}: TicketRow,
  {timeZone}: Brand,
): Ticket {
  return {
    id,
    eventId,
    customerId,
    guestName,
    code,
    state,
    arrivedAt: arrivedAt && formatInstant(arrivedAt, timeZone),
  };
}

export function findTicket(db: Database, brandId: string, id: string) {
  return db.queryFirst<TicketRow>(
    sql`SELECT ${TICKET_COLUMNS} FROM tickets WHERE id = ${id} AND brand_id = ${brandId}`,
  );
}

export function findTicketByCode(db: Database, brandId: string, code: string) {
  return db.queryFirst<TicketRow>(
    sql`SELECT ${TICKET_COLUMNS} FROM tickets WHERE code = ${code} AND brand_id = ${brandId}`,
  );
}

export function findTicketByToken(db: Database, token: string) {
  return db.queryFirst<TicketRow>(
    sql`SELECT ${TICKET_COLUMNS} FROM tickets WHERE token = ${token}`,
  );
}

export async function findTicketPage(
  db: Database,
  eventId: string,
  {state, q, cursor}: TicketQuery,
): Promise<Page<TicketRow>> {
  const afterId = decodeCursor(cursor, idSchema);
  const isAfter = sql`(search_name, id) > (SELECT search_name, id FROM tickets WHERE id = ${afterId} AND event_id = ${eventId})`;
  const rows = await db.query<TicketRow>(sql`
    SELECT ${TICKET_COLUMNS} FROM tickets
    WHERE event_id = ${eventId}
      ${state ? sql`AND state = ${state}` : empty}
      ${q ? sql`AND ${matchSearchName(q)}` : empty}
      ${afterId ? sql`AND ${isAfter}` : empty}
    ORDER BY search_name, id LIMIT ${PAGE_FETCH_LIMIT}`);
  return buildPage(
    rows,
    row => row,
    row => row.id,
  );
}

export function insertTicket(
  db: Database,
  brandId: string,
  eventId: string,
  guest: Guest,
  now: Date,
) {
  const code = TICKET_CODE_PREFIX + generateCode(TICKET_CODE_RANDOM_LENGTH);
  return db.queryOne<TicketRow>(sql`
    INSERT INTO tickets (id, brand_id, event_id, customer_id, guest_name, search_name, email,
      code, token, state, created_at)
    VALUES (${generateId()}, ${brandId}, ${eventId}, ${guest.customerId}, ${guest.guestName},
      ${toSearchName(guest.guestName)}, ${guest.email}, ${code}, ${generateToken()}, 'registered', ${now})
    RETURNING ${TICKET_COLUMNS}`);
}

export function saveTicketState(
  db: Database,
  id: string,
  state: TicketState,
  arrivedAt: Date | null = null,
) {
  return db.queryOne<TicketRow>(sql`
    UPDATE tickets SET state = ${state}, arrived_at = ${arrivedAt} WHERE id = ${id}
    RETURNING ${TICKET_COLUMNS}`);
}

/** The condition that a ticket is linked to the customer, or is unlinked and has both their name and their email. */
export function matchCustomerTickets(
  customerId: string,
  isSelfService = false,
): Sql {
  // Anyone can join under a guest's name and email, and must not cancel that guest's ticket by leaving.
  return sql`id IN (
    SELECT id FROM tickets WHERE customer_id = ${customerId}
    UNION ALL
    SELECT t.id FROM customers c JOIN tickets t USING (brand_id, email, search_name)
    WHERE c.id = ${customerId} AND t.customer_id IS NULL
      ${isSelfService ? sql`AND t.state <> 'registered'` : empty})`;
}

/** Locks the events of the tickets that match `condition`, in id order. */
export function lockTicketEventRows(db: Database, condition: Sql) {
  return db.query<{id: string}>(sql`
    SELECT id FROM events WHERE id IN (SELECT event_id FROM tickets WHERE ${condition})
    ORDER BY id FOR NO KEY UPDATE`);
}

/** Links the tickets of the customer `sourceId` to `targetId`, by default to that same customer. */
export async function linkTickets(
  db: Database,
  sourceId: string,
  targetId = sourceId,
): Promise<void> {
  await db.query(
    sql`UPDATE tickets SET customer_id = ${targetId} WHERE ${matchCustomerTickets(sourceId)}`,
  );
}

export function eraseTicketRows(db: Database, condition: Sql) {
  return db.query<{id: string}>(sql`
    UPDATE tickets SET guest_name = ${ERASED_NAME}, search_name = '', email = NULL, customer_id = NULL,
      state = CASE state WHEN 'registered' THEN 'cancelled' ELSE state END
    WHERE ${condition}
    RETURNING id`);
}
