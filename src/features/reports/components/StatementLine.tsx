import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {spacing} from '../../../theme';

interface StatementLineProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function StatementLine({label, value, isTotal}: StatementLineProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.line}>
      <AppText
        variant={isTotal ? 'bodyBold' : 'body'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'subtitle' : 'bodyBold'}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
