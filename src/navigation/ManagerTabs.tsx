import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {TodayScreen} from '../features/today/screens/TodayScreen';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabRoutes} from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function ManagerTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={TodayScreen} />
    </Tabs.Navigator>
  );
}
