import {
  amountInputSchema,
  applyBillRate,
  type Brand,
  calculateEarning,
  formatAmount,
  isReversibleKind,
  parseAmount,
  toMinorUnits,
  toTransform,
  type Transaction,
} from '@stampwell/domain';
import {isCountedEntry} from '../../utils/isCountedEntry';

export function isCorrectable(entry: Transaction): boolean {
  return isReversibleKind(entry) && isCountedEntry(entry) && !entry.isReversed;
}

/** In minor units. */
export function getRefundableAmount({
  amount,
  refundedAmount,
}: Transaction): number {
  return toMinorUnits(amount ?? '0') - toMinorUnits(refundedAmount ?? '0');
}

/** What is left of `bill` after a further `refund` in minor units, and what that part earns. */
export function calculateRemainder(
  bill: Transaction,
  brand: Brand,
  refund = 0,
) {
  const minorUnits = getRefundableAmount(bill) - refund;
  return {
    amount: formatAmount(minorUnits, brand.currencyDecimals),
    earning: calculateEarning(applyBillRate(brand, bill), minorUnits),
  };
}

/** Converts typed text to the wire format: "4,5" is "4.50". */
export function defineAmountField({currencyDecimals}: Brand) {
  return amountInputSchema.transform(
    toTransform(text =>
      formatAmount(parseAmount(text, currencyDecimals), currencyDecimals),
    ),
  );
}

/** The minor units of text that is still being typed, or 0 while it is not a valid amount. */
export function parsePartialAmount(
  text: string,
  {currencyDecimals}: Brand,
): number {
  try {
    return parseAmount(text, currencyDecimals);
  } catch {
    return 0;
  }
}
