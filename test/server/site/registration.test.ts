import {addDays, subDays} from 'date-fns';
import {range} from 'es-toolkit';
import {cancelEvent} from '../../../server/src/features/events/events';
import {setUpServer} from '../../support/setUpServer';
import {createShop, generateEmail, takeMail} from '../../support/shop';
import {openPage} from '../../support/siteClient';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

async function submitRegistration(event, fields) {
  return (await openPage(server, event.registrationUrl)).submit(fields);
}

async function listTickets(event) {
  return (await shop.owner.read(`/events/${event.id}/tickets`)).items;
}

describe('from the registration link', () => {
  test('the guest gets a ticket page', async () => {
    const event = await shop.addEvent();

    const page = await submitRegistration(event, {name: 'Mei Tan'});

    const [ticket] = await listTickets(event);
    expect(page.html).toContain(`QR code of ticket ${ticket.code}`);
  });

  test('the ticket is emailed with its link and its QR', async () => {
    const email = generateEmail();

    const page = await submitRegistration(await shop.addEvent(), {
      name: 'Mei Tan',
      email,
    });

    const mail = await takeMail(server, email, /^Your ticket: Winter tasting$/);
    expect(mail.text).toContain(server.url + page.path);
    expect(mail.html).toContain('<img src="data:image/png');
  });

  test('the last seat goes to one of ten simultaneous guests', async () => {
    const event = await shop.addEvent({capacity: 1});
    const formPage = await openPage(server, event.registrationUrl);

    const pages = await Promise.all(
      range(10).map(index => formPage.submit({name: `Guest ${index}`})),
    );

    expect(await listTickets(event)).toHaveLength(1);
    expect(
      pages.filter(page => page.text.includes('this event is full')),
    ).toHaveLength(9);
  });

  test('a double tap on the last seat ends on the ticket', async () => {
    const formPage = await openPage(
      server,
      (await shop.addEvent({capacity: 1})).registrationUrl,
    );
    const first = await formPage.submit({name: 'Mei Tan'});

    expect(await formPage.submit({name: 'Mei Tan'})).toMatchObject({
      status: 200,
      path: first.path,
    });
  });

  test('the same name and address get no second ticket, and are not shown the first', async () => {
    const event = await shop.addEvent();
    const email = generateEmail();
    await submitRegistration(event, {name: 'Mei Tan', email});

    const page = await submitRegistration(event, {name: 'mei tan', email});

    expect(page.text).toContain('already been sent');
    expect(page.html).not.toContain('/ticket/');
  });

  test('one address gets 20 tickets a day', async () => {
    const event = await shop.addEvent();
    const email = generateEmail();

    for (const index of range(21)) {
      await submitRegistration(event, {name: `Guest ${index}`, email});
    }

    expect(await listTickets(event)).toHaveLength(20);
  });

  test('a past event has no form', async () => {
    const event = await shop.addEvent({
      startsAt: subDays(server.clock.now(), 2),
    });

    const page = await openPage(server, event.registrationUrl);

    expect(page.text).toContain('This event is over.');
    expect(page.values).toBeNull();
  });

  test('a form opened before the event was cancelled is refused', async () => {
    const event = await shop.addEvent();
    const formPage = await openPage(server, event.registrationUrl);
    await cancelEvent(server.context, shop.brand, event.id);

    expect((await formPage.submit({name: 'Mei Tan'})).status).toBe(409);
  });
});

describe('from a card', () => {
  let event;
  let customer;
  let formPage;

  beforeEach(async () => {
    event = await shop.addEvent({startsAt: addDays(server.clock.now(), 3)});
    customer = await shop.addCustomer({email: generateEmail()});
    formPage = await (
      await openPage(server, customer.cardUrl)
    ).followLink(event.title);
  });

  test('the customer gets one linked ticket, however often they register', async () => {
    await Promise.all(
      range(3).map(index => formPage.submit({formToken: `tab-${index}`})),
    );

    expect(await listTickets(event)).toMatchObject([
      {customerId: customer.id, guestName: customer.name},
    ]);
  });

  test('the card then leads to the ticket', async () => {
    const ticketPage = await formPage.submit();

    const page = await (
      await openPage(server, customer.cardUrl)
    ).followLink(event.title);

    expect(page.path).toBe(ticketPage.path);
    expect(page.text).toContain(`Ticket for ${customer.name}`);
  });

  test('the ticket goes to the address on file', async () => {
    const {path} = await formPage.submit();

    expect((await takeMail(server, customer.email)).text).toContain(path);
  });

  test('a cancelled event is not listed', async () => {
    await cancelEvent(server.context, shop.brand, event.id);

    expect((await openPage(server, customer.cardUrl)).text).not.toContain(
      event.title,
    );
  });

  test('another brand’s event is not found', async () => {
    const otherEvent = await (await createShop(server)).addEvent();

    expect(
      (await openPage(server, `${customer.cardUrl}/events/${otherEvent.id}`))
        .status,
    ).toBe(404);
  });
});
