import {tz} from '@date-fns/tz';
import {
  type Brand,
  type BrandEvent,
  formatDay,
  formatTime,
} from '@stampwell/domain';
import {format} from 'date-fns';

/** Formats any `instant` in the brand's zone, with a date-fns `pattern`. */
export function formatBrandTime(
  instant: Date | string,
  pattern: string,
  {timeZone}: Brand,
): string {
  return format(instant, pattern, {in: tz(timeZone)});
}

function formatDateTime(instant: string): string {
  return `${formatDay(instant, 'EEE d MMMM yyyy')}, ${formatTime(instant)}`;
}

/** "Sat 9 January 2027, 19:00 – 21:00". The end repeats the date only if it differs. */
export function formatEventTime({startsAt, endsAt}: BrandEvent): string {
  if (!endsAt) return formatDateTime(startsAt);
  const endsOnSameDay = formatDay(endsAt) === formatDay(startsAt);
  return `${formatDateTime(startsAt)} – ${endsOnSameDay ? formatTime(endsAt) : formatDateTime(endsAt)}`;
}
