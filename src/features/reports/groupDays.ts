import {
  type DayRange,
  formatDay,
  type Report,
  toMinorUnits,
} from '@stampwell/domain';
import {getPeriod, type PeriodUnit} from './periods';

interface Grouping {
  unit: PeriodUnit;
  axisPattern: string;
}

/** Each limit keeps a chart to about 31 bars. */
const GROUPINGS: (Grouping & {maxDayCount: number})[] = [
  {maxDayCount: 7, unit: 'day', axisPattern: 'EEE'},
  {maxDayCount: 31, unit: 'day', axisPattern: 'd MMM'},
  {maxDayCount: 184, unit: 'week', axisPattern: 'd MMM'},
  {maxDayCount: 366, unit: 'month', axisPattern: 'MMM'},
  {maxDayCount: 731, unit: 'month', axisPattern: 'MMM yyyy'},
];
const COARSEST_GROUPING: Grouping = {unit: 'quarter', axisPattern: 'MMM yyyy'};

export interface DayGroup extends DayRange {
  axisLabel: string;
  /** In minor units. */
  moneySpent: number;
  purchases: number;
  newCustomers: number;
  /** A customer who returned on two days counts twice. */
  returnVisits: number;
}

/** Sums consecutive `days` by the shortest calendar period that a chart can show legibly. */
export function groupDays(days: Report['days']): {
  unit: PeriodUnit;
  groups: DayGroup[];
} {
  const {unit, axisPattern} =
    GROUPINGS.find(({maxDayCount}) => days.length <= maxDayCount) ??
    COARSEST_GROUPING;
  const groupsByStart = new Map<string, DayGroup>();

  for (const {day, ...figures} of days) {
    const periodStart = getPeriod(unit, day).from;
    const group = groupsByStart.get(periodStart) ?? {
      from: day,
      to: day,
      axisLabel: formatDay(day, axisPattern),
      moneySpent: 0,
      purchases: 0,
      newCustomers: 0,
      returnVisits: 0,
    };
    group.to = day;
    group.moneySpent += toMinorUnits(figures.moneySpent);
    group.purchases += figures.purchases;
    group.newCustomers += figures.newCustomers;
    group.returnVisits += figures.returningCustomers;
    groupsByStart.set(periodStart, group);
  }
  return {unit, groups: [...groupsByStart.values()]};
}
