import {
  type CustomerInput,
  formatMobile,
  Refusal,
  toBirthdayInput,
} from '@stampwell/domain';
import {useMutation} from '../../../hooks/useMutation';
import type {RouteProps} from '../../../navigation/types';
import {useApi} from '../../../store/context';
import {showToast} from '../../../utils/showToast';
import {CustomerForm} from '../components/CustomerForm';

const DUPLICATE_MESSAGE =
  'Another customer has this mobile. If it is the same person, merge them from this customer’s menu.';

function omitIfUnchanged<Value>(value: Value, original: Value) {
  return value === original ? undefined : value;
}

export function EditCustomerScreen({
  navigation,
  route,
}: RouteProps<'EditCustomer'>) {
  const {id, name, email, birthday} = route.params.customer;
  const mobile = formatMobile(route.params.customer.mobile);
  const updateCustomer = useMutation(useApi().customers.updateCustomer);

  async function saveChanges(input: CustomerInput) {
    // Sending only what changed keeps another manager's edits to the other fields.
    const body = {
      name: omitIfUnchanged(input.name, name),
      mobile: omitIfUnchanged(input.mobile, mobile),
      email: omitIfUnchanged(input.email, email),
      birthday: omitIfUnchanged(input.birthday, birthday),
    };
    try {
      await updateCustomer.run({params: {id}, body});
    } catch (error) {
      const isDuplicate =
        error instanceof Refusal && error.code === 'duplicate';
      throw isDuplicate ? Refusal.forField('mobile', DUPLICATE_MESSAGE) : error;
    }
    showToast({tone: 'success', title: 'Details saved'});
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <CustomerForm
      title="Edit details"
      defaultValues={{
        name,
        mobile,
        email: email ?? '',
        birthday: toBirthdayInput(birthday),
      }}
      onSubmit={saveChanges}
    />
  );
}
