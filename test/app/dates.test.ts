import {formatTime} from '@stampwell/domain';
import {
  formatCountdown,
  formatDayAndTime,
  formatRecentTime,
  formatRelativeDay,
} from '../../src/utils/dates';

// In Karachi it is 02:00 on 10 January. On the phone, in Los Angeles, it is still 9 January.
beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-09T21:00:00Z')}));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-10T01:30:00+05:00', 'today'],
  ['2027-01-09T23:59:00.000+05:00', 'yesterday'],
  ['2027-01-11T19:00:00+05:00', 'tomorrow'],
  ['2027-01-09T08:00:00Z', 'today'],
  ['2027-01-09T08:00:00-03:30', 'today'],
  ['2027-01-03T12:00:00+05:00', '3 January'],
  ['2026-12-03T12:00:00+05:00', '3 December 2026'],
])('%s is "%s" in the brand’s offset', (instant, expected) => {
  expect(formatRelativeDay(instant)).toBe(expected);
});

test('a time that the phone’s zone skips for daylight saving is kept', () => {
  expect(formatTime('2027-03-14T02:30:00+01:00')).toBe('02:30');
});

test('a day and a time are formatted together', () => {
  expect(formatDayAndTime('2027-01-10T01:30:00+05:00')).toBe('today 01:30');
});

test('a recent time names its day only when that is not today', () => {
  expect(formatRecentTime('2027-01-10T01:30:00+05:00')).toBe('01:30');
  expect(formatRecentTime('2027-01-09T19:02:00+05:00')).toBe('yesterday 19:02');
});

test('a countdown pads its seconds', () => {
  expect(formatCountdown(65)).toBe('1:05');
});
