import {type BrandEvent, formatTime, getDay} from '@stampwell/domain';
import {formatDayAndTime} from '../../utils/dates';
import {capitalizeText} from '../../utils/text';

/** Whether the event takes registrations and check-ins. */
export function isEventOpen({state}: BrandEvent): boolean {
  return state === 'upcoming' || state === 'today';
}

/** "Today 19:00", "3 March 19:00 – 21:00" or "3 March 19:00 – 4 March 01:00". */
export function formatEventTime({startsAt, endsAt}: BrandEvent): string {
  const start = capitalizeText(formatDayAndTime(startsAt));
  if (!endsAt) return start;
  const isSameDay = getDay(endsAt) === getDay(startsAt);
  return `${start} – ${isSameDay ? formatTime(endsAt) : formatDayAndTime(endsAt)}`;
}
