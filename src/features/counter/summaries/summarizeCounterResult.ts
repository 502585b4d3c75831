import {
  type Brand,
  formatBalance,
  formatQuantity,
  type Gift,
  type PostingResult,
  type Redemption,
} from '@stampwell/domain';
import {formatDayAndTime} from '../../../utils/dates';
import {getTransactionLabel} from '../../../utils/describeTransaction';
import {joinDetails} from '../../../utils/text';
import type {ResultSummary} from './resultSummary';

/** The response to any action on a customer at the counter. */
export type CounterResult = PostingResult | Redemption;

function summarizeHandOver(detail: string): ResultSummary {
  return {tone: 'success', icon: 'gift-open', title: 'Handed over', detail};
}

function summarizeRedemption({
  gift,
  alreadyRedeemed,
}: Redemption): ResultSummary {
  if (!alreadyRedeemed) return summarizeHandOver(gift.title);
  return {
    tone: 'warning',
    icon: 'alert',
    title: 'Already handed over',
    detail: joinDetails(
      gift.title,
      gift.redeemedByName && `by ${gift.redeemedByName}`,
      gift.redeemedAt && formatDayAndTime(gift.redeemedAt),
    ),
  };
}

function describeGifts(gifts: Gift[]): string | undefined {
  return gifts.length > 1
    ? formatQuantity(gifts.length, 'gift')
    : gifts[0]?.title;
}

function summarizePosting(
  {transaction, earnedGifts}: PostingResult,
  brand: Brand,
): ResultSummary {
  const {type, status, pointsDelta, giftTitle} = transaction;
  const change = formatBalance(Math.abs(pointsDelta), brand.programType);
  const bill =
    type === 'bill' ? getTransactionLabel(transaction, brand).title : undefined;

  if (type === 'redeem')
    return summarizeHandOver(joinDetails(giftTitle, `${change} spent`));
  if (type === 'adjust' || status === 'declined') {
    const changedBalance = type === 'adjust' && pointsDelta !== 0;
    return {
      tone: 'neutral',
      icon: 'undo-variant',
      title: 'Undone',
      detail: changedBalance
        ? 'The balance is back as it was.'
        : 'The balance has not changed.',
    };
  }
  if (status === 'pending') {
    return {
      tone: 'warning',
      icon: 'timer-sand',
      title: 'Sent to a manager',
      detail: joinDetails(bill, `earns ${change} once approved`),
    };
  }
  if (earnedGifts.length > 0) {
    return {
      tone: 'success',
      icon: 'gift',
      title: `${describeGifts(earnedGifts)} earned!`,
      detail: joinDetails(bill, `${change} added`),
      isCelebration: true,
    };
  }
  return {
    tone: 'success',
    icon: 'check-bold',
    title: pointsDelta > 0 ? `${change} added` : 'Bill recorded',
    detail: bill,
  };
}

export function summarizeCounterResult(
  result: CounterResult,
  brand: Brand,
): ResultSummary {
  return 'transaction' in result
    ? summarizePosting(result, brand)
    : summarizeRedemption(result);
}
