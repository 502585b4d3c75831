import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {CustomersScreen} from '../features/customers/screens/CustomersScreen';
import {EventsScreen} from '../features/events/screens/EventsScreen';
import {useRequestAlerts} from '../features/requests/hooks/useRequestAlerts';
import {useRequests} from '../features/requests/hooks/useRequests';
import {RequestsScreen} from '../features/requests/screens/RequestsScreen';
import {StaffScreen} from '../features/staff/screens/StaffScreen';
import {TodayScreen} from '../features/today/screens/TodayScreen';
import {UpdatesScreen} from '../features/updates/screens/UpdatesScreen';
import {useSession} from '../store/context';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabRoutes} from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function ManagerTabs() {
  const {role} = useSession();
  const requestCount = useRequests().data?.total;
  useRequestAlerts();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={TodayScreen} />
      <Tabs.Screen name="Customers" component={CustomersScreen} />
      <Tabs.Screen
        name="Requests"
        component={RequestsScreen}
        options={{tabBarBadge: requestCount}}
      />
      <Tabs.Screen name="Updates" component={UpdatesScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      {role === 'owner' && <Tabs.Screen name="Staff" component={StaffScreen} />}
    </Tabs.Navigator>
  );
}
