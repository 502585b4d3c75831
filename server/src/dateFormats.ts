import {tz} from '@date-fns/tz';
import type {Brand, BrandEvent} from '@stampwell/domain';
import {format, parseISO} from 'date-fns';

/** Formats any `instant` in the brand's zone, with a date-fns `pattern`. */
export function formatBrandTime(
  instant: Date | string,
  pattern: string,
  {timeZone}: Brand,
): string {
  return format(instant, pattern, {in: tz(timeZone)});
}

// Below, an instant carries the brand's UTC offset, so its text is the brand's wall clock.

/** Formats the day of `dayOrInstant` with a date-fns `pattern`: "7 January 2027" by default. */
export function formatDate(
  dayOrInstant: string,
  pattern = 'd MMMM yyyy',
): string {
  return format(parseISO(dayOrInstant.slice(0, 10)), pattern);
}

/** "19:00". */
export function formatClockTime(instant: string): string {
  return instant.slice(11, 16);
}

function formatDateTime(instant: string): string {
  return `${formatDate(instant, 'EEE d MMMM yyyy')}, ${formatClockTime(instant)}`;
}

/** "Sat 9 January 2027, 19:00 – 21:00". The end repeats the date only if it differs. */
export function formatEventTime({startsAt, endsAt}: BrandEvent): string {
  if (!endsAt) return formatDateTime(startsAt);
  const endsOnSameDay = formatDate(endsAt) === formatDate(startsAt);
  return `${formatDateTime(startsAt)} – ${endsOnSameDay ? formatClockTime(endsAt) : formatDateTime(endsAt)}`;
}
