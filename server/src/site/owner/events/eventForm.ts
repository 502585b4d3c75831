import {
  allowBlank,
  type BrandEvent,
  defineInteger,
  defineLine,
  formatTime,
  parseInput,
  Refusal,
  titleSchema,
} from '@stampwell/domain';
import * as z from 'zod';
import {formatInstant, getLocalDay, parseLocalTime} from '../../../brandTime';
import type {EventDetails} from '../../../features/events/eventQueries';
import type {FormValues} from '../../forms/formState';
import {parseInteger} from '../../forms/parseInteger';

const MAX_PLACE_LENGTH = 200;
const MAX_CAPACITY = 1_000_000;

/** The value of a datetime-local input: "2027-01-31T19:00". */
function toLocalDateTime(instant: string): string {
  return instant.slice(0, 16);
}

function defineLocalDateTime(label: string, timeZone: string) {
  const message = `Enter the ${label} as a date and time, such as 2027-01-31 19:00.`;
  return z
    .string(message)
    .trim()
    .overwrite(text => text.replace(' ', 'T'))
    .regex(/^2\d{3}-\d\d-\d\dT\d\d:\d\d(:00)?$/, message)
    .pipe(z.iso.datetime({local: true, error: message}))
    .transform((text, issues) => {
      const time = formatTime(text);
      const instant = parseLocalTime(text.slice(0, 10), time, timeZone);
      // A time in a daylight-saving gap resolves to an instant with another wall-clock time.
      if (formatTime(formatInstant(instant, timeZone)) !== time) {
        issues.addIssue(
          `There is no ${time} on that day, because the clocks go forward. Choose another time.`,
        );
      }
      return instant;
    });
}

/** Reads the event form, whose times are wall-clock times in `timeZone`. */
export function parseEventForm(
  values: FormValues,
  timeZone: string,
): EventDetails {
  const schema = z.object({
    title: titleSchema,
    startsAt: defineLocalDateTime('start', timeZone),
    endsAt: defineLocalDateTime('end', timeZone).nullable(),
    place: allowBlank(defineLine('place', MAX_PLACE_LENGTH)).default(null),
    capacity: defineInteger('capacity', 1, MAX_CAPACITY).nullable(),
  });
  return parseInput(schema, {
    ...values,
    endsAt: values.endsAt?.trim() || null,
    capacity: parseInteger(values.capacity),
  });
}

/** Catches a mistyped month or year, which would close registration and invalidate the tickets. */
export function assertNotPast(
  {startsAt, endsAt}: EventDetails,
  now: Date,
  timeZone: string,
): void {
  const today = getLocalDay(now, timeZone);
  if (getLocalDay(endsAt ?? startsAt, timeZone) < today) {
    throw Refusal.forField(
      endsAt ? 'endsAt' : 'startsAt',
      'That day has passed. Check the month and the year.',
    );
  }
}

export function toEventValues(event: BrandEvent): FormValues {
  return {
    title: event.title,
    startsAt: toLocalDateTime(event.startsAt),
    endsAt: event.endsAt ? toLocalDateTime(event.endsAt) : '',
    place: event.place ?? '',
    capacity: String(event.capacity ?? ''),
  };
}
