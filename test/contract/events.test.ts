import {describeContract} from './backends';

describeContract(({openShop, advanceClock}) => {
  let shop;
  let event;
  let ticket;
  beforeEach(async () => {
    shop = await openShop();
    event = await shop.addEvent();
    ticket = await shop.addGuest(event);
  });

  const scanTicket = ({staff} = shop) =>
    staff.events.checkInTicket({body: {code: ticket.code}});

  test('the first scan checks the guest in', async () => {
    expect(await scanTicket()).toMatchObject({
      result: 'checked_in',
      ticket: {guestName: 'Mei Tan'},
      event: {registeredCount: 1, arrivedCount: 1},
    });
  });

  test('a second scan gives the first arrival time', async () => {
    await scanTicket();
    advanceClock({minutes: 5});

    expect(await scanTicket()).toMatchObject({
      result: 'already_arrived',
      arrivedAt: '2027-03-10T12:00:00.000+01:00',
    });
  });

  test('another brand’s ticket is not valid, and names nobody', async () => {
    expect(await scanTicket(await openShop())).toEqual({result: 'not_valid'});
  });

  test('a ticket is not valid from 06:00 after its event', async () => {
    advanceClock({hours: 18});

    expect(await scanTicket()).toMatchObject({
      result: 'not_valid',
      reason: 'The event is over.',
    });
  });

  test('a check-in can be undone', async () => {
    await scanTicket();

    expect(
      await shop.staff.events.undoCheckIn({params: {id: ticket.id}}),
    ).toMatchObject({
      ticket: {state: 'registered'},
      event: {arrivedCount: 0},
    });
  });

  test.each([{state: 'arrived'}, {q: 'mei'}])(
    'the guest list is filtered by %j',
    async query => {
      await shop.addGuest(event, {guestName: 'Leo Park'});
      await scanTicket();

      const {items} = await shop.owner.events.listTickets({
        params: {id: event.id},
        query,
      });

      expect(items).toMatchObject([{guestName: 'Mei Tan'}]);
    },
  );

  test('events are listed by period', async () => {
    await shop.addEvent({title: 'Later', startsAt: new Date('2027-04-01')});
    await shop.addEvent({title: 'Earlier', startsAt: new Date('2027-02-01')});
    const listTitles = async call => (await call).items.map(({title}) => title);
    const {listEvents, listTodaysEvents} = shop.owner.events;

    expect(await listTitles(listEvents({query: {period: 'upcoming'}}))).toEqual(
      [event.title, 'Later'],
    );
    expect(await listTitles(listEvents({query: {period: 'past'}}))).toEqual([
      'Earlier',
    ]);
    expect(await listTitles(listTodaysEvents())).toEqual([event.title]);
  });
});
