import {mdiMagnify, mdiTicketOutline} from '@mdi/js';
import {
  type BrandEvent,
  MAX_NAME_LENGTH,
  type Page,
  type TicketQuery,
} from '@stampwell/domain';
import type {TicketRow} from '../../../features/events/ticketQueries';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Panel} from '../../components/Panel';
import {buildEventPath} from '../../paths';
import {Pager} from '../Pager';
import {GuestRow} from './GuestRow';

export interface GuestListProps {
  event: BrandEvent;
  query: TicketQuery;
  guests: Page<TicketRow>;
}

export function GuestList({
  event,
  query: {q = '', cursor},
  guests,
}: GuestListProps) {
  const path = buildEventPath(event);
  if (guests.items.length === 0 && !q && !cursor) {
    return (
      <Panel>
        <EmptyState icon={mdiTicketOutline} title="No guests">
          Everyone who registers, or whom you add, is listed here.
        </EmptyState>
      </Panel>
    );
  }
  return (
    <Panel title="Guests">
      <form className="search" role="search" action={path}>
        <input
          type="search"
          name="q"
          defaultValue={q}
          maxLength={MAX_NAME_LENGTH}
          placeholder="Find a guest"
          aria-label="Find a guest"
        />
        <Button variant="secondary" icon={mdiMagnify} aria-label="Search" />
      </form>
      {guests.items.length === 0 ? (
        <p className="muted">
          No guest has that name. <a href={path}>Show everyone</a>
        </p>
      ) : (
        <ul className="list">
          {guests.items.map(ticket => (
            <GuestRow key={ticket.id} event={event} ticket={ticket} />
          ))}
        </ul>
      )}
      <Pager
        path={path}
        filters={{q}}
        cursor={cursor}
        nextCursor={guests.nextCursor}
      />
    </Panel>
  );
}
