import {formatDay} from './dates';

interface BirthdayParts {
  year: number | null;
  month: number;
  day: number;
}

const BIRTHDAY_PATTERN = /^(?:(\d{4})|-)-(\d{2})-(\d{2})$/;
const EARLIEST_BIRTH_YEAR = 1900;
/** Stands in for a missing year, so that 29 February exists. */
const LEAP_YEAR = 2000;

/** Parses "1990-03-01" or "--03-01". Returns undefined if no such date exists. */
export function parseBirthday(birthday: string): BirthdayParts | undefined {
  const match = BIRTHDAY_PATTERN.exec(birthday);
  if (!match) return undefined;

  const year = match[1] ? Number(match[1]) : null;
  const month = Number(match[2]);
  const day = Number(match[3]);
  if (year !== null && year < EARLIEST_BIRTH_YEAR) return undefined;

  const date = new Date(Date.UTC(year ?? LEAP_YEAR, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? {year, month, day} : undefined;
}

/** "1 March 1990", or "1 March" without a year. */
export function formatBirthday(birthday: string): string {
  return birthday.startsWith('--')
    ? formatDay(birthday.replace('-', String(LEAP_YEAR)), 'd MMMM')
    : formatDay(birthday);
}

/** The inverse of `parseBirthday`. It does not validate. */
export function serializeBirthday({year, month, day}: BirthdayParts): string {
  const monthAndDay = [month, day].map(part => String(part).padStart(2, '0'));
  return [year ?? '-', ...monthAndDay].join('-');
}
