import {
  type CustomerDetail,
  listAffordableRewards,
  Refusal,
} from '@stampwell/domain';
import {useState} from 'react';
import {BalanceCard} from '../../../components/common/BalanceCard';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {TransactionRow} from '../../../components/common/TransactionRow';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import type {RouteProps} from '../../../navigation/types';
import {useBrand} from '../../../store/context';
import {EntrySheet} from '../../corrections/components/EntrySheet';
import {CustomerFigures} from '../components/CustomerFigures';
import {CustomerMenu} from '../components/CustomerMenu';
import {CustomerProfile} from '../components/CustomerProfile';
import {GiftList} from '../components/GiftList';
import {describeNumbers} from '../describeCustomer';
import {useCachedCustomers} from '../hooks/useCachedCustomers';
import {useCustomerDetail} from '../hooks/useCustomerDetail';

export function CustomerDetailScreen({
  navigation,
  route,
}: RouteProps<'CustomerDetail'>) {
  const {customerId} = route.params;
  const brand = useBrand();
  const {detail, query} = useCustomerDetail(customerId);
  const cachedCustomers = useCachedCustomers();
  const refusal = query.error instanceof Refusal ? query.error : undefined;
  // The list's copy has the name and the figures, which are shown until the detail arrives.
  const listCopy = refusal ? undefined : cachedCustomers.get(customerId);
  const customer = detail ?? listCopy?.customer;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openEntryId, setOpenEntryId] = useState<string>();
  const openEntry = query.items.find(entry => entry.id === openEntryId);

  function serveCustomer({
    id,
    name,
    cardNumber,
    balance,
    gifts,
  }: CustomerDetail) {
    const rewards = listAffordableRewards(brand.rewards, balance);
    navigation.navigate('ServeCustomer', {
      card: {id, name, cardNumber, balance, gifts, rewards},
    });
  }

  if (refusal?.code === 'not_found') {
    return (
      <Screen title="Customer" onBack={navigation.goBack}>
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title="No longer a customer"
          message="They were deleted, or merged with another customer."
          action={{
            label: 'Go back',
            variant: 'secondary',
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={customer?.name ?? 'Customer'}
      subtitle={customer && describeNumbers(customer)}
      onBack={navigation.goBack}
      actions={
        customer && [
          {
            icon: 'dots-vertical',
            label: 'More actions',
            onPress: () => setIsMenuOpen(true),
          },
        ]
      }
      footer={
        detail && (
          <Button
            label="Serve at the counter"
            icon="cash-register"
            // The counter must not show a stale balance or gift as current.
            isDisabled={Boolean(query.error)}
            onPress={() => serveCustomer(detail)}
          />
        )
      }>
      <PagedList
        query={{...query, updatedAt: query.updatedAt ?? listCopy?.updatedAt}}
        header={
          customer && (
            <>
              <BalanceCard balance={customer.balance} />
              <CustomerFigures customer={customer} />
              {detail && <CustomerProfile customer={detail} />}
              {detail && <GiftList gifts={detail.gifts} />}
              <SectionTitle>History</SectionTitle>
            </>
          )
        }
        renderItem={entry => (
          <TransactionRow
            transaction={entry}
            onPress={() => setOpenEntryId(entry.id)}
          />
        )}
        emptyState={
          <AppText color="textMuted">
            Nothing yet. Their first visit to the counter will appear here.
          </AppText>
        }
      />
      {customer && isMenuOpen && (
        <CustomerMenu
          customer={customer}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          onClose={() => setOpenEntryId(undefined)}
        />
      )}
    </Screen>
  );
}
