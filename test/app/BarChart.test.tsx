import {fireEvent, render, screen} from '@testing-library/react-native';
import {BarChart} from '../../src/components/chart/BarChart';
import {formatAxisValue, getAxisMaximum} from '../../src/utils/chartScale';

function renderChart(values) {
  const bars = values.map((value, index) => ({
    label: `Day ${index + 1}`,
    axisLabel: `${index + 1} Jan`,
    value,
    valueText: `€${value}`,
  }));
  render(<BarChart label="Spend" bars={bars} emptyMessage="No bills" />);
}

function performAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

test('a screen reader’s swipe moves from the tallest bar to the next', () => {
  renderChart([5, 9, 2]);

  performAction('increment');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Day 3: €2',
  });
});

test('the selection stops at the first bar', () => {
  renderChart([9, 5]);

  performAction('decrement');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Day 1: €9',
  });
});

test('a narrow chart labels only the bars that fit', () => {
  renderChart(Array(31).fill(1));

  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: {layout: {width: 230}},
  });

  const labels = screen.getAllByText(/Jan$/).map(({props}) => props.children);
  expect(labels).toEqual(['1 Jan', '8 Jan', '15 Jan', '22 Jan', '29 Jan']);
});

test('a chart of zeros shows its empty message', () => {
  renderChart([0, 0]);

  expect(screen.getByText('No bills')).toBeVisible();
});

test.each([
  [0.4, '2'],
  [7, '8'],
  [100, '100'],
  [101, '120'],
  [1284.6, '1.6k'],
  [6_172_839.45, '8m'],
  [1_100_000_000, '1.2bn'],
])('the axis for a tallest bar of %d ends at %s', (value, expected) => {
  expect(formatAxisValue(getAxisMaximum(value))).toBe(expected);
});
