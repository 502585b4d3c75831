import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, RefreshControl} from 'react-native';
import {createTestPhone} from './support/createTestPhone';
import {renderApp} from './support/renderApp';

let shop;

beforeEach(async () => {
  const phone = await createTestPhone({role: 'owner'});
  shop = phone.shop;
  // A stopped clock cannot pass midnight, which resets the figures.
  phone.server.clock.set(new Date());
  await renderApp(phone);
  await screen.findByLabelText(/^Money spent: €0.00/);
});

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('pulling down refreshes the figures', async () => {
  shop.recordBill(shop.addCustomer(), '45.80');

  await pullToRefresh();

  expect(screen.getByLabelText(/^Money spent: €45.80/)).toBeOnTheScreen();
});

test('the figures refresh within a minute by themselves', async () => {
  shop.recordBill(shop.addCustomer(), '45.80');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByLabelText(/^Money spent: €45.80/)).toBeOnTheScreen();
});

test('the first steps end with the first customer', async () => {
  expect(screen.getByText('First steps')).toBeOnTheScreen();
  shop.addCustomer();

  await pullToRefresh();

  expect(screen.queryByText('First steps')).toBeNull();
});

test('the tab bar is hidden while the keyboard is open', async () => {
  expect(screen.getByRole('tab', {name: 'Home'})).toBeOnTheScreen();

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: {screenY: 500, height: 300},
    }),
  );

  expect(screen.queryByRole('tab', {name: 'Home'})).toBeNull();
});
