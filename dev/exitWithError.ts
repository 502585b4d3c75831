import {Refusal} from '@stampwell/domain';
import {SettingsError} from '../server/src/settings';

function describeRefusal({message, details}: Refusal): string {
  const fieldLines = Object.entries(details.fields ?? {}).map(
    ([field, fieldMessage]) => `${field}: ${fieldMessage}`,
  );
  return fieldLines.join('\n') || message;
}

/** Prints a mistake in the input or the set-up as its message, and anything else in full. */
export function exitWithError(error: unknown): never {
  if (error instanceof Refusal) console.error(describeRefusal(error));
  else console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
