import type {RouteProps} from '../../../navigation/types';
import {CustomerFlow} from '../../counter/components/customer/CustomerFlow';

/** The counter for a customer who was found by search instead of by scanning. */
export function ServeCustomerScreen({
  navigation,
  route,
}: RouteProps<'ServeCustomer'>) {
  return (
    <CustomerFlow
      card={route.params.card}
      finishButton={{label: 'Done'}}
      // `CustomerFlow` intercepts `goBack`, and calls `onFinish`.
      onFinish={() => navigation.pop()}
    />
  );
}
