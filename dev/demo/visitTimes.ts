import {addSeconds, max, subHours} from 'date-fns';
import {range} from 'es-toolkit';
import type {DemoShop} from './types';

/** The share of visits in each opening hour: a breakfast peak and a smaller one after work. */
const WEEKDAY_HOUR_WEIGHTS = [7, 18, 16, 10, 7, 6, 7, 5, 4, 6, 8, 5];
const WEEKEND_HOUR_WEIGHTS = [1, 5, 12, 18, 18, 13, 8, 5, 5, 6, 6, 3];
const OPENING_HOUR = 7;
/** Sunday first. */
const DAY_WEIGHTS = [1.3, 0.75, 0.8, 0.85, 0.9, 1.1, 1.6];
const SECONDS_IN_HOUR = 3600;

function getDayOfWeek({timeline}: DemoShop, daysAgo: number): number {
  return new Date(timeline.getDay(daysAgo)).getUTCDay();
}

export function pickVisitTime(shop: DemoShop, daysAgo: number): Date {
  const {faker, timeline} = shop;
  const isWeekend = [0, 6].includes(getDayOfWeek(shop, daysAgo));
  const weights = isWeekend ? WEEKEND_HOUR_WEIGHTS : WEEKDAY_HOUR_WEIGHTS;
  const hour = faker.helpers.weightedArrayElement(
    weights.map((weight, index) => ({weight, value: OPENING_HOUR + index})),
  );
  return addSeconds(
    timeline.getTime(daysAgo, `${String(hour).padStart(2, '0')}:00`),
    faker.number.int(SECONDS_IN_HOUR - 1),
  );
}

/** A time today within the last two hours, even if the shop is closed. */
export function pickRecentTime({faker, timeline}: DemoShop): Date {
  return faker.date.between({
    from: max([timeline.getTime(0, '00:00'), subHours(timeline.endTime, 2)]),
    to: timeline.endTime,
  });
}

/** The return visits of a customer who is a regular, an occasional guest or in between. */
export function pickReturnTimes(shop: DemoShop, joinedDaysAgo: number): Date[] {
  const {faker} = shop;
  const visitsPerDay = faker.helpers.weightedArrayElement([
    {weight: 2, value: 0.55},
    {weight: 4, value: 0.17},
    {weight: 4, value: 0.04},
  ]);
  const hasStoppedComing = faker.datatype.boolean(0.2);
  const lastDaysAgo = hasStoppedComing ? faker.number.int(joinedDaysAgo) : 0;

  return range(lastDaysAgo, joinedDaysAgo)
    .filter(daysAgo => {
      const dayWeight = DAY_WEIGHTS[getDayOfWeek(shop, daysAgo)] ?? 1;
      return faker.datatype.boolean(visitsPerDay * dayWeight);
    })
    .map(daysAgo => pickVisitTime(shop, daysAgo));
}
