import {addHours, addMinutes, subMinutes} from 'date-fns';
import {once, range} from 'es-toolkit';
import {checkInTicket} from '../../server/src/features/events/checkIn';
import {createEvent} from '../../server/src/features/events/events';
import {
  cancelTicket,
  registerGuest,
} from '../../server/src/features/events/tickets';
import type {DemoEvent, DemoShop} from './types';
import {pickVisitTime} from './visitTimes';

const REGISTRATION_DAYS = 14;
const EVENT_CAPACITY = 30;

export function planEvent(
  shop: DemoShop,
  {title, daysAhead, guestCount}: DemoEvent,
): void {
  const {context, faker, timeline} = shop;
  const {brand} = shop.owner;
  const startsAt = timeline.getTime(-daysAhead, '18:30');
  const getEvent = once(() =>
    createEvent(context, brand, {
      title,
      startsAt,
      endsAt: addHours(startsAt, 2),
      place: brand.contact,
      capacity: EVENT_CAPACITY,
    }),
  );

  for (const index of range(guestCount)) {
    const guestName = `${faker.person.firstName()} ${faker.person.lastName()}`;
    const getTicket = once(async () =>
      registerGuest(context, brand, (await getEvent()).id, {guestName}),
    );
    const daysAgo =
      Math.max(0, -daysAhead) +
      faker.number.int({min: 1, max: REGISTRATION_DAYS});
    const registeredAt = pickVisitTime(shop, daysAgo);
    timeline.addStep(registeredAt, getTicket);

    // Half of today's tickets stay unused, so that there are some to scan at any hour.
    const arrivalShare = daysAhead === 0 ? 0.5 : 0.85;
    if (index === guestCount - 1) {
      timeline.addStep(addMinutes(registeredAt, 90), async () =>
        cancelTicket(context, brand, (await getTicket()).id),
      );
    } else if (index < guestCount * arrivalShare) {
      timeline.addStep(subMinutes(startsAt, faker.number.int(25)), async () =>
        checkInTicket(context, brand, (await getTicket()).code),
      );
    }
  }
}
