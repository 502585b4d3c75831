import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {createTestPhone} from './support/createTestPhone';
import {pressButton, renderApp} from './support/renderApp';

async function openTab(name) {
  await userEvent.press(await screen.findByRole('tab', {name}));
}

test('a double tap does not check in the guest who moves up', async () => {
  const phone = await createTestPhone({role: 'owner'});
  const event = phone.shop.addEvent({title: 'Tasting'});
  phone.shop.addGuest(event, {guestName: 'Ana Ruiz'});
  phone.shop.addGuest(event, {guestName: 'Mei Tan'});
  await renderApp(phone);
  await openTab('Events');
  await pressButton(/^Tasting/);
  await openTab('Registered');

  await pressButton('Check in Ana Ruiz');
  await waitFor(() =>
    expect(
      screen.queryByRole('button', {name: 'Check in Ana Ruiz'}),
    ).toBeNull(),
  );

  expect(screen.getByRole('button', {name: 'Check in Mei Tan'})).toBeDisabled();
});
