import {formatMoney, formatQuantity, type Transaction} from '@stampwell/domain';
import {useState} from 'react';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {DOUBLE_TAP_MS} from '../../../hooks/useDoubleTapGuard';
import type {TabProps} from '../../../navigation/types';
import {useBrand} from '../../../store/context';
import {DeclineSheet} from '../components/DeclineSheet';
import {RequestCard} from '../components/RequestCard';
import {useDecision} from '../hooks/useDecision';
import {useRequests} from '../hooks/useRequests';

export function RequestsScreen({navigation}: TabProps<'Requests'>) {
  const brand = useBrand();
  const query = useRequests();
  const [billToDecline, setBillToDecline] = useState<Transaction>();
  // A decided bill leaves the list at once, even if the refresh is slow or fails.
  const [decidedIds, setDecidedIds] = useState<string[]>([]);
  const items = query.items.filter(({id}) => !decidedIds.includes(id));
  const waitingCount =
    (query.data?.total ?? 0) - (query.items.length - items.length);
  // When a bill leaves, the next moves under the thumb.
  const hasJustShifted =
    useDebouncedValue(waitingCount, DOUBLE_TAP_MS) > waitingCount;

  function hideBill({id}: Transaction) {
    setDecidedIds(ids => [...ids, id]);
  }

  // The screen owns the approval, because a live refresh can unmount a card before its response arrives.
  const approval = useDecision(hideBill);

  return (
    <Screen
      title="Requests"
      subtitle={
        waitingCount > 0
          ? `${formatQuantity(waitingCount, 'bill')} to check`
          : undefined
      }>
      <PagedList
        query={{...query, items}}
        layout="cards"
        renderItem={bill => (
          <RequestCard
            bill={bill}
            approval={bill.id === approval.billId ? approval.action : undefined}
            isDisabled={approval.action.isPending || hasJustShifted}
            onApprove={() => approval.decideBill(bill, {decision: 'approve'})}
            onDecline={() => setBillToDecline(bill)}
            onOpenCustomer={() =>
              navigation.navigate('CustomerDetail', {
                customerId: bill.customerId,
              })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title="Nothing waiting"
            message={`Bills of ${formatMoney(brand.bigBillThreshold, brand)} or more appear here for you to check.`}
          />
        }
      />
      {billToDecline && (
        <DeclineSheet
          bill={billToDecline}
          onDecided={() => hideBill(billToDecline)}
          onClose={() => setBillToDecline(undefined)}
        />
      )}
    </Screen>
  );
}
