import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ChoiceChipsProps {
  /** The accessible name of the group. */
  label: string;
  options: readonly string[];
  value: string;
  /** `grid` gives the chips equal widths, three to a row. */
  layout?: 'flow' | 'grid';
  onChange(option: string): void;
}

/** Short options that wrap over several lines, of which at most one is selected. */
export function ChoiceChips({
  label,
  options,
  value,
  layout = 'flow',
  onChange,
}: ChoiceChipsProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[
              styles.chip,
              styles[layout],
              isSelected && styles.selected,
            ]}>
            <AppText
              variant="captionBold"
              color={isSelected ? 'onPrimary' : 'primary'}
              isCentered>
              {option}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentTint,
  },
  flow: {paddingHorizontal: spacing.lg},
  grid: {flexGrow: 1, flexBasis: '30%'},
  selected: {backgroundColor: colors.accent},
});
