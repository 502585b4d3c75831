import {act, screen, userEvent} from '@testing-library/react-native';
import {createTestPhone, STAFF_PIN} from './support/createTestPhone';
import {pressButton, renderApp} from './support/renderApp';

async function launchApp(options?) {
  const phone = await createTestPhone(options);
  await renderApp(phone);
  return phone;
}

async function submitPin(brandCode, pin) {
  await userEvent.press(screen.getByRole('tab', {name: 'Staff'}));
  await userEvent.paste(screen.getByLabelText('Brand code'), brandCode);
  await userEvent.paste(screen.getByLabelText('PIN'), pin);
  await pressButton('Open the counter');
}

test('a malformed PIN is rejected without using up an attempt', async () => {
  const {server, shop} = await launchApp();

  await submitPin(shop.brand.code, '12');

  expect(await screen.findByText('A PIN has 4 to 6 digits.')).toBeOnTheScreen();
  expect(server.listRequests('auth.signInStaff')).toEqual([]);
});

test('signing in offline keeps the typed PIN', async () => {
  const {server, shop} = await launchApp();
  server.setOffline(true);

  await submitPin(shop.brand.code, STAFF_PIN);

  await screen.findByText(/^No connection/);
  expect(screen.getByLabelText('PIN')).toHaveDisplayValue(STAFF_PIN);
});

test.each([
  ['owner', 1],
  ['staff', 0],
])(
  'a session of role %s registers %i device for push',
  async (role, expectedCount) => {
    const {services} = await launchApp({role});

    expect(services.push.registeredMemberIds.size).toBe(expectedCount);
  },
);

test('a session that ends closes its live connection', async () => {
  const {services} = await launchApp({role: 'staff'});
  expect(services.push.connectedTokens.size).toBe(1);
  await services.api.auth.signOut();

  await act(async () => services.push.emitConnect());

  await screen.findByLabelText('PIN');
  expect(services.push.connectedTokens.size).toBe(0);
});

test('a reconnect catches up with a change that was missed', async () => {
  const {services, shop} = await launchApp({role: 'staff'});
  await screen.findByText('Nothing yet');
  shop.brand.name = 'Marigold Bakery';

  await act(async () => services.push.emitConnect());

  expect(await screen.findByText('Marigold Bakery')).toBeOnTheScreen();
});

test('a member opens the counter from Home and goes back', async () => {
  await launchApp({role: 'owner'});
  await pressButton('Open the counter');
  await screen.findByRole('button', {name: 'Scan card'});

  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: 'Open the counter'}),
  ).toBeOnTheScreen();
});
