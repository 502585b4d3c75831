import {type BrandEvent, formatCount} from '@stampwell/domain';
import {useState} from 'react';
import {useQuery} from '../../../hooks/useQuery';
import {useApi} from '../../../store/context';
import {joinDetails} from '../../../utils/text';

function describeArrivals({
  title,
  arrivedCount,
  registeredCount,
}: BrandEvent): string {
  // The count comes first, because a long title is cut short.
  return joinDetails(
    `${formatCount(arrivedCount)} of ${formatCount(registeredCount)} arrived`,
    title,
  );
}

/** The running count at the door, for the last scanned ticket's event or else today's first. */
export function useArrivalCount() {
  const {data, updatedAt = 0} = useQuery(
    useApi().events.listTodaysEvents,
    undefined,
  );
  const [lastScan, setLastScan] = useState<{
    event: BrandEvent;
    receivedAt: number;
  }>();

  function findCurrentEvent() {
    if (!lastScan) return data?.items[0];
    const listedEvent = data?.items.find(({id}) => id === lastScan.event.id);
    // Other doors move the count too, so the newer copy wins.
    return listedEvent && updatedAt > lastScan.receivedAt
      ? listedEvent
      : lastScan.event;
  }

  const currentEvent = findCurrentEvent();
  return {
    arrivalText: currentEvent
      ? describeArrivals(currentEvent)
      : data && 'No event today',
    trackEvent: (event: BrandEvent) =>
      setLastScan({event, receivedAt: Date.now()}),
  };
}
