import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

type CounterRoutes = {
  Counter: undefined;
  ScanCard: undefined;
  ScanTicket: undefined;
  JoinQr: undefined;
};

export type TabRoutes = {
  Home: undefined;
  Customers: undefined;
  Requests: undefined;
  Updates: undefined;
  Events: undefined;
  Staff: undefined;
};

type ManagerRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CustomerDetail: {customerId: string};
  Reports: {today: string};
  ComposeUpdate: undefined;
  GuestList: {eventId: string; title: string};
};

/** Every route of the signed-in stack, with its parameters. */
export type StackRoutes = CounterRoutes & ManagerRoutes;

export type RouteProps<Name extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RouteProps<'Tabs'>
>;

declare global {
  // Types `useNavigation()` everywhere.
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
