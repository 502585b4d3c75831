import {formatTime, Refusal} from '@stampwell/domain';
import {describeError} from '../../services/api/errors';

/** As `describeError`, with the time at which a lockout ends. */
export function describeSignInError(error: unknown): string {
  const lockedUntil = error instanceof Refusal && error.details.lockedUntil;
  return lockedUntil
    ? `Too many wrong PINs. Sign-in is locked until ${formatTime(lockedUntil)}. The owner can unlock it sooner.`
    : describeError(error);
}
