import {requestReminderJob} from '../../server/src/features/requests/reminderJob';
import {setUpServer} from '../support/setUpServer';
import {createShop, takeMail} from '../support/shop';

const server = setUpServer();
let shop;
let customer;
let bill;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await shop.addCustomer();
  bill = (await shop.recordBill(customer, 250)).transaction;
});

function decideBill(verdict, manager = shop.owner) {
  return manager.post(`/requests/${bill.id}/decide`, verdict);
}

test('a waiting bill is listed with its customer and its login', async () => {
  expect(await shop.owner.read('/requests')).toMatchObject({
    total: 1,
    items: [{amount: '250.00', customerName: 'Ana Ruiz', actorName: 'Sam'}],
  });
});

test('an approved bill counts at the time and rate of its recording', async () => {
  await shop.changeSetup({pointsPerCurrency: 5});
  server.clock.advance({days: 2});

  await decideBill({decision: 'approve'}).expect(200);

  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 250,
    totalSpend: '250.00',
    visits: 1,
    lastVisitAt: bill.createdAt,
  });
});

test('a declined bill keeps its reason and changes no total', async () => {
  await decideBill({decision: 'decline', reason: 'Typed twice'}).expect(200);

  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 0,
    totalSpend: '0.00',
    visits: 0,
    history: [
      {
        status: 'declined',
        declineReason: 'Typed twice',
        decidedByName: shop.ownerEmail,
      },
    ],
  });
});

test('of two concurrent approvals, one counts and the other is "Already decided"', async () => {
  const managers = [shop.owner, await shop.addManager()];

  const responses = await Promise.all(
    managers.map(manager => decideBill({decision: 'approve'}, manager)),
  );

  expect(
    responses
      .filter(({status}) => status === 409)
      .map(({body}) => body.message),
  ).toEqual(['Already decided']);
  expect((await shop.getCustomer(customer)).balance).toBe(250);
});

test('managers get one email, once bills have waited 15 minutes', async () => {
  const runReminder = () => requestReminderJob.run(server.context, {});
  await runReminder();
  await shop.recordBill(customer, 300);
  server.clock.advance({minutes: 15});
  await runReminder();
  await runReminder();
  const firstMail = await takeMail(server, shop.ownerEmail);

  await shop.recordBill(customer, 400);
  server.clock.advance({minutes: 15});
  await runReminder();
  const secondMail = await takeMail(server, shop.ownerEmail);

  expect([firstMail.subject, secondMail.subject]).toEqual([
    '2 bills are waiting at Marigold Coffee',
    '3 bills are waiting at Marigold Coffee',
  ]);
});
