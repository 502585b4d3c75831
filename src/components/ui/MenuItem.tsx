import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Touchable} from './Touchable';

interface MenuItemProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** One action in a `BottomSheet`. */
export function MenuItem({icon, label, isDestructive, onPress}: MenuItemProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.item}>
      <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      <AppText
        variant="bodyBold"
        color={isDestructive ? 'danger' : 'text'}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {flex: 1},
});
