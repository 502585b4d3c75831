import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';

interface LabeledCodeProps {
  label: string;
  code: string;
}

/** A code on a `GradientCard`. A screen reader spells it out. */
export function LabeledCode({label, code}: LabeledCodeProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${[...code].join(' ')}`}>
      <AppText variant="caption" color="onPrimaryMuted">
        {label}
      </AppText>
      <AppText
        variant="headline"
        color="onPrimary"
        selectable
        style={styles.code}>
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {letterSpacing: 4},
});
