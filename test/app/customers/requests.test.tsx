import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createTestPhone} from '../support/createTestPhone';
import {pressButton, renderApp} from '../support/renderApp';

const APPROVE = 'Approve €250.00 for Ana Ruiz';
const DECLINE = 'Decline €250.00 for Ana Ruiz';

let phone;
let bill;

beforeEach(async () => {
  phone = await createTestPhone({role: 'owner'});
  bill = phone.shop.recordBill(phone.shop.addCustomer(), '250.00').transaction;
});

afterEach(() => jest.useRealTimers());

async function openRequests() {
  await renderApp(phone);
  await userEvent.press(
    await screen.findByRole('tab', {name: /^Requests, \d waiting/}),
  );
}

test('a tap on a notification opens Requests from a screen above the tabs', async () => {
  await renderApp(phone);
  await pressButton('Open the counter');

  act(() => phone.services.push.emitNotificationTap());

  expect(await screen.findByText('1 bill to check')).toBeOnTheScreen();
});

test('the tap that launched the app opens Requests', async () => {
  phone.services.push.onNotificationTap = handler => {
    handler();
    return () => {};
  };

  await renderApp(phone);

  expect(await screen.findByText('1 bill to check')).toBeOnTheScreen();
});

test('the badge catches up when the live connection returns', async () => {
  await openRequests();
  phone.shop.recordBill({id: bill.customerId}, '300.00');

  act(() => phone.services.push.emitConnect());

  expect(
    await screen.findByRole('tab', {name: 'Requests, 2 waiting'}),
  ).toBeOnTheScreen();
});

test('an approved bill leaves the list even if the refresh fails', async () => {
  await openRequests();
  const releaseResponse = phone.server.delayNextResponse(
    'requests.decideRequest',
  );
  await pressButton(APPROVE);
  await waitFor(() =>
    expect(phone.server.listRequests('requests.decideRequest')).toHaveLength(1),
  );

  phone.server.setOffline(true);
  releaseResponse();

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

test('a double tap does not approve the bill that moves up', async () => {
  jest.useFakeTimers();
  phone.shop.recordBill({id: bill.customerId}, '300.00');
  await openRequests();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton(APPROVE);
  await screen.findByText('1 bill to check');

  expect(screen.getByRole('button', {name: /^Approve €300/})).toBeDisabled();
});

test('closing the decline sheet asks before a typed reason is lost', async () => {
  await openRequests();
  await pressButton(DECLINE);
  await userEvent.paste(
    screen.getByLabelText('Reason (optional)'),
    'It was 25',
  );

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('declining a bill that was approved meanwhile closes the sheet and says so', async () => {
  await openRequests();
  await pressButton(DECLINE);
  phone.shop.callAsOwner('requests.decideRequest', {
    params: {id: bill.id},
    body: {decision: 'approve'},
  });

  await pressButton('Decline the bill');

  await waitFor(() =>
    expect(screen.queryByText('Decline this bill?')).toBeNull(),
  );
  expect(screen.getByText('Already decided')).toBeOnTheScreen();
});
