import {act, screen, userEvent, within} from '@testing-library/react-native';
import {AccessibilityInfo, Modal} from 'react-native';
import {TOAST_DURATION_MS} from '../../src/utils/showToast';
import {createTestPhone} from './support/createTestPhone';
import {pressButton, renderApp} from './support/renderApp';

const TOAST_TITLE = 'New bill to check';

let phone;

beforeEach(async () => {
  phone = await createTestPhone({role: 'owner'});
  await renderApp(phone);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

afterEach(() => jest.useRealTimers());

function emitNewRequest() {
  return act(async () =>
    phone.services.push.emitNotification({
      type: 'request_created',
      amount: '250.00',
      customerName: 'Ana Ruiz',
    }),
  );
}

function tapSystemNotification() {
  return act(async () => phone.services.push.emitNotificationTap());
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function openTab(name) {
  return userEvent.press(screen.getByRole('tab', {name}));
}

/** Throws unless exactly one `Modal` is mounted. */
function getOnlyModal() {
  return within(screen.UNSAFE_getByType(Modal));
}

function listToasts() {
  return screen.queryAllByText(TOAST_TITLE, {includeHiddenElements: true});
}

describe('a toast', () => {
  test('is drawn only inside an open sheet', async () => {
    await pressButton('Account');

    await emitNewRequest();

    expect(getOnlyModal().getByText(TOAST_TITLE)).toBeOnTheScreen();
    expect(listToasts()).toHaveLength(1);
  });

  test('moves into a sheet that opens', async () => {
    await emitNewRequest();

    await pressButton('Account');

    expect(getOnlyModal().getByText(TOAST_TITLE)).toBeOnTheScreen();
    expect(listToasts()).toHaveLength(1);
  });

  test('remains after its sheet closes', async () => {
    await pressButton('Account');
    await emitNewRequest();

    await pressButton('Close');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(listToasts()).toHaveLength(1);
  });

  test('is announced once, however often it moves', async () => {
    await emitNewRequest();

    await pressButton('Account');
    await pressButton('Close');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [`${TOAST_TITLE} · €250.00 for Ana Ruiz`],
    ]);
  });

  test('keeps its expiry time when it moves', async () => {
    await emitNewRequest();
    await advanceTime(TOAST_DURATION_MS / 2);

    await pressButton('Account');
    await advanceTime(TOAST_DURATION_MS / 2);

    expect(listToasts()).toHaveLength(0);
  });

  test('does not return after it was tapped', async () => {
    await pressButton('Account');
    await emitNewRequest();

    await userEvent.press(screen.getByText(TOAST_TITLE));

    expect(listToasts()).toHaveLength(0);
  });

  test('does not reach the next session', async () => {
    await emitNewRequest();

    screen.unmount();
    await renderApp(phone);

    expect(listToasts()).toHaveLength(0);
  });
});

describe('an open sheet', () => {
  test('does not cover the screen that a toast opens', async () => {
    await pressButton('Account');
    await emitNewRequest();

    await userEvent.press(screen.getByText(TOAST_TITLE));

    expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('returns with its typed text when its screen regains focus', async () => {
    await openTab('Staff');
    await pressButton('Add a login');
    await userEvent.paste(screen.getByLabelText('Name'), 'Noor');
    await tapSystemNotification();

    await openTab('Staff');

    expect(getOnlyModal().getByLabelText('Name')).toHaveDisplayValue('Noor');
  });

  test('is replaced by a dialog that opens later', async () => {
    await openTab('Customers');
    await pressButton('Add customer');
    await userEvent.paste(screen.getByLabelText('Name'), 'Ana');
    await pressButton('Month');

    await tapSystemNotification();

    expect(getOnlyModal().getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
