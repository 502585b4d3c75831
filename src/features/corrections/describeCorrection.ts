import {
  type Brand,
  countEarnedGifts,
  formatBalance,
  formatCode,
  formatMoney,
  formatQuantity,
  type PostingResult,
  type Transaction,
} from '@stampwell/domain';
import type {PreviewFigure} from './components/ChangePreview';
import {calculateRemainder, getRefundableAmount} from './correctionRules';

const BELOW_ZERO: PreviewFigure = {value: '–', detail: 'Below zero'};

/** What the customer has after a correction. */
export function describeResult(
  {transaction, customer}: PostingResult,
  {programType}: Brand,
): string {
  if (transaction.adjustmentKind === 'card_replaced')
    return `The new number is ${formatCode(customer.cardNumber)}.`;

  const balance = formatBalance(customer.balance, programType);
  const giftCount = customer.gifts.length;
  return giftCount > 0
    ? `${customer.name} now has ${balance} and ${formatQuantity(giftCount, 'gift')}.`
    : `${customer.name} now has ${balance}.`;
}

/** "€90.00 and 90 points": the part of `bill` that has not been refunded. */
export function describeRemainder(bill: Transaction, brand: Brand): string {
  const {amount, earning} = calculateRemainder(bill, brand);
  return `${formatMoney(amount, brand)} and ${formatBalance(earning, brand.programType)}`;
}

/** What reversing `entry` will do. */
export function describeReversal(entry: Transaction, brand: Brand): string {
  const change = formatBalance(Math.abs(entry.pointsDelta), brand.programType);
  if (entry.pointsDelta < 0) return `The customer gets ${change} back.`;
  if (entry.type === 'redeem') return 'The gift becomes available again.';
  if (entry.adjustmentKind === 'gift_given') return 'The gift is withdrawn.';

  const loss = entry.type === 'bill' ? describeRemainder(entry, brand) : change;
  return brand.programType === 'stamps'
    ? `This takes back ${loss}. If the card has too few stamps, earned gifts are withdrawn to cover the rest.`
    : `This takes back ${loss}.`;
}

/** "2 stamps", "and 1 new gift": what `balance` becomes once full cards have turned into gifts. */
export function describeNewBalance(
  balance: number,
  brand: Brand,
): PreviewFigure {
  if (balance < 0) return BELOW_ZERO;

  const giftCount = countEarnedGifts(brand, balance);
  const remainder = balance - giftCount * brand.stampsForGift;
  return {
    value: formatBalance(remainder, brand.programType),
    detail:
      giftCount > 0
        ? `and ${formatQuantity(giftCount, 'new gift')}`
        : undefined,
  };
}

/** "€90.00", "90 points": what is left of `bill` after a further `refund` in minor units. */
export function describeRefund(
  bill: Transaction,
  brand: Brand,
  refund: number,
): PreviewFigure {
  if (refund > getRefundableAmount(bill)) return BELOW_ZERO;

  const {amount, earning} = calculateRemainder(bill, brand, refund);
  return {
    value: formatMoney(amount, brand),
    detail: formatBalance(earning, brand.programType),
  };
}
