import {consumeCardHandoff} from '../../server/src/features/cards/handoffs';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();
let shop;
let customer;

beforeAll(async () => {
  shop = await createShop(server, {country: 'GB'});
  customer = await shop.addCustomer({
    mobile: '+447400123456',
    email: 'ana@example.com',
  });
});

function lookUpCard(text) {
  return shop.staff.get(`/cards/${encodeURIComponent(text)}`);
}

test('staff see the name, balance and gifts, and no contact details', async () => {
  const {id, cardNumber} = customer;

  expect((await lookUpCard(cardNumber)).body).toEqual({
    id,
    name: 'Ana Ruiz',
    cardNumber,
    balance: 0,
    gifts: [],
    rewards: [],
  });
});

test.each(['07400 123456', '+44 7400 123456', '447400123456'])(
  'the whole mobile %j finds the customer',
  async mobile => {
    expect((await lookUpCard(mobile)).body.id).toBe(customer.id);
  },
);

test.each([
  ['123456', 'No customer has that'],
  ['Ana Ruiz', 'No customer has that'],
  ['T23456789A', 'event ticket'],
  ['https://example.com/07400123456', 'web link'],
])(
  '%j finds nobody, and the message says why',
  async (text, expectedMessage) => {
    expect((await lookUpCard(text).expect(404)).body.message).toContain(
      expectedMessage,
    );
  },
);

describe('a card handoff', () => {
  async function createHandoffToken() {
    const {url} = await shop.staff.create(
      `/customers/${customer.id}/card-handoffs`,
    );
    return url.split('/').at(-1);
  }

  test('opens the card once', async () => {
    const token = await createHandoffToken();

    expect(await consumeCardHandoff(server.context, token)).toBe(
      customer.cardUrl.split('/').at(-1),
    );
    expect(await consumeCardHandoff(server.context, token)).toBeUndefined();
  });

  test('expires after five minutes', async () => {
    const token = await createHandoffToken();

    server.clock.advance({minutes: 5});

    expect(await consumeCardHandoff(server.context, token)).toBeUndefined();
  });

  test('shows managers who created it', async () => {
    await createHandoffToken();

    expect((await shop.getCustomer(customer)).cardHandoffs[0].actorName).toBe(
      'Sam',
    );
  });
});
