import sql from 'sql-template-tag';
import {startMailInbox} from '../../../dev/mailInbox';
import {setUpServer} from '../../support/setUpServer';
import {createShop, generateEmail, takeMail} from '../../support/shop';
import {openPage} from '../../support/siteClient';
import {waitUntil} from '../../support/waitUntil';
import {listMail} from './listMail';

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

function countMailFailures() {
  return server.logLines.filter(line => line.includes('SMTP_URL failed'))
    .length;
}

/** Stops the SMTP server, submits the form at `url`, and waits until its email has failed. */
async function submitDuringSmtpOutage(url, fields) {
  const formPage = await openPage(server, url);
  const earlierFailureCount = countMailFailures();
  await server.inbox.stop();
  const page = await formPage.submit(fields);
  await waitUntil(() => countMailFailures() > earlierFailureCount);
  return page;
}

async function restartSmtpServer() {
  Object.assign(server.inbox, await startMailInbox(server.inbox.port));
}

test('a ticket issued during an SMTP outage is emailed afterwards', async () => {
  const email = generateEmail();
  const {registrationUrl} = await shop.addEvent();
  const ticketPage = await submitDuringSmtpOutage(registrationUrl, {
    name: 'Mei Tan',
    email,
  });

  await restartSmtpServer();

  expect((await takeMail(server, email)).text).toContain(ticketPage.path);
});

test('a queued ticket is not emailed to a customer who has since been deleted', async () => {
  const {id, name, email} = await shop.addCustomer({email: generateEmail()});
  const {registrationUrl} = await shop.addEvent();
  await submitDuringSmtpOutage(registrationUrl, {name, email});

  await shop.owner.delete(`/customers/${id}`).expect(204);
  await restartSmtpServer();

  expect(await listMail(server, email)).toEqual([]);
});

test('a queued card link is not emailed to a customer who has since been deleted', async () => {
  const {id, name, mobile, email} = await shop.addCustomer({
    email: generateEmail(),
  });
  await submitDuringSmtpOutage(shop.brand.joinUrl, {name, mobile});

  await shop.owner.delete(`/customers/${id}`).expect(204);
  await restartSmtpServer();

  expect(await listMail(server, email)).toEqual([]);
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
