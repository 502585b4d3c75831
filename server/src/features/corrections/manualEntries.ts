import {
  formatBalance,
  getMaxAdjustment,
  MAX_MISSED_BILL_AGE_DAYS,
  parseAmount,
  type PostingResult,
  Refusal,
  shiftDay,
} from '@stampwell/domain';
import {getLocalDay, parseLocalTime} from '../../brandTime';
import {type Context, runInTransaction} from '../../context';
import type {Actor} from '../auth/actor';
import {lockAccount} from '../ledger/accounts';
import {buildGift} from '../ledger/gifts';
import {draftBill, postDraft} from '../ledger/posting';

export function adjustBalance(
  context: Context,
  manager: Actor,
  customerId: string,
  {delta, reason}: {delta: number; reason: string},
): Promise<PostingResult> {
  const {brand} = manager;
  return runInTransaction(context, async tx => {
    const account = await lockAccount(tx, brand, customerId);
    const maxDelta = getMaxAdjustment(brand);
    if (delta > maxDelta) {
      throw Refusal.forField(
        'delta',
        `Add at most ${formatBalance(maxDelta, brand.programType)} at a time.`,
      );
    }
    return postDraft(tx, manager, account, {
      type: 'adjust',
      adjustmentKind: 'manual',
      pointsDelta: delta,
      reason,
    });
  });
}

export function recordMissedBill(
  context: Context,
  manager: Actor,
  customerId: string,
  {amount, day, reason}: {amount: string; day: string; reason: string},
): Promise<PostingResult> {
  const {brand} = manager;
  return runInTransaction(context, async tx => {
    const account = await lockAccount(tx, brand, customerId);
    const now = tx.clock.now();
    const today = getLocalDay(now, brand.timeZone);
    if (day > today)
      throw Refusal.forField('day', 'The day cannot be in the future.');
    if (day < shiftDay(today, -MAX_MISSED_BILL_AGE_DAYS)) {
      throw Refusal.forField(
        'day',
        `The day must be within the last ${MAX_MISSED_BILL_AGE_DAYS} days.`,
      );
    }

    // Nobody knows the time of day, so an earlier day's bill counts at noon.
    const occurredAt =
      day === today ? now : parseLocalTime(day, '12:00', brand.timeZone);
    const bill = draftBill(brand, parseAmount(amount, brand.currencyDecimals));
    return postDraft(tx, manager, account, {...bill, reason, occurredAt});
  });
}

export function giveGift(
  context: Context,
  manager: Actor,
  customerId: string,
  {title, reason}: {title: string; reason: string},
): Promise<PostingResult> {
  const {brand} = manager;
  return runInTransaction(context, async tx => {
    const account = await lockAccount(tx, brand, customerId);
    const gift = buildGift(
      brand,
      {customerId, title, origin: 'given'},
      tx.clock.now(),
    );
    return postDraft(
      tx,
      manager,
      account,
      {
        type: 'adjust',
        adjustmentKind: 'gift_given',
        pointsDelta: 0,
        giftId: gift.id,
        giftTitle: title,
        reason,
      },
      [gift],
    );
  });
}
