import {formatQuantity} from '@stampwell/domain';
import {EmptyState} from '../../../components/common/EmptyState';
import {Screen} from '../../../components/common/Screen';
import type {TabProps} from '../../../navigation/types';
import {CustomerList} from '../components/CustomerList';
import {CustomerSearchBox} from '../components/CustomerSearchBox';
import {useCustomerSearch} from '../hooks/useCustomerSearch';

export function CustomersScreen({navigation}: TabProps<'Customers'>) {
  const search = useCustomerSearch();
  const total = search.query.data?.total;

  function addCustomer() {
    navigation.navigate('AddCustomer');
  }

  return (
    <Screen
      title="Customers"
      subtitle={
        total === undefined ? undefined : formatQuantity(total, 'customer')
      }
      actions={[{icon: 'plus', label: 'Add customer', onPress: addCustomer}]}
      headerContent={<CustomerSearchBox search={search} />}>
      <CustomerList
        search={search}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title="No customers yet"
            message="Show the join QR at the counter, or add someone yourself."
            action={{label: 'Add the first customer', onPress: addCustomer}}
          />
        }
        noMatchAction={{
          label: 'Add as a new customer',
          variant: 'secondary',
          onPress: () =>
            navigation.navigate('AddCustomer', {searchText: search.searchText}),
        }}
        onSelect={({id}) =>
          navigation.navigate('CustomerDetail', {customerId: id})
        }
      />
    </Screen>
  );
}
