import {isSupportedCountry} from 'libphonenumber-js/min';
import * as z from 'zod';
import {palette} from '../designTokens';
import {MAX_STAMPS_FOR_GIFT} from '../rules/limits';
import {programTypeSchema} from './brand';
import {
  amountInputSchema,
  defineInteger,
  defineLine,
  defineText,
  nameSchema,
  titleSchema,
} from './fields';

export const MAX_REWARDS = 20;

function isTimeZone(timeZone: string): boolean {
  try {
    // PostgreSQL reads offsets and abbreviations differently from Intl, so only IANA names pass.
    return (
      /^(UTC|[A-Za-z]+\/.+)$/.test(timeZone) &&
      Boolean(new Intl.DateTimeFormat('en', {timeZone}))
    );
  } catch {
    return false;
  }
}

/** A brand's set-up. The server checks the amounts and the currency, which depend on each other. */
export const brandInputSchema = z.object({
  name: nameSchema,
  cardColor: z
    .string('Enter the colour as #RRGGBB.')
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/)
    .default(palette.primary),
  country: z
    .string('Choose a country.')
    .trim()
    .toUpperCase()
    .refine((code): boolean => isSupportedCountry(code), 'Choose a country.')
    .default('US'),
  currency: z
    .string('Choose a currency.')
    .trim()
    .toUpperCase()
    .length(3)
    .default('USD'),
  timeZone: z
    .string('Choose a time zone.')
    .trim()
    .refine(isTimeZone, 'Choose a time zone, such as Europe/Madrid.')
    .default('UTC'),
  programType: programTypeSchema.default('points'),
  pointsPerCurrency: amountInputSchema.default('1'),
  rewards: z
    .array(
      z.object({
        title: titleSchema,
        cost: defineInteger('cost', 1, 1_000_000_000),
      }),
    )
    .max(MAX_REWARDS, `There can be at most ${MAX_REWARDS} rewards.`)
    .default([]),
  stampsForGift: defineInteger(
    'number of stamps',
    1,
    MAX_STAMPS_FOR_GIFT,
  ).default(8),
  giftTitle: titleSchema.default('Free coffee'),
  giftLifetimeDays: defineInteger('number of days', 1, 3650)
    .nullable()
    .default(null),
  bigBillThreshold: amountInputSchema.default('200'),
  lapsedDays: defineInteger('number of days', 1, 3650).default(30),
  terms: defineText('terms', 2000).default(''),
  contact: defineLine('contact', 200).default(''),
});
export type BrandInput = z.infer<typeof brandInputSchema>;
