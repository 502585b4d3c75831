import sql from 'sql-template-tag';
import {startMailInbox} from '../../../dev/mailInbox';
import {setUpServer} from '../../support/setUpServer';
import {createShop, generateEmail, takeMail} from '../../support/shop';
import {openPage} from '../../support/siteClient';
import {waitUntil} from '../../support/waitUntil';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

/** Makes every query for a brand fail while `work` runs. */
async function runWithBrokenDatabase(work) {
  const {db} = server.context;
  await db.query(sql`ALTER TABLE rewards RENAME TO hidden_rewards`);
  try {
    return await work();
  } finally {
    await db.query(sql`ALTER TABLE hidden_rewards RENAME TO rewards`);
  }
}

test('a ticket issued during an SMTP outage is emailed afterwards', async () => {
  const email = generateEmail();
  const formPage = await openPage(
    server,
    (await shop.addEvent()).registrationUrl,
  );
  await server.inbox.stop();

  const ticketPage = await formPage.submit({name: 'Mei Tan', email});
  await waitUntil(() =>
    server.logLines.some(line => line.includes('SMTP_URL failed')),
  );
  Object.assign(server.inbox, await startMailInbox(server.inbox.port));

  expect((await takeMail(server, email)).text).toContain(ticketPage.path);
});

test('the error page of a failed post sends the same values again', async () => {
  const joinPage = await openPage(server, shop.brand.joinUrl);
  const errorPage = await runWithBrokenDatabase(() =>
    joinPage.submit({name: 'Ana Ruiz', mobile: '612345678'}),
  );
  expect(errorPage.status).toBe(500);

  expect((await errorPage.submit()).path).toMatch(/^\/card\//);
});

test('a failure on a card is logged with the route, not the secret URL', async () => {
  const {cardUrl} = await shop.addCustomer();

  await runWithBrokenDatabase(() => openPage(server, cardUrl));

  const log = server.logLines.join('');
  expect(log).toContain('/card/:token');
  expect(log).not.toContain(cardUrl.split('/').at(-1));
});
