import type {Brand, TicketState} from '@stampwell/domain';
import sql, {empty} from 'sql-template-tag';
import type {Context} from '../../context';
import {getEvent} from '../events/events';
import {type CsvFile, EXPORT_BATCH_SIZE, formatLocalTime} from './csv';
import {buildFileName} from './fileName';

interface ExportedGuest {
  id: string;
  guestName: string;
  searchName: string;
  email: string | null;
  code: string;
  state: TicketState;
  createdAt: Date;
  arrivedAt: Date | null;
  customerId: string | null;
}

function fetchGuests({db}: Context, eventId: string, after?: ExportedGuest) {
  return db.query<ExportedGuest>(sql`
    SELECT id, guest_name AS "guestName", search_name AS "searchName", email, code, state,
      created_at AS "createdAt", arrived_at AS "arrivedAt", customer_id AS "customerId"
    FROM tickets
    WHERE event_id = ${eventId}
      ${after ? sql`AND (search_name, id) > (${after.searchName}, ${after.id})` : empty}
    ORDER BY search_name, id LIMIT ${EXPORT_BATCH_SIZE}`);
}

export async function buildGuestExport(
  context: Context,
  brand: Brand,
  eventId: string,
): Promise<CsvFile<ExportedGuest>> {
  const event = await getEvent(context, brand, eventId);
  return {
    fileName: buildFileName(context, brand, `${event.title} guests`),
    columns: [
      {heading: 'Name', getValue: guest => guest.guestName},
      {heading: 'Email', getValue: guest => guest.email},
      {heading: 'Ticket code', getValue: guest => guest.code},
      {heading: 'Status', getValue: guest => guest.state},
      {
        heading: 'Registered at',
        getValue: guest => formatLocalTime(guest.createdAt, brand),
      },
      {
        heading: 'Arrived at',
        getValue: guest => formatLocalTime(guest.arrivedAt, brand),
      },
      {heading: 'Customer ID', getValue: guest => guest.customerId},
    ],
    fetchBatch: lastRow => fetchGuests(context, event.id, lastRow),
  };
}
