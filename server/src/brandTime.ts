import {getDay} from '@stampwell/domain';
import {TZDate, tzOffset} from '@date-fns/tz';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {LRUCache} from 'lru-cache';

/** By zone and UTC day, for the days on which the offset does not change. */
const offsetCache = new LRUCache<string, number>({max: 20_000});

/** Cached, because each Intl look-up takes longer than the rest of formatting an instant. */
function getOffsetMinutes(instant: Date, timeZone: string): number {
  const dayIndex = Math.floor(instant.getTime() / millisecondsInDay);
  const key = `${timeZone} ${dayIndex}`;
  const cachedOffset = offsetCache.get(key);
  if (cachedOffset !== undefined) return cachedOffset;

  const offset = Math.trunc(tzOffset(timeZone, instant));
  const dayStart = new Date(dayIndex * millisecondsInDay);
  const dayEnd = new Date((dayIndex + 1) * millisecondsInDay);
  if (tzOffset(timeZone, dayStart) === tzOffset(timeZone, dayEnd))
    offsetCache.set(key, offset);
  return offset;
}

function formatOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  const parts = [Math.floor(magnitude / 60), magnitude % 60];
  return (
    (offsetMinutes < 0 ? '-' : '+') +
    parts.map(part => String(part).padStart(2, '0')).join(':')
  );
}

/** ISO 8601 with the zone's offset. It avoids TZDate, which looks the offset up several times. */
export function formatInstant(value: Date | string, timeZone: string): string {
  const instant = new Date(value);
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  const wallClock = new Date(
    instant.getTime() + offsetMinutes * millisecondsInMinute,
  );
  return wallClock.toISOString().replace('Z', formatOffset(offsetMinutes));
}

/** The calendar day of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDay(instant: Date, timeZone: string): string {
  return getDay(formatInstant(instant, timeZone));
}

/** The hour, 0 to 23, that clocks in `timeZone` show at `instant`. */
export function getLocalHour(instant: Date, timeZone: string): number {
  return Number(formatInstant(instant, timeZone).slice(11, 13));
}

/** The instant at which clocks in `timeZone` show `time` (HH:MM) on `day` (YYYY-MM-DD). */
export function parseLocalTime(
  day: string,
  time: string,
  timeZone: string,
): Date {
  const fields = new Date(`${day}T${time}Z`);
  const local = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
  return new Date(local.getTime());
}
