import {screen, userEvent} from '@testing-library/react-native';
import {createTestPhone} from './support/createTestPhone';
import {pressButton, renderApp} from './support/renderApp';

test('an unconfirmed update cannot be edited into a second one', async () => {
  const phone = await createTestPhone({role: 'owner'});
  phone.shop.addCustomer();
  await renderApp(phone);
  await userEvent.press(screen.getByRole('tab', {name: 'Updates'}));
  await pressButton('Write an update');
  await userEvent.paste(screen.getByLabelText('Message'), 'New beans');
  await pressButton('Send to 1 customer');
  phone.server.dropNextResponse('updates.sendUpdate', {staysOffline: true});

  await pressButton('Send now');

  await screen.findByText('Connection lost – not confirmed yet');
  expect(screen.getByLabelText('Message')).toHaveProp('readOnly', true);
  expect(screen.getByRole('radio', {name: /^Lapsed/})).toBeDisabled();
});
