import {
  type Brand,
  brandInputSchema,
  emailSchema,
  nameSchema,
  parseInput,
  Refusal,
  titleSchema,
} from '@stampwell/domain';
import {min} from 'date-fns';
import * as z from 'zod';
import {parseLocalTime} from '../server/src/brandTime';
import {systemClock} from '../server/src/clock';
import {type Context, runInTransaction} from '../server/src/context';
import {migrateDatabase} from '../server/src/db/migrate';
import {createBrand} from '../server/src/features/brands/service';
import {createEvent, getEvent} from '../server/src/features/events/events';
import {toTicket} from '../server/src/features/events/ticketQueries';
import {registerGuest} from '../server/src/features/events/tickets';
import {createLogger} from '../server/src/logger';
import {openContext} from '../server/src/openContext';
import {buildTokenUrl} from '../server/src/urls';
import {AdjustableClock} from './adjustableClock';
import {readDevSettings} from './devSettings';
import {exitWithError} from './exitWithError';

const USAGE = `Usage: npm run -s dev:brand -- '{"name": "Marigold Coffee", "ownerEmail": "owner@example.com"}'`;
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

const eventInputSchema = z.object({
  title: titleSchema,
  startsAt: z.iso.datetime({
    offset: true,
    local: true,
    error: 'startsAt must be an ISO 8601 time, such as 2027-03-01T18:00:00Z.',
  }),
  guests: z.array(nameSchema).default([]),
});

const argumentSchema = brandInputSchema.extend({
  ownerEmail: emailSchema,
  events: z.array(eventInputSchema).default([]),
});

function parseJsonArgument(argument = ''): unknown {
  try {
    return JSON.parse(argument);
  } catch {
    throw new Refusal('invalid_input', `The argument is not JSON.\n${USAGE}`);
  }
}

/** A time without a UTC offset is in the brand's zone. */
function parseStartTime(text: string, {timeZone}: Brand): Date {
  return UTC_OFFSET_PATTERN.test(text)
    ? new Date(text)
    : parseLocalTime(text.slice(0, 10), text.slice(11), timeZone);
}

async function createEventWithGuests(
  context: Context,
  brand: Brand,
  input: z.infer<typeof eventInputSchema>,
) {
  const startsAt = parseStartTime(input.startsAt, brand);
  const {id} = await createEvent(context, brand, {
    title: input.title,
    startsAt,
    endsAt: null,
    place: null,
    capacity: null,
  });

  // The guests of a past event registered while it was still open.
  const clock = new AdjustableClock();
  clock.set(min([startsAt, context.clock.now()]));
  const tickets = [];
  for (const guestName of input.guests) {
    const ticket = await registerGuest({...context, clock}, brand, id, {
      guestName,
    });
    tickets.push({
      ...toTicket(ticket, brand),
      url: buildTokenUrl(context.settings, 'ticket', ticket.token),
    });
  }
  return {...(await getEvent(context, brand, id)), tickets};
}

async function main() {
  const input = parseInput(argumentSchema, parseJsonArgument(process.argv[2]));
  const settings = readDevSettings();
  await migrateDatabase(settings.databaseUrl);
  const context = await openContext({
    settings,
    clock: systemClock,
    logger: createLogger('error', process.stderr),
  });

  const output = await runInTransaction(context, async tx => {
    const {brand} = await createBrand(tx, input.ownerEmail, input);
    const events = [];
    for (const event of input.events) {
      events.push(await createEventWithGuests(tx, brand, event));
    }
    return {...brand, events};
  });
  console.log(JSON.stringify(output));
  await context.close();
}

main().catch(exitWithError);
