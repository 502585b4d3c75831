import {millisecondsInDay} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

// An instant is an ISO string with the brand's UTC offset, as "2027-01-07T09:14:00+01:00".
// Its text is the brand's wall clock, so reading it needs no time-zone data.
// A day is "2027-01-07".

/** The brand's day on which `instant` falls. */
export function getDay(instant: string): string {
  return instant.slice(0, 10);
}

export function shiftDay(day: string, dayCount: number): string {
  return getDay(
    new Date(Date.parse(day) + dayCount * millisecondsInDay).toISOString(),
  );
}

/** Counts both ends. */
export function countRangeDays({from, to}: {from: string; to: string}): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay + 1;
}

/** Formats the day with a date-fns `pattern`: "7 January 2027" by default. */
export function formatDay(
  dayOrInstant: string,
  pattern = 'd MMMM yyyy',
): string {
  return format(parseISO(getDay(dayOrInstant)), pattern);
}

/** "09:14". */
export function formatTime(instant: string): string {
  return instant.slice(11, 16);
}
