import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {CardLookup, Customer, Transaction} from '@stampwell/domain';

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
  Reports: {today: string};
  ComposeUpdate: undefined;
  GuestList: {eventId: string; title: string};
};

/** A form takes a copy of its subject, so that a refresh cannot change it while the user types. */
type CustomerRoutes = {
  AddCustomer: {searchText: string} | undefined;
  CustomerDetail: {customerId: string};
  EditCustomer: {customer: Customer};
  CustomerCard: {customerId: string};
  ServeCustomer: {card: CardLookup};
  ReverseEntry: {entry: Transaction};
  RefundBill: {entry: Transaction};
  ChooseBillCustomer: {entry: Transaction};
  MoveBill: {entry: Transaction; customer: Customer};
  AdjustBalance: {customer: Customer};
  MissedBill: {customer: Customer};
  GiveGift: {customer: Customer};
  ReplaceCard: {customer: Customer};
  ChooseDuplicate: {customer: Customer};
  MergeCustomers: {customer: Customer; duplicate: Customer};
};

/** Every route of the signed-in stack, with its parameters. */
export type StackRoutes = CounterRoutes & ManagerRoutes & CustomerRoutes;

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
