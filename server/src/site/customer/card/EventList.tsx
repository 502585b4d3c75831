import {mdiCalendarStarOutline} from '@mdi/js';
import {formatEventTime} from '../../../dateFormats';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import type {CardEvent} from '../../../features/events/registration';
import {findRegistrationRefusal} from '../../../features/events/tickets';
import {buildTokenPath} from '../../../urls';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';
import {Pill, type PillProps} from '../../components/Pill';
import {getUrlPath} from '../../paths';

function describeAvailability({event, ticketToken}: CardEvent): PillProps {
  if (ticketToken) return {tone: 'success', label: 'Your ticket'};
  return findRegistrationRefusal(event)
    ? {tone: 'warning', label: 'Full'}
    : {tone: 'info', label: 'Register'};
}

interface EventListProps {
  card: ActiveCard;
  events: CardEvent[];
}

export function EventList({card, events}: EventListProps) {
  if (events.length === 0) return null;

  function buildHref({event, ticketToken}: CardEvent): string {
    return ticketToken
      ? buildTokenPath('ticket', ticketToken)
      : `${getUrlPath(card.url)}/events/${event.id}`;
  }

  return (
    <Panel title="Events">
      <ul className="list">
        {events.map(item => (
          <ListRow
            key={item.event.id}
            icon={mdiCalendarStarOutline}
            title={item.event.title}
            detail={formatEventTime(item.event)}
            href={buildHref(item)}>
            <Pill {...describeAvailability(item)} />
          </ListRow>
        ))}
      </ul>
    </Panel>
  );
}
