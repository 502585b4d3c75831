import type {RouteProps} from '../../../navigation/types';
import {CustomerChooser} from '../components/CustomerChooser';

export function ChooseDuplicateScreen({
  navigation,
  route,
}: RouteProps<'ChooseDuplicate'>) {
  const {customer} = route.params;
  return (
    <CustomerChooser
      title="Find the duplicate"
      subtitle={`To merge with ${customer.name}`}
      excludedId={customer.id}
      onSelect={duplicate =>
        navigation.navigate('MergeCustomers', {customer, duplicate})
      }
    />
  );
}
