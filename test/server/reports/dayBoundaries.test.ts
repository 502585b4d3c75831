import {addMilliseconds} from 'date-fns';
import {setUpServer} from '../../support/setUpServer';
import {createReportShop} from './reportShop';

const server = setUpServer();

/** Each day is the last of its month, so that its end also changes the birthday segment. */
const DAYS = [
  {
    description: 'an ordinary day',
    timeZone: 'Europe/Madrid',
    start: '2027-01-31T00:00+01:00',
    end: '2027-02-01T00:00+01:00',
  },
  {
    description: 'a 23-hour day',
    timeZone: 'Europe/Madrid',
    start: '2030-03-31T00:00+01:00',
    end: '2030-04-01T00:00+02:00',
  },
  {
    description: 'a 25-hour day',
    timeZone: 'Europe/Madrid',
    start: '2027-10-31T00:00+02:00',
    end: '2027-11-01T00:00+01:00',
  },
  {
    description: 'a day that starts at 01:00',
    timeZone: 'Africa/Cairo',
    start: '2027-04-30T01:00+03:00',
    end: '2027-05-01T00:00+03:00',
  },
  {
    description: 'a half-hour zone',
    timeZone: 'Asia/Kolkata',
    start: '2027-01-31T00:00+05:30',
    end: '2027-02-01T00:00+05:30',
  },
];

describe.each(DAYS)('$description', ({timeZone, start, end}) => {
  const day = start.slice(0, 10);
  const beforeStart = addMilliseconds(start, -1);
  const beforeEnd = addMilliseconds(end, -1);
  let shop;
  let customer;

  async function countRecipientsAt(time, segment) {
    server.clock.set(time);
    const preview = await shop.owner.read(
      `/updates/preview?segment=${segment}`,
    );
    return preview.recipientCount;
  }

  beforeEach(async () => {
    shop = await createReportShop(server, {
      timeZone,
      startTime: beforeStart,
      lapsedDays: 1,
    });
    customer = await shop.addCustomer({birthday: `1990-${day.slice(5, 7)}-01`});
  });

  test('today runs from the first millisecond to the last', async () => {
    await shop.recordBillAt(beforeStart, customer, 1);
    await shop.recordBillAt(start, customer, 2);
    await shop.recordBillAt(beforeEnd, customer, 4);

    expect(await shop.getSummary()).toMatchObject({
      day,
      newCustomers: 0,
      purchases: 2,
      moneySpent: '6.00',
      returningCustomers: 1,
    });
  });

  test('the day’s report ends at midnight', async () => {
    await shop.recordBillAt(beforeEnd, customer, 4);
    await shop.addCustomer();
    await shop.recordBillAt(end, customer, 8);
    await shop.addCustomer();

    expect(await shop.getReport(day)).toMatchObject({
      newCustomers: 1,
      moneySpent: '4.00',
    });
  });

  test('bills at both ends of the day are one visit', async () => {
    await shop.recordBillAt(start, customer);
    await shop.recordBillAt(beforeEnd, customer);

    expect(await shop.getCustomer(customer)).toMatchObject({visits: 1});
  });

  test('bills on both sides of midnight are two visits', async () => {
    await shop.recordBillAt(beforeEnd, customer);
    await shop.recordBillAt(end, customer);

    expect(await shop.getCustomer(customer)).toMatchObject({visits: 2});
  });

  test('the last millisecond is in hour 23', async () => {
    await shop.recordBillAt(beforeEnd, customer);

    const {busyHours} = await shop.getReport(day);
    expect(busyHours[23]).toBe(1);
  });

  test('a customer lapses at midnight', async () => {
    await shop.recordBillAt(beforeStart, customer);

    expect(await countRecipientsAt(beforeEnd, 'lapsed')).toBe(0);
    expect(await countRecipientsAt(end, 'lapsed')).toBe(1);
  });

  test('a visit in the first millisecond keeps a customer from lapsing', async () => {
    await shop.recordBillAt(start, customer);

    expect(await countRecipientsAt(end, 'lapsed')).toBe(0);
  });

  test('the birthday month ends at midnight', async () => {
    expect(await countRecipientsAt(beforeEnd, 'birthday_month')).toBe(1);
    expect(await countRecipientsAt(end, 'birthday_month')).toBe(0);
  });
});

test('in Karachi, a bill at 21:00 UTC on 9 January counts on 10 January', async () => {
  const shop = await createReportShop(server, {timeZone: 'Asia/Karachi'});

  await shop.recordBillAt('2027-01-09T21:00Z', await shop.addCustomer());

  const {lastSevenDays} = await shop.getSummary();
  expect(lastSevenDays.slice(-2)).toMatchObject([
    {day: '2027-01-09', purchases: 0},
    {day: '2027-01-10', purchases: 1},
  ]);
});

test('last week is cut at the same wall-clock time after the clocks change', async () => {
  const shop = await createReportShop(server, {
    startTime: '2027-03-22T09:00+01:00',
  });
  const customer = await shop.addCustomer();
  await shop.recordBillAt('2027-03-22T11:59+01:00', customer, 7);
  await shop.recordBillAt('2027-03-22T12:01+01:00', customer, 9);

  server.clock.set('2027-03-29T12:00+02:00');

  const {lastWeek} = await shop.getSummary();
  expect(lastWeek.moneySpent).toBe('7.00');
});

test('both occurrences of a repeated hour count in that hour', async () => {
  const shop = await createReportShop(server, {
    startTime: '2027-10-30T09:00+02:00',
  });
  const customer = await shop.addCustomer();

  await shop.recordBillAt('2027-10-31T02:30+02:00', customer);
  await shop.recordBillAt('2027-10-31T02:30+01:00', customer);

  const {busyHours} = await shop.getReport('2027-10-31');
  expect(busyHours[2]).toBe(2);
});
