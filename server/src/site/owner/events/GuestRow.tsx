import {mdiTicketOutline} from '@mdi/js';
import type {BrandEvent} from '@stampwell/domain';
import type {TicketRow} from '../../../features/events/ticketQueries';
import {isEventOpen} from '../../../features/events/tickets';
import {buildTokenPath} from '../../../urls';
import {LinkButton} from '../../components/LinkButton';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {buildEventPath} from '../../paths';
import {TICKET_STATE_PILLS} from './statePills';

interface GuestRowProps {
  event: BrandEvent;
  ticket: TicketRow;
}

export function GuestRow({event, ticket}: GuestRowProps) {
  const {id, guestName, email, state, token} = ticket;
  return (
    <ListRow icon={mdiTicketOutline} title={guestName} detail={email}>
      {state === 'registered' && isEventOpen(event) && (
        <>
          <LinkButton
            variant="text"
            href={buildTokenPath('ticket', token)}
            target="_blank"
            aria-label={`Ticket of ${guestName}`}>
            Ticket
          </LinkButton>
          <LinkButton
            variant="text"
            href={buildEventPath(event, 'tickets', id, 'cancel')}
            aria-label={`Cancel the ticket of ${guestName}`}>
            Cancel
          </LinkButton>
        </>
      )}
      <Pill {...TICKET_STATE_PILLS[state]} />
    </ListRow>
  );
}
