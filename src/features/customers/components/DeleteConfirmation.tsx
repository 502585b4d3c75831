import {useNavigation} from '@react-navigation/native';
import {type Customer, formatBalance} from '@stampwell/domain';
import {useState} from 'react';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import {useMutation} from '../../../hooks/useMutation';
import {describeError} from '../../../services/api/errors';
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
  const [errorMessage, setErrorMessage] = useState<string>();
  const deleteCustomer = useMutation(useApi().customers.deleteCustomer, {
    clearsCache: true,
  });

  async function confirmDeletion() {
    setErrorMessage(undefined);
    try {
      await deleteCustomer.run({params: {id: customer.id}});
      showToast({tone: 'success', title: 'Customer deleted'});
      onClose();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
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
      {errorMessage && <Notice tone="danger" title={errorMessage} />}
      <Button
        label="Delete for good"
        variant="danger"
        isLoading={deleteCustomer.isPending}
        onPress={confirmDeletion}
      />
      <Button
        label="Keep the customer"
        variant="text"
        isDisabled={deleteCustomer.isPending}
        onPress={onClose}
      />
    </>
  );
}
