import {StyleSheet, View} from 'react-native';
import {spacing, typography} from '../../theme';
import {AppText} from '../ui/AppText';

/** An upper estimate for the `micro` text variant, in points. */
const CHARACTER_WIDTH = 7;

interface BarLabelsProps {
  labels: string[];
  plotWidth: number;
}

/** The horizontal axis of a `BarChart`. It labels as many evenly spaced bars as fit. */
export function BarLabels({labels, plotWidth}: BarLabelsProps) {
  const columnWidth = plotWidth / labels.length;
  const labelWidth =
    CHARACTER_WIDTH * Math.max(...labels.map(label => label.length)) +
    spacing.sm;
  const interval = Math.ceil(labelWidth / columnWidth);

  return (
    <View style={styles.axis}>
      {labels.map((label, index) => {
        const left = (index + 0.5) * columnWidth - labelWidth / 2;
        const isVisible =
          index % interval === 0 && left + labelWidth <= plotWidth + spacing.sm;
        return (
          isVisible && (
            <AppText
              key={index}
              variant="micro"
              color="textMuted"
              allowFontScaling={false}
              isCentered
              style={[styles.label, {left, width: labelWidth}]}>
              {label}
            </AppText>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {height: typography.micro.lineHeight, marginTop: spacing.xs},
  label: {position: 'absolute'},
});
