import {updateCustomer} from '../../server/src/features/customers/profile';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();
let shop;

beforeEach(async () => {
  server.clock.set('2027-03-01T09:00:00Z');
  shop = await createShop(server, {lapsedDays: 10});
});

function sendUpdate(segment = 'all') {
  return shop.owner.post('/updates', {
    text: 'Double stamps on Friday',
    segment,
  });
}

test.each([
  ['all', 3],
  ['lapsed', 2],
  ['birthday_month', 1],
])(
  'the preview and the update of %s both count %i',
  async (segment, expectedCount) => {
    const optedOut = await shop.addCustomer({birthday: '--03-05'});
    const deleted = await shop.addCustomer({birthday: '--03-06'});
    await shop.addCustomer({name: 'Never visited', birthday: '1990-03-01'});
    await shop.recordBill(
      await shop.addCustomer({
        name: 'Visited long ago',
        birthday: '1990-02-28',
      }),
      5,
    );
    server.clock.advance({days: 11});
    for (const visitor of [await shop.addCustomer(), optedOut, deleted])
      await shop.recordBill(visitor, 5);
    await updateCustomer(server.context, shop.brand, optedOut.id, {
      acceptsUpdates: false,
    });
    await shop.owner.delete(`/customers/${deleted.id}`);

    expect(
      (await shop.owner.read(`/updates/preview?segment=${segment}`))
        .recipientCount,
    ).toBe(expectedCount);
    expect((await sendUpdate(segment)).body.recipientCount).toBe(expectedCount);
  },
);

test('a sent update is listed', async () => {
  await shop.addCustomer();

  const {body} = await sendUpdate().expect(201);

  expect((await shop.owner.read('/updates')).items).toEqual([body]);
});

test('an empty segment is refused and uses none of the day’s updates', async () => {
  expect((await sendUpdate()).body.error).toBe('no_recipients');
  expect(
    (await shop.owner.read('/updates/preview?segment=all')).remainingToday,
  ).toBe(3);
});

test('concurrent sends cannot pass the daily limit', async () => {
  await shop.addCustomer();

  const responses = await Promise.all(
    Array.from({length: 5}, () => sendUpdate()),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([
    201, 201, 201, 429, 429,
  ]);
});

test('the limit resets at the brand’s midnight', async () => {
  await shop.addCustomer();
  for (let count = 0; count < 3; count++) await sendUpdate().expect(201);

  server.clock.set('2027-03-02T00:00:00+01:00');

  expect((await sendUpdate()).status).toBe(201);
});
