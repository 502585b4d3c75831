import {MAX_REPORT_DAYS, shiftDay} from '@stampwell/domain';
import {groupDays} from '../../src/features/reports/groupDays';
import {formatRange, getPeriod} from '../../src/features/reports/periods';

function buildDays(firstDay, dayCount) {
  return Array.from({length: dayCount}, (_, index) => ({
    day: shiftDay(firstDay, index),
    moneySpent: '0.10',
    purchases: 1,
    newCustomers: 2,
    returningCustomers: 3,
  }));
}

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  // The phone's clocks change on 14 March.
  ['week', '2027-03-14', '2027-03-08', '2027-03-14'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2027-01-01', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', (unit, day, from, to) => {
  expect(getPeriod(unit, day)).toEqual({from, to});
});

test.each([
  ['2027-01-07', '2027-01-07', 'Thu 7 Jan 2027'],
  ['2027-01-04', '2027-01-10', '4 – 10 Jan 2027'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb 2027'],
  ['2026-01-04', '2027-01-10', '4 Jan 2026 – 10 Jan 2027'],
  ['2027-01-01', '2027-01-31', 'January 2027'],
  ['2027-01-01', '2027-12-31', '2027'],
])('%s to %s is written "%s"', (from, to, expected) => {
  expect(formatRange({from, to})).toBe(expected);
});

test.each([
  [1, 'day', 1],
  [31, 'day', 31],
  [32, 'week', 5],
  [184, 'week', 27],
  [185, 'month', 7],
  [731, 'month', 25],
  [732, 'quarter', 9],
  [MAX_REPORT_DAYS, 'quarter', 21],
])(
  '%i days are grouped by %s into %i bars',
  (dayCount, expectedUnit, expectedCount) => {
    const {unit, groups} = groupDays(buildDays('2027-01-07', dayCount));

    expect(unit).toBe(expectedUnit);
    expect(groups).toHaveLength(expectedCount);
  },
);

test('a partial week covers and sums only its days in the range', () => {
  const {groups} = groupDays(buildDays('2027-01-08', 40));

  expect(groups[0]).toEqual({
    from: '2027-01-08',
    to: '2027-01-10',
    axisLabel: '8 Jan',
    moneySpent: 30,
    purchases: 3,
    newCustomers: 6,
    returnVisits: 9,
  });
});
