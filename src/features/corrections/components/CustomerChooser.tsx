import {useNavigation} from '@react-navigation/native';
import type {Customer} from '@stampwell/domain';
import {EmptyState} from '../../../components/common/EmptyState';
import {Screen} from '../../../components/common/Screen';
import {CustomerList} from '../../customers/components/CustomerList';
import {CustomerSearchBox} from '../../customers/components/CustomerSearchBox';
import {useCustomerSearch} from '../../customers/hooks/useCustomerSearch';

interface CustomerChooserProps {
  title: string;
  subtitle: string;
  /** The customer whose record is being corrected. */
  excludedId: string;
  onSelect(customer: Customer): void;
}

/** The screen that finds the second customer of a move or a merge. */
export function CustomerChooser({
  title,
  subtitle,
  ...listProps
}: CustomerChooserProps) {
  const navigation = useNavigation();
  const search = useCustomerSearch();

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      headerContent={<CustomerSearchBox search={search} />}>
      <CustomerList
        {...listProps}
        search={search}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title="No other customers"
            message="Add the other person on the Customers tab first."
          />
        }
      />
    </Screen>
  );
}
