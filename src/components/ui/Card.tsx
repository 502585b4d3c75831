import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, shadows, spacing} from '../../theme';

export function Card({style, ...viewProps}: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
