import {
  type CustomerInput,
  EMPTY_BIRTHDAY,
  isNumberSearch,
  normalizeMobile,
  Refusal,
} from '@stampwell/domain';
import {useMutation} from '../../../hooks/useMutation';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {showToast} from '../../../utils/showToast';
import {CustomerForm} from '../components/CustomerForm';

export function AddCustomerScreen({
  navigation,
  route,
}: RouteProps<'AddCustomer'>) {
  const {country} = useBrand();
  const createCustomer = useMutation(useApi().customers.createCustomer);
  const searchText = route.params?.searchText ?? '';

  function openCustomer(customerId: string) {
    if (navigation.isFocused())
      navigation.replace('CustomerDetail', {customerId});
  }

  async function saveCustomer(body: CustomerInput) {
    try {
      const {id} = await createCustomer.run({body});
      openCustomer(id);
    } catch (error) {
      const existingId = error instanceof Refusal && error.details.customerId;
      if (!existingId) throw error;
      showToast({
        tone: 'warning',
        title: 'Already a customer',
        message: 'That mobile has this card. Nothing was changed.',
      });
      openCustomer(existingId);
    }
  }

  return (
    <CustomerForm
      title="Add customer"
      defaultValues={{
        name: isNumberSearch(searchText) ? '' : searchText,
        mobile: normalizeMobile(searchText, country) ? searchText : '',
        email: '',
        birthday: EMPTY_BIRTHDAY,
      }}
      onSubmit={saveCustomer}
    />
  );
}
