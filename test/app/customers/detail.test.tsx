import {screen, userEvent} from '@testing-library/react-native';
import {describeWallets} from '../../../src/features/customers/describeCustomer';
import {createTestPhone} from '../support/createTestPhone';
import {pressButton, renderApp} from '../support/renderApp';

async function openCustomer() {
  const phone = await createTestPhone({role: 'owner'});
  phone.shop.recordBill(phone.shop.addCustomer(), '40.00');
  await renderApp(phone);
  await userEvent.press(screen.getByRole('tab', {name: 'Customers'}));
  await pressButton(/Ana Ruiz/);
  return phone;
}

async function chooseMenuItem(label) {
  const phone = await openCustomer();
  await pressButton('More actions');
  await pressButton(label);
  return phone;
}

async function submitAdjustment(points) {
  await userEvent.paste(screen.getByLabelText('Points'), points);
  await userEvent.press(screen.getByRole('radio', {name: 'Goodwill'}));
  await pressButton('Save the adjustment');
}

test.each([
  [['apple'], 'In Apple Wallet'],
  [['apple', 'google'], 'In Apple Wallet and Google Wallet'],
])('a card in %j is described as "%s"', (wallets, expectedText) => {
  expect(describeWallets(wallets)).toBe(expectedText);
});

test('Try again confirms a correction whose response was lost, without sending it twice', async () => {
  const {server} = await openCustomer();
  await pressButton(/Bill €40.00/);
  await pressButton('Reverse this entry');
  await userEvent.press(screen.getByRole('radio', {name: 'Entered twice'}));
  server.dropNextResponse('corrections.reverseTransaction', {
    staysOffline: true,
  });
  await pressButton('Reverse it');
  await screen.findByText('Connection lost – not confirmed yet');
  server.setOffline(false);

  await pressButton('Try again');

  expect(await screen.findByText('Reversed')).toBeOnTheScreen();
  expect(server.listRequests('corrections.reverseTransaction')).toHaveLength(1);
});

test('an ambiguous number of points is rejected on the phone', async () => {
  const {server} = await chooseMenuItem('Adjust the balance');

  await submitAdjustment('1.000');

  expect(await screen.findByText(/must be a whole number/)).toBeOnTheScreen();
  expect(server.listRequests('corrections.adjustBalance')).toEqual([]);
});

test('no suggestion is offered that would overwrite a typed reason', async () => {
  await chooseMenuItem('Adjust the balance');

  await userEvent.paste(screen.getByLabelText('Reason'), 'Spilled coffee');

  expect(screen.queryByRole('radio', {name: 'Goodwill'})).toBeNull();
});

test('a deletion that fails says why in its sheet', async () => {
  const {server} = await chooseMenuItem('Delete customer');
  server.setOffline(true);

  await pressButton('Delete for good');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});
