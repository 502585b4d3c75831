import type * as z from 'zod';
import {Refusal} from './refusal';

/** The message for an issue whose schema declares none. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.join('.');
  if (!field) return 'The request body must be a JSON object.';
  return issue.input === undefined
    ? `"${field}" is required.`
    : `"${field}" is not valid.`;
}

/** Parses `input`, or throws an `invalid_input` refusal with a message per field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, {error: describeIssue});
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  throw new Refusal('invalid_input', Object.values(fields).join(' '), {fields});
}
