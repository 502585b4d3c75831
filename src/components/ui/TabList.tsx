import {Platform, View, type ViewProps} from 'react-native';

/** React Native maps neither `tablist` nor `tab` to an iOS trait. `tabbar` has one. */
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

/** The container of controls with the `tab` role. It is not flattened, so it stays their native parent. */
export function TabList(viewProps: ViewProps) {
  return <View {...ROLE_PROPS} collapsable={false} {...viewProps} />;
}
