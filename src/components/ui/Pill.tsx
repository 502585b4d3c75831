import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, type Tone, tones} from '../../theme';
import {AppText} from './AppText';

export interface PillProps {
  label: string;
  tone: Tone;
}

export function Pill({label, tone}: PillProps) {
  const {color, tint} = tones[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[tint]}]}>
      <AppText
        variant="captionBold"
        color={color}
        maxFontSizeMultiplier={1.4}
        isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
