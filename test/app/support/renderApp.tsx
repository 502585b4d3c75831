import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../../App';

/** Launches the app on a `createTestPhone`, and waits for its first screen. */
export async function renderApp({services}) {
  // The navigators' timers would otherwise fire outside act().
  jest.useFakeTimers();
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}

export async function pressButton(name) {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}
