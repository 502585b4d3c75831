import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, type ViewProps} from 'react-native';
import {colors, radii, spacing} from '../../theme';

export function GradientCard({style, ...viewProps}: ViewProps) {
  return (
    <LinearGradient
      {...viewProps}
      colors={[colors.primary, colors.accent]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={[styles.card, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg + spacing.xs, borderRadius: radii.card},
});
