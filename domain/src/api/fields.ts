import * as z from 'zod';
import {Refusal} from '../refusal';
import {parseBirthday} from '../rules/birthday';
import {
  MAX_NAME_LENGTH,
  MAX_REASON_LENGTH,
  MAX_TITLE_LENGTH,
} from '../rules/limits';
import {formatCount} from '../rules/money';

/** Control characters other than whitespace, and lone surrogates, which PostgreSQL rejects. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/u;
/** Excludes format characters, such as a zero-width space. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

/** Trimmed text, possibly empty, with its line breaks. `label` names the field in messages. */
export function defineText(label: string, maxLength: number) {
  return z
    .string(`Enter the ${label}.`)
    .trim()
    .max(maxLength, {
      error: `The ${label} can have at most ${maxLength} characters.`,
      abort: true,
    })
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      `The ${label} contains a character that cannot be saved.`,
    )
    .normalize();
}

/** One line of text, possibly empty, with runs of whitespace collapsed. */
export function defineLine(label: string, maxLength: number) {
  return defineText(label, maxLength).overwrite(text =>
    text.replace(/\s+/g, ' '),
  );
}

export function defineRequiredLine(label: string, maxLength: number) {
  const message = `Enter the ${label}.`;
  return defineLine(label, maxLength)
    .min(1, {error: message, abort: true})
    .refine(text => VISIBLE_CHARACTER.test(text), message);
}

export function defineInteger(label: string, min: number, max: number) {
  const message = `The ${label} must be a whole number from ${formatCount(min)} to ${formatCount(max)}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** An optional field where blank text means null, as forms submit it. */
export function allowBlank<Schema extends z.ZodType<string, string>>(
  schema: Schema,
) {
  return z
    .string()
    .trim()
    .nullable()
    .transform(text => text || null)
    .pipe(schema.nullable())
    .optional();
}

/** Adapts a parser that throws a refusal to `transform`, so that a form reports it with its other errors. */
export function toTransform<Output>(parse: (text: string) => Output) {
  return (text: string, issues: z.RefinementCtx): Output => {
    try {
      return parse(text);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      issues.addIssue(error.message);
      return z.NEVER;
    }
  };
}

export function definePage<Item extends z.ZodType>(item: Item) {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

// Inputs
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
});
export const searchSchema = defineLine('search', MAX_NAME_LENGTH).optional();
export const nameSchema = defineRequiredLine('name', MAX_NAME_LENGTH);
export const titleSchema = defineRequiredLine('title', MAX_TITLE_LENGTH);
export const reasonSchema = defineRequiredLine('reason', MAX_REASON_LENGTH);
/** As typed. `parseMobile` validates it, because that needs the brand's country. */
export const mobileInputSchema = defineRequiredLine('mobile number', 40);
export const daySchema = z.iso
  .date('Enter the date as year-month-day, such as 2027-01-31.')
  .refine(day => day >= '1900', 'The date must be in 1900 or later.');

const EMAIL_MESSAGE = 'Enter an email address such as name@example.com.';
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, {error: EMAIL_MESSAGE, abort: true})
  .check(z.email(EMAIL_MESSAGE));

export const birthdaySchema = z
  .string()
  .refine(
    text => parseBirthday(text) !== undefined,
    'The birthday is not a real date.',
  )
  .describe('1990-03-01, or --03-01 without a year');

/** As typed. `parseAmount` validates it, because that needs the brand's currency. */
export const amountInputSchema = z
  .union(
    [z.string().max(40, 'The amount is too long.'), z.number()],
    'Enter the amount.',
  )
  .transform(String);

// Outputs
export const amountSchema = z
  .string()
  .describe('A decimal in the brand’s currency, such as "45.80"');
export const instantSchema = z.iso
  .datetime({offset: true})
  .describe('Carries the brand’s UTC offset');
