import {connectLiveClient} from '../support/liveClient';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';
import {waitUntil} from '../support/waitUntil';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

test('a connection needs a session', async () => {
  await expect(connectLiveClient(server.url, 'made-up')).rejects.toThrow(
    'unauthorized',
  );
});

test('a manager hears of a big bill', async () => {
  const {notifications} = await connectLiveClient(server.url, shop.owner.token);

  await shop.recordBill(await shop.addCustomer(), 250);

  expect(await waitUntil(() => notifications[0])).toEqual({
    type: 'request_created',
    pendingCount: 1,
    customerName: 'Ana Ruiz',
    amount: '250.00',
  });
});

test('staff and other brands do not hear of a big bill', async () => {
  const otherShop = await createShop(server);
  const clients = [
    await connectLiveClient(server.url, shop.staff.token),
    await connectLiveClient(server.url, otherShop.owner.token),
  ];

  await shop.recordBill(await shop.addCustomer(), 250);
  // A later notification shows that the earlier one has had time to arrive.
  await shop.changeSetup({});
  await otherShop.changeSetup({});

  for (const {notifications} of clients) {
    expect(await waitUntil(() => notifications[0])).toEqual({
      type: 'brand_changed',
    });
  }
});

test('switching a login off ends its connection', async () => {
  const {socket} = await connectLiveClient(server.url, shop.staff.token);
  const disconnectReason = new Promise(resolve =>
    socket.on('disconnect', resolve),
  );

  await shop.owner.patch(`/staff/${shop.staff.actor.id}`, {active: false});

  expect(await disconnectReason).toBe('io server disconnect');
});
