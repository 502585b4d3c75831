import type {RouteProps} from '../../../navigation/types';
import {useBrand} from '../../../store/context';
import {getTransactionLabel} from '../../../utils/describeTransaction';
import {CustomerChooser} from '../components/CustomerChooser';

export function ChooseBillCustomerScreen({
  navigation,
  route,
}: RouteProps<'ChooseBillCustomer'>) {
  const {entry} = route.params;
  return (
    <CustomerChooser
      title="Whose bill is it?"
      subtitle={getTransactionLabel(entry, useBrand()).title}
      excludedId={entry.customerId}
      onSelect={customer => navigation.navigate('MoveBill', {entry, customer})}
    />
  );
}
