import type {Faker} from '@faker-js/faker';
import type {brandInputSchema, UpdateInput} from '@stampwell/domain';
import type * as z from 'zod';
import type {Context} from '../../server/src/context';
import type {Actor} from '../../server/src/features/auth/actor';
import type {Timeline} from './timeline';

export interface DemoLogin {
  name: string;
  pin: string;
  /** The login was switched off this many days ago. */
  leftDaysAgo?: number;
}

/** A customer on the dev page. They have one bill a visit and have redeemed nothing. */
export interface FeaturedCustomer {
  name: string;
  mobile: string;
  visitCount: number;
}

export interface DemoEvent {
  title: string;
  daysAhead: number;
  guestCount: number;
}

export interface DemoBrand {
  code: string;
  setup: z.input<typeof brandInputSchema>;
  managerEmail?: string;
  logins: DemoLogin[];
  /** The source of names, and of every random choice. */
  faker: Faker;
  /** A mobile without its last four digits. */
  mobilePrefix: string;
  customerCount: number;
  featuredCustomers: FeaturedCustomer[];
  /** In minor units. */
  menuPrices: number[];
  updates: (UpdateInput & {daysAgo: number})[];
  events: DemoEvent[];
}

/** A demo brand while its history is being written. */
export interface DemoShop extends DemoBrand {
  context: Context;
  timeline: Timeline;
  owner: Actor;
  manager: Actor;
  /** Picks a login that is active at the timeline's current time. */
  pickStaff(): Actor;
}
