import {mdiCalendarClockOutline, mdiMapMarkerOutline} from '@mdi/js';
import type {BrandEvent} from '@stampwell/domain';
import {formatEventTime} from '../../dateFormats';
import {Icon} from './Icon';

interface EventFactsProps {
  event: BrandEvent;
}

export function EventFacts({event}: EventFactsProps) {
  return (
    <ul className="facts">
      <li>
        <Icon path={mdiCalendarClockOutline} />
        {formatEventTime(event)}
      </li>
      {event.place && (
        <li>
          <Icon path={mdiMapMarkerOutline} />
          <bdi>{event.place}</bdi>
        </li>
      )}
    </ul>
  );
}
