import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import {Divider} from '../ui/Divider';

export const PLOT_HEIGHT = 120;
/** Keeps a small value distinct from zero. */
const MIN_BAR_HEIGHT = 3;

interface BarPlotProps {
  values: number[];
  axisMaximum: number;
  selectedIndex: number;
}

export function BarPlot({values, axisMaximum, selectedIndex}: BarPlotProps) {
  function getBarHeight(value: number): number {
    return value > 0
      ? Math.max((PLOT_HEIGHT * value) / axisMaximum, MIN_BAR_HEIGHT)
      : 0;
  }

  return (
    <View style={styles.plot}>
      <View style={styles.gridLines}>
        <Divider />
        <Divider />
        <Divider />
      </View>
      {values.map((value, index) => (
        <View key={index} style={styles.column}>
          <View
            style={[
              styles.bar,
              index === selectedIndex && styles.selected,
              {height: getBarHeight(value)},
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end'},
  gridLines: {position: 'absolute', inset: 0, justifyContent: 'space-between'},
  column: {flex: 1, alignItems: 'center'},
  bar: {
    width: '74%',
    maxWidth: 56,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.accentSoft,
  },
  selected: {backgroundColor: colors.accent},
});
