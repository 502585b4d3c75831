import {STABLE_DAY_TIMEOUT_MS, waitForStableDay} from './waitForStableDay';

beforeEach(waitForStableDay, STABLE_DAY_TIMEOUT_MS);
