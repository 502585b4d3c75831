import {
  type Brand,
  countEarnedGifts,
  type Customer,
  formatBalance,
  formatCode,
  formatMoney,
  formatQuantity,
  type PostingResult,
  type Transaction,
} from '@stampwell/domain';
import {describeNumbers} from '../customers/describeCustomer';
import {calculateRemainder} from './correctionRules';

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
  if (entry.type === 'redeem') {
    return entry.pointsDelta === 0
      ? 'The gift becomes available again.'
      : `The customer gets ${change} back.`;
  }

  const loss = entry.type === 'bill' ? describeRemainder(entry, brand) : change;
  return brand.programType === 'stamps'
    ? `This takes back ${loss}. If the card has too few stamps, the last gift it earned is withdrawn.`
    : `This takes back ${loss}.`;
}

/** "2 stamps and 1 new gift": what `balance` becomes once full cards have turned into gifts. */
export function describeNewBalance(balance: number, brand: Brand): string {
  if (balance < 0) return 'Cannot go below zero';

  const giftCount = countEarnedGifts(brand, balance);
  const remainder = formatBalance(
    balance - giftCount * brand.stampsForGift,
    brand.programType,
  );
  return giftCount > 0
    ? `${remainder} and ${formatQuantity(giftCount, 'new gift')}`
    : remainder;
}

export function describeMerge(
  customer: Customer,
  duplicate: Customer,
  brand: Brand,
) {
  const balance = describeNewBalance(
    customer.balance + duplicate.balance,
    brand,
  );
  const isOverridden = (field: 'name' | 'email' | 'birthday') =>
    customer[field] && duplicate[field] && customer[field] !== duplicate[field];
  const lostFields = (['name', 'email', 'birthday'] as const).filter(
    isOverridden,
  );

  return {
    kept: [
      describeNumbers(customer),
      `Both balances, which make ${balance}`,
      'Both histories and all gifts',
    ],
    lost: [
      describeNumbers(duplicate),
      ...lostFields.map(field => `The ${field} on that card`),
    ],
  };
}
