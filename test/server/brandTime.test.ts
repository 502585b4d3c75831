import {formatInstant} from '../../server/src/brandTime';

test.each([
  ['Europe/Madrid', '2027-03-28T00:59:00Z', '2027-03-28T01:59:00.000+01:00'],
  ['Europe/Madrid', '2027-03-28T01:00:00Z', '2027-03-28T03:00:00.000+02:00'],
  ['Asia/Kolkata', '2027-03-28T01:00:00Z', '2027-03-28T06:30:00.000+05:30'],
  ['America/St_Johns', '2027-01-08T01:00:00Z', '2027-01-07T21:30:00.000-03:30'],
])('in %s, %s is %s', (timeZone, instant, expected) => {
  expect(formatInstant(instant, timeZone)).toBe(expected);
});
