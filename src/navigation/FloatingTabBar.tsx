import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Route} from '@react-navigation/native';
import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';
import {TabList} from '../components/ui/TabList';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {colors, radii, shadows, sizes, spacing} from '../theme';
import {TabButton} from './TabButton';
import type {TabRoutes} from './types';

/** Shows each route's name as its label, and its `tabBarBadge` option. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottom = insets.bottom + sizes.tabBarMargin;
  if (isKeyboardVisible) return null;

  function openTab(route: Route<string>) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <>
      <LinearGradient
        colors={[colors.pageTransparent, colors.page]}
        locations={[0, 0.5]}
        style={[styles.scrim, {height: bottom + sizes.tabBar}]}
      />
      <TabList aria-label="Sections" style={[styles.bar, {bottom}]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabRoutes}
            badge={descriptors[route.key]?.options.tabBarBadge}
            isSelected={index === state.index}
            onPress={() => openTab(route)}
          />
        ))}
      </TabList>
    </>
  );
}

const styles = StyleSheet.create({
  // Hides the rows that scroll between the bar and the screen's edge.
  scrim: {position: 'absolute', left: 0, right: 0, bottom: 0},
  bar: {
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
