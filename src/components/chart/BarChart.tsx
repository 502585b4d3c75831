import {useState} from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import {spacing, typography} from '../../theme';
import {formatAxisValue, getAxisMaximum} from '../../utils/chartScale';
import {AppText} from '../ui/AppText';
import {BarLabels} from './BarLabels';
import {BarPlot, PLOT_HEIGHT} from './BarPlot';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const AXIS_LINE_HEIGHT = typography.micro.lineHeight;

export interface Bar {
  /** "Thursday 7 January". */
  label: string;
  /** "Thu". */
  axisLabel: string;
  value: number;
  /** "€1,284.60". */
  valueText: string;
}

interface BarChartProps {
  /** The accessible name. */
  label: string;
  bars: Bar[];
  /** The bar that is selected until the user selects one. Defaults to the tallest. */
  defaultIndex?: number;
  /** Shown in the plot when every value is zero. */
  emptyMessage: string;
}

/**
 * One adjustable control, because bars can be narrower than a touch target.
 * A touch, a drag or a screen reader's swipe selects the bar whose value is shown.
 */
export function BarChart({
  label,
  bars,
  defaultIndex,
  emptyMessage,
}: BarChartProps) {
  const [plotWidth, setPlotWidth] = useState(0);
  const [userIndex, setUserIndex] = useState<number>();
  const values = bars.map(bar => bar.value);
  const maxValue = Math.max(...values);
  const axisMaximum = getAxisMaximum(maxValue);
  const selectedIndex = userIndex ?? defaultIndex ?? values.indexOf(maxValue);
  const selectedBar = bars[selectedIndex];

  if (!selectedBar || maxValue <= 0) {
    return <AppText color="textMuted">{emptyMessage}</AppText>;
  }

  function selectBar(index: number) {
    setUserIndex(Math.min(Math.max(index, 0), bars.length - 1));
  }

  function handleTouch({nativeEvent}: GestureResponderEvent) {
    selectBar(Math.floor((nativeEvent.locationX / plotWidth) * bars.length));
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    selectBar(
      selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.selection}>
        <AppText variant="subtitle">{selectedBar.valueText}</AppText>
        <AppText variant="caption" color="textMuted">
          {selectedBar.label}
        </AppText>
      </View>
      <View style={styles.row}>
        <View aria-hidden style={styles.valueAxis}>
          {[axisMaximum, axisMaximum / 2, 0].map(value => (
            <AppText
              key={value}
              variant="micro"
              color="textMuted"
              allowFontScaling={false}>
              {formatAxisValue(value)}
            </AppText>
          ))}
        </View>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={1}
          aria-valuemax={bars.length}
          aria-valuenow={selectedIndex + 1}
          aria-valuetext={`${selectedBar.label}: ${selectedBar.valueText}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          style={styles.control}>
          <BarPlot
            values={values}
            axisMaximum={axisMaximum}
            selectedIndex={selectedIndex}
          />
          <BarLabels
            labels={bars.map(bar => bar.axisLabel)}
            plotWidth={plotWidth}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.lg},
  selection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  // Centres each label on its grid line.
  valueAxis: {
    height: PLOT_HEIGHT + AXIS_LINE_HEIGHT,
    marginTop: -AXIS_LINE_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  // `locationX` is relative to the touched view, so no child may receive touches.
  control: {flex: 1, pointerEvents: 'box-only'},
});
