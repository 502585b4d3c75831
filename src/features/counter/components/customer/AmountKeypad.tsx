import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../../components/ui/AppText';
import {Icon} from '../../../../components/ui/Icon';
import {Touchable} from '../../../../components/ui/Touchable';
import {colors, radii, shadows, sizes, spacing} from '../../../../theme';
import {DELETE_KEY} from '../../applyAmountKey';

const KEY_LABELS: Record<string, string> = {
  '.': 'Decimal point',
  [DELETE_KEY]: 'Delete the last digit',
};
const KEY_HEIGHT_RATIO = 0.08;

interface AmountKeypadProps {
  hasDecimals: boolean;
  onKeyPress(key: string): void;
}

export const AmountKeypad = memo(
  ({hasDecimals, onKeyPress}: AmountKeypadProps) => {
    const {height} = useWindowDimensions();
    const minHeight = Math.max(sizes.touchTarget, height * KEY_HEIGHT_RATIO);
    const rows = [
      ['1', '2', '3'],
      ['4', '5', '6'],
      ['7', '8', '9'],
      [hasDecimals ? '.' : '00', '0', DELETE_KEY],
    ];

    return (
      <View style={styles.keypad}>
        {rows.map((keys, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {keys.map(key => (
              <Touchable
                key={key}
                aria-label={KEY_LABELS[key] ?? key}
                onPress={() => onKeyPress(key)}
                style={[styles.key, {minHeight}]}>
                {key === DELETE_KEY ? (
                  <Icon name="backspace-outline" size={26} />
                ) : (
                  <AppText variant="headline" maxFontSizeMultiplier={1.2}>
                    {key}
                  </AppText>
                )}
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  keypad: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
