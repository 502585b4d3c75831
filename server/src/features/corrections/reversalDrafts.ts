import {
  applyBillRate,
  type Brand,
  calculateEarning,
  formatAmount,
  formatMoney,
  Refusal,
} from '@stampwell/domain';
import type {Entry, EntryDraft} from '../ledger/entry';

export function getUnrefundedAmount(bill: Entry): number {
  return bill.spendDelta - bill.refundedAmount;
}

/** The opposite of `original`. It counts in the original's day, so that day's figures follow. */
export function draftReversal(original: Entry, reason: string): EntryDraft {
  return {
    type: 'adjust',
    adjustmentKind: 'reversal',
    pointsDelta: -original.pointsDelta,
    giftId: original.giftId,
    giftTitle: original.giftTitle,
    reversesId: original.id,
    completesReversal: true,
    reason,
    occurredAt: original.occurredAt,
    day: original.day,
  };
}

/** Leaves the customer with exactly what the rest of the bill would have earned. */
export function draftRefund(
  brand: Brand,
  bill: Entry,
  reason: string,
  refund = getUnrefundedAmount(bill),
): EntryDraft {
  const amountBefore = getUnrefundedAmount(bill);
  const amountAfter = amountBefore - refund;
  if (amountAfter < 0) {
    const maximum = formatMoney(
      formatAmount(amountBefore, brand.currencyDecimals),
      brand,
    );
    throw Refusal.forField(
      'amount',
      `Only ${maximum} of this bill is left to refund.`,
    );
  }

  const rules = applyBillRate(brand, bill);
  return {
    ...draftReversal(bill, reason),
    pointsDelta:
      calculateEarning(rules, amountAfter) -
      calculateEarning(rules, amountBefore),
    spendDelta: -refund,
    purchaseDelta: amountAfter === 0 ? -1 : 0,
    completesReversal: amountAfter === 0,
  };
}
