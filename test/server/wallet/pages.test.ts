import request from 'supertest';
import {cancelTicket} from '../../../server/src/features/events/tickets';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {sendUpdate, setUpWalletServer} from './support';

async function listWalletLinks(pageUrl) {
  const {text} = await request(pageUrl).get('');
  return [...text.matchAll(/class="button button-wallet" href="([^"]+)"/g)].map(
    ([, path]) => new URL(path, pageUrl).href,
  );
}

describe('with both wallets on', () => {
  const server = setUpWalletServer();

  async function createTicket() {
    const shop = await createShop(server);
    const ticket = await shop.addGuest(await shop.addEvent());
    return {shop, ticket, ticketUrl: `${server.url}/ticket/${ticket.token}`};
  }

  test('the card page offers both', async () => {
    const {cardUrl} = await (await createShop(server)).addCustomer();

    expect(await listWalletLinks(cardUrl)).toEqual([
      `${cardUrl}/apple.pkpass`,
      `${cardUrl}/google`,
    ]);
  });

  test('the ticket page offers both', async () => {
    const {ticketUrl} = await createTicket();

    expect(await listWalletLinks(ticketUrl)).toEqual([
      `${ticketUrl}/apple.pkpass`,
      `${ticketUrl}/google`,
    ]);
  });

  test.each(['/apple.pkpass', '/google'])(
    '%s refuses a cancelled ticket',
    async suffix => {
      const {shop, ticket, ticketUrl} = await createTicket();
      await cancelTicket(server.context, shop.brand, ticket.id);

      const response = await request(ticketUrl).get(suffix).expect(404);

      expect(response.text).toContain('This ticket is no longer valid');
    },
  );

  test('the Google button explains an outage', async () => {
    const {cardUrl} = await (await createShop(server)).addCustomer();
    server.wallets.google.faults.outage = 503;

    const response = await request(cardUrl).get('/google').expect(503);

    expect(response.text).toContain('Google Wallet is not answering');
  });
});

describe('without credentials', () => {
  const server = setUpServer();

  test.each([
    'Apple Wallet is off',
    'Google Wallet is off',
    'Manager push is off',
  ])('start-up logs "%s"', message => {
    expect(server.logLines.join()).toContain(message);
  });

  test('the card page offers no wallet', async () => {
    const {cardUrl} = await (await createShop(server)).addCustomer();

    expect(await listWalletLinks(cardUrl)).toEqual([]);
    await request(cardUrl).get('/apple.pkpass').expect(404);
  });

  test('an update counts as on the web card only', async () => {
    const shop = await createShop(server);
    await shop.addCustomer();

    const {delivery} = await sendUpdate(shop, 'Open late');

    expect(delivery).toEqual({
      handedToWallet: 0,
      webCardOnly: 1,
      sending: 0,
      failed: 0,
    });
  });
});
