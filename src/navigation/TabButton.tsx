import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../components/ui/AppText';
import {Icon, type IconName} from '../components/ui/Icon';
import {Touchable} from '../components/ui/Touchable';
import {colors, radii, sizes, spacing} from '../theme';
import type {TabRoutes} from './types';

const TAB_ICONS: Record<
  keyof TabRoutes,
  {selected: IconName; unselected: IconName}
> = {
  Home: {selected: 'home-variant', unselected: 'home-variant-outline'},
  Customers: {
    selected: 'account-multiple',
    unselected: 'account-multiple-outline',
  },
  Requests: {
    selected: 'receipt-text-check',
    unselected: 'receipt-text-check-outline',
  },
  Updates: {selected: 'bullhorn', unselected: 'bullhorn-outline'},
  Events: {selected: 'calendar-star', unselected: 'calendar-star-outline'},
  Staff: {selected: 'badge-account', unselected: 'badge-account-outline'},
};

/** In a narrower window, the longest label does not fit a sixth of the bar. */
const MIN_WINDOW_WIDTH_FOR_EQUAL_TABS = 375;
const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  name: keyof TabRoutes;
  /** How many items are waiting. Zero shows no badge. */
  badge?: number | string;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({name, badge, isSelected, onPress}: TabButtonProps) {
  const {width} = useWindowDimensions();
  const color = isSelected ? 'accent' : 'textMuted';
  const icons = TAB_ICONS[name];

  // As in the system's tab bars, labels keep their size and a long press enlarges them.
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${name}, ${badge} waiting` : name}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={[
        styles.tab,
        width >= MIN_WINDOW_WIDTH_FOR_EQUAL_TABS && styles.equalWidth,
      ]}>
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        color={color}
      />
      <AppText variant="micro" color={color} allowFontScaling={false}>
        {name}
      </AppText>
      {Boolean(badge) && (
        <View style={styles.badge}>
          <AppText variant="micro" color="onPrimary" allowFontScaling={false}>
            {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 1,
  },
  equalWidth: {flexBasis: 0},
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: '50%',
    marginRight: -spacing.xl,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
});
