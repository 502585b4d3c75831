import {format} from 'date-fns/format';
import * as z from 'zod';
import {parseBirthday, serializeBirthday} from '../rules/birthday';
import {parseMobile} from '../rules/mobile';
import {customerInputSchema} from './customers';
import {birthdaySchema, mobileInputSchema, toTransform} from './fields';

export const MONTH_NAMES = Array.from({length: 12}, (_, monthIndex) =>
  format(new Date(2000, monthIndex), 'MMMM'),
);

const birthdayPartsSchema = z.object({
  day: z.string().trim(),
  monthName: z.string(),
  year: z.string().trim(),
});
/** A birthday as a form holds it. A missing part is empty text. */
export type BirthdayInput = z.input<typeof birthdayPartsSchema>;

export const EMPTY_BIRTHDAY: BirthdayInput = {day: '', monthName: '', year: ''};

export function isEmptyBirthday({day, monthName, year}: BirthdayInput) {
  return !day && !monthName && !year;
}

/** Converts the three inputs to "1990-03-01", "--03-01" or null. */
export const birthdayInputSchema = birthdayPartsSchema
  .refine(
    input => isEmptyBirthday(input) || (input.day && input.monthName),
    'Enter the day and choose the month.',
  )
  .refine(
    ({year}) => /^(\d{4})?$/.test(year),
    'Enter the year with four digits, or leave it empty.',
  )
  .transform(input =>
    isEmptyBirthday(input)
      ? null
      : serializeBirthday({
          day: Number(input.day),
          month: MONTH_NAMES.indexOf(input.monthName) + 1,
          year: input.year ? Number(input.year) : null,
        }),
  )
  .pipe(birthdaySchema.nullable());

/** A customer as the app's form and the join page hold one. */
export function defineCustomerForm(country: string) {
  return customerInputSchema.extend({
    mobile: mobileInputSchema.transform(
      toTransform(text => parseMobile(text, country)),
    ),
    birthday: birthdayInputSchema,
  });
}

export function toBirthdayInput(birthday: string | null): BirthdayInput {
  const parts = birthday && parseBirthday(birthday);
  if (!parts) return EMPTY_BIRTHDAY;
  return {
    day: String(parts.day),
    monthName: MONTH_NAMES[parts.month - 1] ?? '',
    year: String(parts.year ?? ''),
  };
}
