import {formatDay} from '@stampwell/domain';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../../theme';
import {AppText} from '../ui/AppText';
import {Touchable} from '../ui/Touchable';

interface CalendarDayProps {
  day: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function CalendarDay({
  day,
  isSelected,
  isDisabled,
  onPress,
}: CalendarDayProps) {
  return (
    <Touchable
      role="radio"
      aria-label={formatDay(day, 'EEEE d MMMM yyyy')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.day,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}>
      <AppText
        variant="bodyBold"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.4}>
        {formatDay(day, 'd')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selected: {backgroundColor: colors.accent},
  disabled: {opacity: 0.3},
});
