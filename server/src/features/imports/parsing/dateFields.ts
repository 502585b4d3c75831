import {addDays} from 'date-fns/addDays';
import {millisecondsInHour} from 'date-fns/constants';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {DATE_NOTATION, resolveValue} from './conventions';
import {hasHiddenYear, readTimeOfDay} from './dates';
import {buildProblem, type FieldValue, type Row} from './row';

export function readBirthday(row: Row): string | null {
  const value = row.findValue('birthday');
  if (!value) return null;

  const birthday = resolveValue(row, DATE_NOTATION, value);
  if (hasHiddenYear(value.cell)) return birthday.replace(/^\d{4}/, '-');
  if (birthday > row.context.today)
    throw buildProblem(value, 'is in the future.');
  return birthday;
}

export function readDay(row: Row, value: FieldValue): string {
  const day = resolveValue(row, DATE_NOTATION, value);
  if (day.startsWith('--')) throw buildProblem(value, 'has no year.');
  return day;
}

/** A time without a UTC offset is read in the brand's zone. */
function readInstant(row: Row, value: FieldValue): Date {
  const day = readDay(row, value);
  const {time, utcOffset} = readTimeOfDay(value.cell);
  const parsed = parseISO(`${day}T${time}${utcOffset ?? 'Z'}`);
  if (!isValid(parsed))
    throw buildProblem(value, 'has a time of day that does not exist.');
  if (utcOffset) return parsed;

  const hourStart = row.context.getHourStart(`${day}T${time.slice(0, 2)}`);
  return new Date(
    hourStart.getTime() + (parsed.getTime() % millisecondsInHour),
  );
}

/** As ISO text. */
export function readPastInstant(
  row: Row,
  field: 'createdAt' | 'lastVisitAt',
): string | null {
  const value = row.findValue(field);
  if (!value) return null;

  const {now} = row.context;
  const instant = readInstant(row, value);
  if (instant <= now) return instant.toISOString();
  // A file written today in another zone can be some hours ahead of the brand's clock.
  if (instant < addDays(now, 1)) return now.toISOString();
  throw buildProblem(value, 'is in the future.');
}
