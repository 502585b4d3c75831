import type {CustomerInput} from '@stampwell/domain';
import {subWeeks} from 'date-fns';
import {once, range} from 'es-toolkit';
import {createCustomer} from '../../server/src/features/customers/profile';
import {recordMenuBill, serveCustomer} from './counter';
import {HISTORY_DAYS} from './timeline';
import type {DemoShop, FeaturedCustomer} from './types';
import {pickRecentTime, pickReturnTimes, pickVisitTime} from './visitTimes';

const LAUNCH_DAYS = 10;
/** The share of customers who joined in the programme's first days. */
const LAUNCH_SHARE = 0.4;
/** These give today its figures at any hour. */
const RECENT_JOIN_COUNT = 2;
const RECENT_VISIT_COUNT = 7;
const FEATURED_VISIT_INTERVAL_DAYS = 4;

/** Creates the customer on the first call, so they join at their first visit. */
export type GetCustomerId = () => Promise<string>;

function defineCustomer(shop: DemoShop, input: CustomerInput): GetCustomerId {
  return once(async () => {
    const {id} = await createCustomer(shop.context, shop.owner.brand, input);
    return id;
  });
}

function generateProfile({faker}: DemoShop, mobile: string): CustomerInput {
  const firstName = faker.person.firstName();
  const lastName = faker.person.lastName();
  const birthDate = faker.date.birthdate().toISOString().slice(0, 10);
  const email = faker.internet.exampleEmail({firstName, lastName});
  return {
    name: `${firstName} ${lastName}`,
    mobile,
    birthday: faker.helpers.arrayElement([
      birthDate,
      `-${birthDate.slice(4)}`,
      null,
    ]),
    email: faker.helpers.arrayElement([email.toLowerCase(), null]),
  };
}

function generateCustomers(shop: DemoShop): GetCustomerId[] {
  const {faker, mobilePrefix, customerCount} = shop;
  return faker.helpers
    .uniqueArray(() => mobilePrefix + faker.string.numeric(4), customerCount)
    .map(mobile => defineCustomer(shop, generateProfile(shop, mobile)));
}

function planVisit(shop: DemoShop, getId: GetCustomerId, time: Date): void {
  shop.timeline.addStep(time, async () => serveCustomer(shop, await getId()));
}

function planVisits(
  shop: DemoShop,
  getId: GetCustomerId,
  joinedDaysAgo: number,
): void {
  planVisit(shop, getId, pickVisitTime(shop, joinedDaysAgo));
  for (const time of pickReturnTimes(shop, joinedDaysAgo)) {
    planVisit(shop, getId, time);
  }
}

function planFeaturedCustomer(
  shop: DemoShop,
  {visitCount, ...profile}: FeaturedCustomer,
): void {
  const getId = defineCustomer(shop, profile);
  shop.timeline.addStep(pickVisitTime(shop, 1), getId);
  for (const index of range(visitCount)) {
    const daysAgo = 2 + index * FEATURED_VISIT_INTERVAL_DAYS;
    shop.timeline.addStep(pickVisitTime(shop, daysAgo), async () =>
      recordMenuBill(shop, await getId()),
    );
  }
}

/** Plans every customer's visits, and returns the customers who joined at the launch. */
export function planCustomers(shop: DemoShop): GetCustomerId[] {
  const {faker} = shop;
  const laterCustomers = generateCustomers(shop);
  const todaysCustomers = laterCustomers.splice(0, RECENT_JOIN_COUNT);
  const launchCustomers = laterCustomers.splice(
    0,
    shop.customerCount * LAUNCH_SHARE,
  );

  for (const getId of launchCustomers) {
    planVisits(
      shop,
      getId,
      HISTORY_DAYS - faker.number.int({min: 1, max: LAUNCH_DAYS}),
    );
  }
  for (const getId of laterCustomers) {
    planVisits(
      shop,
      getId,
      faker.number.int({min: 1, max: HISTORY_DAYS - LAUNCH_DAYS}),
    );
  }
  for (const getId of todaysCustomers) {
    planVisit(shop, getId, pickRecentTime(shop));
  }
  for (const getId of launchCustomers.slice(0, RECENT_VISIT_COUNT)) {
    planVisit(shop, getId, pickRecentTime(shop));
    // Home compares today with the same weekday last week, up to this hour.
    planVisit(shop, getId, subWeeks(pickRecentTime(shop), 1));
  }
  for (const customer of shop.featuredCustomers) {
    planFeaturedCustomer(shop, customer);
  }
  return launchCustomers;
}
