import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {spacing} from '../../../theme';

interface FactListProps {
  /** Values by label. One that is not text is left out. */
  facts: Record<string, string | false | null>;
}

export function FactList({facts}: FactListProps) {
  return (
    <View style={styles.list}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.fact}>
            <AppText color="textMuted" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="bodyBold" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  fact: {flexDirection: 'row', gap: spacing.md},
  label: {maxWidth: '50%'},
  value: {flex: 1, minWidth: 0, textAlign: 'right'},
});
