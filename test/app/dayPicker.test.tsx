import {render, screen, userEvent} from '@testing-library/react-native';
import {DayPicker} from '../../src/components/common/DayPicker';
import {pressButton} from './support/renderApp';

async function openPicker(props = {}) {
  const onChange = jest.fn();
  render(
    <DayPicker
      label="Day"
      value="2027-03-10"
      minDay="2027-03-02"
      maxDay="2027-03-20"
      onChange={onChange}
      {...props}
    />,
  );
  await pressButton('Day: Wed 10 Mar 2027');
  return onChange;
}

function getDayOption(name) {
  return screen.getByRole('radio', {name});
}

test('the day on which the phone’s clocks change is reported unshifted', async () => {
  const onChange = await openPicker();

  await userEvent.press(getDayOption('Sunday 14 March 2027'));

  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

test('only the days from minDay to maxDay are enabled', async () => {
  await openPicker();

  expect(getDayOption('Monday 1 March 2027')).toBeDisabled();
  expect(getDayOption('Tuesday 2 March 2027')).toBeEnabled();
  expect(getDayOption('Saturday 20 March 2027')).toBeEnabled();
  expect(getDayOption('Sunday 21 March 2027')).toBeDisabled();
});

test('the arrows stop at the month of minDay', async () => {
  await openPicker({minDay: '2027-02-28'});

  await pressButton('Previous month');

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Previous month'})).toBeDisabled();
});
