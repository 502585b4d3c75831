import {StyleSheet, View} from 'react-native';
import {type ColorName, colors, radii} from '../../theme';

interface ProgressBarProps {
  value: number;
  total: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the text beside it states the numbers. */
export function ProgressBar({
  value,
  total,
  color = 'accent',
  trackColor = 'accentTint',
}: ProgressBarProps) {
  const percentage = total > 0 ? Math.min((100 * value) / total, 100) : 0;
  return (
    <View style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View
        style={[
          styles.bar,
          {width: `${percentage}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radii.round},
});
