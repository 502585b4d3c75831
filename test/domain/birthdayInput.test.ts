import {birthdayInputSchema, toBirthdayInput} from '@stampwell/domain';

test.each(['1990-03-01', '2001-12-31', '--02-29', null])(
  'the birthday %s passes through the form unchanged',
  birthday => {
    expect(birthdayInputSchema.parse(toBirthdayInput(birthday))).toBe(birthday);
  },
);

test.each([
  ['1', '', '', 'Enter the day and choose the month.'],
  ['', 'March', '', 'Enter the day and choose the month.'],
  ['', '', '1990', 'Enter the day and choose the month.'],
  ['1', 'March', '90', 'Enter the year with four digits, or leave it empty.'],
  ['31', 'April', '', 'The birthday is not a real date.'],
  ['29', 'February', '1990', 'The birthday is not a real date.'],
  ['x', 'March', '', 'The birthday is not a real date.'],
])(
  'day "%s", month "%s" and year "%s" are rejected',
  (day, monthName, year, expectedMessage) => {
    const {error} = birthdayInputSchema.safeParse({day, monthName, year});

    expect(error.issues[0].message).toBe(expectedMessage);
  },
);
