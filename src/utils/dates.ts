import {formatTime, getDay} from '@stampwell/domain';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** The current day at the UTC offset of `instant`. */
export function getToday(instant: string): string {
  const offsetMs =
    Date.parse(instant.replace(UTC_OFFSET_PATTERN, 'Z')) - Date.parse(instant);
  return getDay(new Date(Date.now() + offsetMs).toISOString());
}

/** The inverse of date-fns's `parseISO` for a day. */
export function serializeDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "today", "yesterday", "tomorrow", "3 January", or "3 January 2025" in another year. */
export function formatRelativeDay(instant: string): string {
  const date = parseISO(getDay(instant));
  const today = parseISO(getToday(instant));
  return (
    RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, today)) ??
    format(
      date,
      date.getFullYear() === today.getFullYear() ? 'd MMMM' : 'd MMMM yyyy',
    )
  );
}

/** "today 09:14", "3 January 19:02". */
export function formatDayAndTime(instant: string): string {
  return `${formatRelativeDay(instant)} ${formatTime(instant)}`;
}

/** "09:14" today, and as `formatDayAndTime` on any other day. */
export function formatRecentTime(instant: string): string {
  return getDay(instant) === getToday(instant)
    ? formatTime(instant)
    : formatDayAndTime(instant);
}

/** 95 seconds is "1:35". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
