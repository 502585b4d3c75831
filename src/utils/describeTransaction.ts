import {
  type AdjustmentKind,
  type Brand,
  formatCount,
  formatMoney,
  formatQuantity,
  getDay,
  type Transaction,
} from '@stampwell/domain';
import type {IconName} from '../components/ui/Icon';
import type {PillProps} from '../components/ui/Pill';
import {formatRelativeDay} from './dates';
import {joinDetails} from './text';

interface TransactionLabel {
  icon: IconName;
  title: string;
}

const ADJUSTMENT_LABELS: Record<AdjustmentKind, TransactionLabel> = {
  gift_earned: {icon: 'gift-outline', title: 'Gift earned'},
  gift_given: {icon: 'gift-outline', title: 'Gift given'},
  reversal: {icon: 'undo-variant', title: 'Reversal'},
  manual: {icon: 'plus-minus-variant', title: 'Balance adjusted'},
  opening_balance: {icon: 'import', title: 'Opening balance'},
  card_replaced: {icon: 'credit-card-refresh-outline', title: 'Card replaced'},
  merge: {icon: 'call-merge', title: 'Customers merged'},
};

export function getTransactionLabel(
  transaction: Transaction,
  brand: Pick<Brand, 'currencySymbol'>,
): TransactionLabel {
  const {type, status, amount, pointsDelta, giftTitle, adjustmentKind} =
    transaction;
  const money = amount === null ? null : formatMoney(amount, brand);

  switch (type) {
    case 'bill':
      return {
        icon: status === 'pending' ? 'timer-sand' : 'receipt-text-outline',
        title: `Bill ${money}`,
      };
    case 'stamp':
      return {icon: 'stamper', title: formatQuantity(pointsDelta, 'stamp')};
    case 'redeem':
      return {
        icon: 'gift-open-outline',
        title: `${giftTitle ?? 'Gift'} handed over`,
      };
    case 'adjust': {
      const {icon, title} = ADJUSTMENT_LABELS[adjustmentKind ?? 'manual'];
      const subject = money ?? giftTitle;
      return {icon, title: subject ? `${title}: ${subject}` : title};
    }
  }
}

/** "Bill €45.80 for Ana Ruiz". */
export function describeEntry(
  transaction: Transaction,
  brand: Pick<Brand, 'currencySymbol'>,
): string {
  const {title} = getTransactionLabel(transaction, brand);
  return `${title} for ${transaction.customerName}`;
}

/** The pill of an entry that does not count in the balance, or no longer does. */
export function getTransactionPill({
  status,
  isReversed,
}: Transaction): PillProps | undefined {
  if (status === 'pending') return {label: 'Waiting', tone: 'warning'};
  if (status === 'declined') return {label: 'Declined', tone: 'danger'};
  return isReversed ? {label: 'Reversed', tone: 'neutral'} : undefined;
}

function describeDecision({
  status,
  decidedByName,
  declineReason,
}: Transaction): string | undefined {
  if (status !== 'approved' && status !== 'declined') return undefined;
  const verdict = status === 'approved' ? 'Approved' : 'Declined';
  const decision = decidedByName ? `${verdict} by ${decidedByName}` : verdict;
  return declineReason ? `${decision}: ${declineReason}` : decision;
}

/** The day that an entry counts for, its decision, its refunds and its reason, where it has them. */
export function getTransactionNote(
  transaction: Transaction,
  brand: Pick<Brand, 'currencySymbol'>,
): string {
  const {type, occurredAt, createdAt, refundedAmount, isReversed, reason} =
    transaction;
  const isBackdated =
    type === 'bill' && getDay(occurredAt) !== getDay(createdAt);
  return joinDetails(
    isBackdated && `For ${formatRelativeDay(occurredAt)}`,
    describeDecision(transaction),
    refundedAmount &&
      !isReversed &&
      `${formatMoney(refundedAmount, brand)} refunded`,
    reason,
  );
}

/** "+45", "−100". */
export function formatDelta(delta: number): string {
  if (delta === 0) return '0';
  return `${delta < 0 ? '−' : '+'}${formatCount(Math.abs(delta))}`;
}
