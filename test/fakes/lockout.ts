import {addMinutes, subHours} from 'date-fns';
import {formatInstant} from '../../server/src/brandTime';

const FAILURES_PER_HOUR = 5;
const LOCK_MINUTES = 15;

/** A `counter` is a login, or the brand's shared counter for new phones. */
export function getLockState({clock, brand}, {failureTimes, lockEndTime}) {
  const now = clock.now();
  return {
    failedAttempts: failureTimes.filter(time => time > subHours(now, 1)).length,
    lockedUntil:
      lockEndTime > now ? formatInstant(lockEndTime, brand.timeZone) : null,
  };
}

export function recordFailure(shop, counter) {
  const now = shop.clock.now();
  counter.failureTimes.push(now);
  if (getLockState(shop, counter).failedAttempts >= FAILURES_PER_HOUR) {
    counter.lockEndTime = addMinutes(now, LOCK_MINUTES);
  }
}

export function createCounter() {
  return {failureTimes: [], lockEndTime: null};
}
