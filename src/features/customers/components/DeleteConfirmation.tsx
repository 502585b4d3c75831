import {useNavigation} from '@react-navigation/native';
import {type Customer, formatBalance} from '@stampwell/domain';
import {TaskError} from '../../../components/common/TaskError';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useMutation} from '../../../hooks/useMutation';
import {useApi, useBrand} from '../../../store/context';
import {showToast} from '../../../utils/showToast';

interface DeleteConfirmationProps {
  customer: Customer;
  onClose(): void;
}

export function DeleteConfirmation({
  customer,
  onClose,
}: DeleteConfirmationProps) {
  const navigation = useNavigation();
  const balance = formatBalance(customer.balance, useBrand().programType);
  const task = useAsyncTask();
  const deleteCustomer = useMutation(useApi().customers.deleteCustomer, {
    clearsCache: true,
  });

  async function confirmDeletion() {
    await deleteCustomer.run({params: {id: customer.id}});
    showToast({tone: 'success', title: 'Customer deleted'});
    onClose();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <AppText color="textMuted">
        The details of <AppText variant="bodyBold">{customer.name}</AppText> are
        erased and their card stops working. They lose {balance}, any gifts and
        any bills that are waiting.
      </AppText>
      <AppText color="textMuted">
        Past amounts stay in your figures. This cannot be undone.
      </AppText>
      <TaskError task={task} />
      <Button
        label="Delete for good"
        variant="danger"
        isLoading={task.isPending}
        onPress={() => task.run(confirmDeletion)}
      />
      <Button
        label="Keep the customer"
        variant="text"
        isDisabled={task.isPending}
        onPress={onClose}
      />
    </>
  );
}
