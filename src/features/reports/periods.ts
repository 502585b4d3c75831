import {type DayRange, formatDay} from '@stampwell/domain';
import {endOfDay} from 'date-fns/endOfDay';
import {endOfISOWeek} from 'date-fns/endOfISOWeek';
import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfQuarter} from 'date-fns/endOfQuarter';
import {endOfYear} from 'date-fns/endOfYear';
import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfQuarter} from 'date-fns/startOfQuarter';
import {startOfYear} from 'date-fns/startOfYear';
import {serializeDay} from '../../utils/dates';

const PERIOD_BOUNDS = {
  day: {getStart: startOfDay, getEnd: endOfDay},
  week: {getStart: startOfISOWeek, getEnd: endOfISOWeek},
  month: {getStart: startOfMonth, getEnd: endOfMonth},
  quarter: {getStart: startOfQuarter, getEnd: endOfQuarter},
  year: {getStart: startOfYear, getEnd: endOfYear},
};

export type PeriodUnit = keyof typeof PERIOD_BOUNDS;

/** The calendar period that contains `day`. Weeks start on Monday. */
export function getPeriod(unit: PeriodUnit, day: string): DayRange {
  const {getStart, getEnd} = PERIOD_BOUNDS[unit];
  const date = parseISO(day);
  return {from: serializeDay(getStart(date)), to: serializeDay(getEnd(date))};
}

function isWholePeriod(unit: PeriodUnit, {from, to}: DayRange): boolean {
  const period = getPeriod(unit, from);
  return from === period.from && to === period.to;
}

/** The pattern of a range's first day, without the parts that its last day repeats. */
function getFirstDayPattern({from, to}: DayRange): string {
  if (to <= getPeriod('month', from).to) return 'd';
  return to <= getPeriod('year', from).to ? 'd MMM' : 'd MMM yyyy';
}

/** "Thu 7 Jan 2027", "4 – 10 Jan 2027", "January 2027" or "2027". */
export function formatRange(range: DayRange): string {
  const {from, to} = range;
  if (from === to) return formatDay(from, 'EEE d MMM yyyy');
  if (isWholePeriod('month', range)) return formatDay(from, 'MMMM yyyy');
  if (isWholePeriod('year', range)) return formatDay(from, 'yyyy');
  return `${formatDay(from, getFirstDayPattern(range))} – ${formatDay(to, 'd MMM yyyy')}`;
}
