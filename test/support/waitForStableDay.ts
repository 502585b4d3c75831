import {getLocalDay} from '../../server/src/brandTime';
import {DEFAULT_BRAND_SETUP} from './defaultBrandSetup';
import {waitUntil} from './waitUntil';

const MIDNIGHT_MARGIN_MS = 60_000;
export const STABLE_DAY_TIMEOUT_MS = 2 * MIDNIGHT_MARGIN_MS;

function getBrandDay(time) {
  return getLocalDay(new Date(time), DEFAULT_BRAND_SETUP.timeZone);
}

/** In the last minute of the test brand's day, waits for the next day, so that "today" does not change during a test. */
export function waitForStableDay() {
  return waitUntil(
    () =>
      getBrandDay(Date.now()) === getBrandDay(Date.now() + MIDNIGHT_MARGIN_MS),
    STABLE_DAY_TIMEOUT_MS,
  );
}
