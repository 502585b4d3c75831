import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createTestPhone} from './support/createTestPhone';
import {pressButton, renderApp} from './support/renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

let server, shop, services;

beforeEach(async () => {
  ({server, shop, services} = await createTestPhone({
    role: 'staff',
    brandSetup: {
      programType: 'stamps',
      stampsForGift: 8,
      giftTitle: 'Free coffee',
    },
  }));
  await renderApp({services});
});

/** Delivers `readCount` reads before React renders again. */
async function scanCode(data, readCount = 1) {
  const {onBarcodeScanned} = (await screen.findByTestId('camera')).props;
  await act(async () => {
    for (let count = 0; count < readCount; count++) onBarcodeScanned({data});
  });
}

async function openCustomer(customer) {
  await pressButton('Scan card');
  await scanCode(customer.cardNumber);
}

test('a ticket read 30 times is sent once, and stays green', async () => {
  const {code} = shop.addGuest(shop.addEvent());
  await pressButton('Scan ticket');

  await scanCode(code, 15);
  await screen.findByText('Checked in');
  await scanCode(code, 15);

  expect(server.listRequests('events.checkInTicket')).toHaveLength(1);
  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});

test('a card read 30 times is looked up once', async () => {
  await pressButton('Scan card');

  await scanCode(shop.addCustomer().cardNumber, 30);

  expect(server.listRequests('counter.lookUpCard')).toHaveLength(1);
});

test('an unknown 12-digit barcode is looked up again as EAN-13', async () => {
  await pressButton('Scan card');

  await scanCode('036000291452');

  await screen.findByText('This is not one of your cards');
  expect(server.listRequests('counter.lookUpCard')).toMatchObject([
    {params: {numberOrMobile: '036000291452'}},
    {params: {numberOrMobile: '0036000291452'}},
  ]);
});

test('Type letters changes the keyboard and keeps the typed code', async () => {
  await pressButton('Scan card');
  fireEvent.changeText(screen.getByLabelText('Card number or mobile'), '1001');

  await pressButton('Type letters');

  expect(screen.getByDisplayValue('1001')).toHaveProp('inputMode', 'text');
});

test('the torch button switches the camera’s torch', async () => {
  await pressButton('Scan card');

  await pressButton('Turn the torch on');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('a card scanned offline says that it could not be checked', async () => {
  server.setOffline(true);

  await openCustomer(shop.addCustomer());

  expect(
    await screen.findByText('Could not check this card'),
  ).toBeOnTheScreen();
});

test('a double tap adds one stamp', async () => {
  await openCustomer(shop.addCustomer());
  const button = await screen.findByRole('button', {name: 'Add 1 stamp'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('1 stamp added');
  expect(server.listRequests('counter.addStamps')).toHaveLength(1);
});

test('the stamp count is locked while the stamps are unconfirmed', async () => {
  await openCustomer(shop.addCustomer());
  server.dropNextResponse('counter.addStamps', {staysOffline: true});

  await pressButton('Add 1 stamp');

  await screen.findByText('Connection lost – not confirmed yet');
  expect(screen.getByRole('button', {name: 'More stamps'})).toBeDisabled();
});

test('Try again shows the stamp that was already saved', async () => {
  await openCustomer(shop.addCustomer());
  server.dropNextResponse('counter.addStamps', {staysOffline: true});
  await pressButton('Add 1 stamp');
  await screen.findByText('Connection lost – not confirmed yet');
  server.setOffline(false);

  await pressButton('Try again');

  expect(await screen.findByText('1 of 8 stamps')).toBeOnTheScreen();
});

test('a response that arrives after its screen has closed is reported', async () => {
  await openCustomer(shop.addCustomer());
  const releaseResponse = server.delayNextResponse('counter.addStamps');
  await pressButton('Add 1 stamp');
  await pressButton('Close');

  await act(async () => releaseResponse());

  expect(await screen.findByText('Confirmed – it was saved')).toBeOnTheScreen();
  expect(screen.getByText('1 stamp for Ana Ruiz')).toBeOnTheScreen();
});

test('a result ignores the second tap of a double tap', async () => {
  await openCustomer(shop.addCustomer());
  await pressButton('Add 1 stamp');

  fireEvent.press(await screen.findByRole('button', {name: 'Back to card'}));

  expect(screen.getByText('1 stamp added')).toBeOnTheScreen();
});

describe('after going back from a bill that has no response yet', () => {
  let customer, releaseResponse;

  async function recordBill() {
    await pressButton('Record bill');
    await pressButton('6');
    await pressButton('Record €6.00');
  }

  beforeEach(async () => {
    customer = shop.addCustomer();
    await openCustomer(customer);
    releaseResponse = server.delayNextResponse('counter.recordBill');
    await recordBill();
    await pressButton('Back');
  });

  test('entering it again counts once', async () => {
    await recordBill();
    await act(async () => releaseResponse());

    await screen.findByText('1 stamp added');
    expect(shop.getCustomer(customer).balance).toBe(1);
    expect(screen.queryByText('Confirmed – it was saved')).toBeNull();
  });

  test('the card shows the new balance once it arrives', async () => {
    await act(async () => releaseResponse());

    expect(await screen.findByText('1 of 8 stamps')).toBeOnTheScreen();
  });
});

test('a screen reader hands a gift over through a confirmation', async () => {
  const {customer} = shop.addStamps(shop.addCustomer(), 8);
  await openCustomer(customer);
  const gift = await screen.findByRole('button', {
    name: 'Hand over Free coffee',
  });

  fireEvent(gift, 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });
  await pressButton('Hand it over');

  expect(await screen.findByText('Handed over')).toBeOnTheScreen();
  expect(shop.getCustomer(customer).gifts).toEqual([]);
});

test('Android’s back button steps from the keypad to the customer', async () => {
  await openCustomer(shop.addCustomer());
  await pressButton('Record bill');
  const [, pressBack] = addBackListener.mock.lastCall;

  await act(async () => pressBack());

  expect(screen.getByText('0 of 8 stamps')).toBeOnTheScreen();
});
