import {
  allowBlank,
  type Brand,
  emailSchema,
  nameSchema,
  parseInput,
} from '@stampwell/domain';
import {secondsInDay} from 'date-fns/constants';
import * as z from 'zod';
import type {Context} from '../../context';
import {runQueued} from '../../db/runQueued';
import {issueTicket} from '../../features/events/registration';
import type {TicketRow} from '../../features/events/ticketQueries';
import {getTicket} from '../../features/events/tickets';
import type {RateLimit} from '../../http/rateLimiter';
import type {Submission} from './handleForm';
import {runOnce} from './runOnce';

const guestSchema = z.object({
  name: nameSchema,
  email: allowBlank(emailSchema),
});

const TICKETS_PER_ADDRESS_LIMIT: RateLimit = {
  name: 'tickets-per-address',
  maxAttempts: 20,
  windowSeconds: secondsInDay,
  message:
    'Too many tickets were sent to this email address today. Use another, or leave it out.',
};

/** Issues a ticket from the public registration form or a manager's "Add a guest". */
export async function submitGuestForm(
  context: Context,
  brand: Brand,
  eventId: string,
  {values, key}: Submission,
): Promise<TicketRow> {
  const {name, email} = parseInput(guestSchema, values);
  if (email)
    await context.rateLimiter.consume(
      TICKETS_PER_ADDRESS_LIMIT,
      `${brand.id} ${email}`,
    );

  const {ticketId} = await runQueued(`registrations:${brand.id}`, () =>
    runOnce(context, brand.id, key, async tx => {
      const ticket = await issueTicket(tx, brand, eventId, {
        guestName: name,
        email,
      });
      return {ticketId: ticket.id};
    }),
  );
  return getTicket(context, brand, ticketId);
}
