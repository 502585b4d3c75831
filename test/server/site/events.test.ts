import {PAGE_SIZE} from '@stampwell/domain';
import {range} from 'es-toolkit';
import {setUpServer} from '../../support/setUpServer';
import {createShop, generateEmail, takeMail} from '../../support/shop';
import {openPage, signInToSite} from '../../support/siteClient';
import {listMail} from './listMail';

const TASTING = {title: 'Summer tasting', startsAt: '2027-07-10T19:00'};

const server = setUpServer();
let shop;
let owner;

beforeEach(async () => {
  server.clock.set('2027-01-08T10:00:00Z');
  shop = await createShop(server);
  owner = await signInToSite(server, shop.ownerEmail);
});

function openEventsPage(subpath = '') {
  return owner.open(`/brands/${shop.brand.id}/events/${subpath}`);
}

async function submitEventsForm(subpath, fields?) {
  return (await openEventsPage(subpath)).submit(fields);
}

function listRowTitles({document}) {
  return document.querySelectorAll('.list-title').map(title => title.text);
}

describe('the event form', () => {
  test('times are typed and shown in the brand’s zone', async () => {
    const page = await submitEventsForm('new', {
      ...TASTING,
      endsAt: '2027-07-10 21:30',
      place: 'Patio',
      capacity: '40',
    });

    expect(page.text).toContain('Sat 10 July 2027, 19:00 – 21:30');
    expect((await shop.owner.read('/events')).items).toMatchObject([
      {startsAt: '2027-07-10T19:00:00.000+02:00', place: 'Patio', capacity: 40},
    ]);
  });

  test('a time that occurs twice, when the clocks go back, is accepted', async () => {
    const page = await submitEventsForm('new', {
      ...TASTING,
      startsAt: '2027-10-31T02:30',
    });

    expect(page.text).toContain('Sun 31 October 2027, 02:30');
  });

  test('a time in the daylight-saving gap of the server’s own zone is accepted', async () => {
    const page = await submitEventsForm('new', {
      ...TASTING,
      startsAt: '2027-03-14T02:30',
    });

    expect(page.text).toContain('Sun 14 March 2027, 02:30');
  });

  test.each([
    ['startsAt', '2027-03-28T02:30', 'the clocks go forward'],
    ['startsAt', '2027-02-30T10:00', 'as a date and time'],
    ['startsAt', '', 'as a date and time'],
    ['startsAt', '2026-07-10T19:00', 'That day has passed'],
    ['endsAt', '2027-07-10T18:00', 'after the start'],
    ['capacity', '0', 'whole number'],
  ])('%s %j is refused beside its field', async (field, value, message) => {
    const page = await submitEventsForm('new', {...TASTING, [field]: value});

    expect(page.getFieldError(field)).toContain(message);
  });

  test('a double submit creates one event', async () => {
    const page = await openEventsPage('new');

    await Promise.all([page.submit(TASTING), page.submit(TASTING)]);

    expect((await shop.owner.read('/events')).items).toHaveLength(1);
  });
});

test('the event list is paged', async () => {
  await Promise.all(range(PAGE_SIZE + 1).map(() => shop.addEvent()));

  const secondPage = await (await openEventsPage()).followLink('Next page');

  expect(listRowTitles(secondPage)).toHaveLength(1);
});

describe('an event with a guest', () => {
  let event;
  let ticket;

  beforeEach(async () => {
    event = await shop.addEvent({startsAt: new Date('2027-02-01T18:00:00Z')});
    ticket = await shop.addGuest(event, {email: generateEmail()});
  });

  test('an added guest is listed', async () => {
    const page = await submitEventsForm(event.id, {name: 'Leo Marsh'});

    expect(listRowTitles(page)).toEqual(['Leo Marsh', 'Mei Tan']);
  });

  test('a search of the guest list applies to its next page too', async () => {
    for (const index of range(PAGE_SIZE + 1))
      await shop.addGuest(event, {guestName: `Guest ${10 + index}`});

    const secondPage = await (
      await openEventsPage(`${event.id}?q=guest`)
    ).followLink('Next page');

    expect(listRowTitles(secondPage)).toEqual([`Guest ${10 + PAGE_SIZE}`]);
  });

  test.each([
    [{startsAt: '2027-02-02T20:00'}, 'Tue 2 February 2027, 20:00'],
    [{place: 'The cellar'}, 'The cellar'],
  ])('the guest hears of the change %o', async (change, expected) => {
    await submitEventsForm(`${event.id}/edit`, change);

    expect(
      (await takeMail(server, ticket.email, /^New time or place/)).text,
    ).toContain(expected);
  });

  test('a new title or capacity sends no email', async () => {
    const page = await submitEventsForm(`${event.id}/edit`, {
      title: 'Cupping',
      capacity: '12',
    });

    expect(page.text).toContain('The event is saved');
    expect(await listMail(server, ticket.email)).toEqual([]);
  });

  test('cancelling twice emails each guest once, across batches', async () => {
    for (const index of range(29))
      await shop.addGuest(event, {
        guestName: `Guest ${index}`,
        email: ticket.email,
      });

    await submitEventsForm(`${event.id}/cancel`);
    await submitEventsForm(`${event.id}/cancel`);

    const mails = await listMail(server, ticket.email);
    expect(mails.map(mail => mail.subject)).toEqual(
      Array(30).fill('Event cancelled: Winter tasting'),
    );
  });

  test('a cancelled event cannot be edited', async () => {
    await submitEventsForm(`${event.id}/cancel`);

    expect(
      (await submitEventsForm(`${event.id}/edit`, {place: 'Patio'})).status,
    ).toBe(409);
  });

  test('the guest hears once that their ticket was cancelled', async () => {
    const page = await (await openEventsPage(event.id)).followLink('Cancel');

    await Promise.all([page.submit(), page.submit()]);

    expect(await listMail(server, ticket.email)).toMatchObject([
      {subject: 'Ticket cancelled: Winter tasting'},
    ]);
  });

  test('a cancelled ticket says so and has no QR', async () => {
    await submitEventsForm(`${event.id}/tickets/${ticket.id}/cancel`);

    const {html} = await openPage(server, `/ticket/${ticket.token}`);

    expect(html).toContain('This ticket was cancelled.');
    expect(html).not.toContain(ticket.code);
  });
});
