import {act, screen, userEvent} from '@testing-library/react-native';
import {createTestPhone} from './support/createTestPhone';
import {renderApp} from './support/renderApp';

let phone;
let delivery;

beforeEach(async () => {
  phone = await createTestPhone({role: 'owner'});
  phone.shop.addCustomer();
  phone.shop.callAsOwner('updates.sendUpdate', {
    body: {text: 'New beans', segment: 'all'},
  });
  overrideDelivery(phone.server);
  await renderApp(phone);
});

/** The fake has no wallets, so this gives each listed update 1,200 recipients and `delivery`. */
function overrideDelivery(server) {
  const {adapter} = server;
  server.adapter = async config => {
    const response = await adapter(config);
    if (config.url.endsWith('/updates')) {
      response.data.items = response.data.items.map(update => ({
        ...update,
        recipientCount: 1200,
        delivery,
      }));
    }
    return response;
  };
}

function setDelivery(counts) {
  delivery = {
    handedToWallet: 0,
    webCardOnly: 0,
    sending: 0,
    failed: 0,
    ...counts,
  };
}

async function openUpdates(counts) {
  setDelivery(counts);
  await userEvent.press(screen.getByRole('tab', {name: 'Updates'}));
  await screen.findByText('New beans');
}

async function countRequestsInNextMinute() {
  const countRequests = () =>
    phone.server.listRequests('updates.listUpdates').length;
  const initialCount = countRequests();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  return countRequests() - initialCount;
}

test('each outcome that has recipients gets a line', async () => {
  await openUpdates({handedToWallet: 1100, webCardOnly: 97, failed: 3});

  expect(screen.getByText('1,100 handed to a wallet')).toBeOnTheScreen();
  expect(screen.getByText('97 on the web card only')).toBeOnTheScreen();
  expect(screen.getByText('3 failed to reach a wallet')).toBeOnTheScreen();
  expect(screen.queryByText(/still sending/)).toBeNull();
});

test.each([
  ['Sent', {handedToWallet: 1200}],
  ['Sending', {sending: 1, failed: 1199}],
  ['Partly sent', {handedToWallet: 1199, failed: 1}],
  ['Failed', {failed: 1200}],
])('the status is "%s" for %j', async (expectedStatus, counts) => {
  await openUpdates(counts);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('the list refreshes itself while an update is sending', async () => {
  await openUpdates({sending: 1200});

  setDelivery({handedToWallet: 1200});

  expect(await screen.findByText('1,200 handed to a wallet')).toBeOnTheScreen();
});

test('a delivered update is not polled', async () => {
  await openUpdates({handedToWallet: 1200});

  expect(await countRequestsInNextMinute()).toBe(0);
});

test('polling stops when another tab is opened', async () => {
  await openUpdates({sending: 1200});

  await userEvent.press(screen.getByRole('tab', {name: 'Home'}));

  expect(await countRequestsInNextMinute()).toBe(0);
});
