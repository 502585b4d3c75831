import type {StackScreenProps} from '@react-navigation/stack';

type CounterRoutes = {
  Counter: undefined;
  ScanCard: undefined;
  ScanTicket: undefined;
  JoinQr: undefined;
};

/** Every route of the signed-in stack, with its parameters. */
export type StackRoutes = CounterRoutes;

export type RouteProps<Name extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  // Types `useNavigation()` everywhere.
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
