import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../theme';
import {AppText} from './AppText';
import {TabList} from './TabList';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isDense = options.length > 2;
  return (
    <TabList aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isDense && styles.equalWidth,
              isSelected && styles.selected,
            ]}>
            <AppText
              variant={isDense ? 'captionBold' : 'bodyBold'}
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
              isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  equalWidth: {flexBasis: 0},
  selected: {backgroundColor: colors.card, boxShadow: shadows.card},
});
