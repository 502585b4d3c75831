import {
  type Gift,
  type PostingResult,
  type Redemption,
  Refusal,
} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import type {Actor} from '../auth/actor';
import {
  getAccount,
  lockAccount,
  readWithAccountLock,
  toCounterCustomer,
} from '../ledger/accounts';
import type {EntryDraft} from '../ledger/entry';
import {
  buildGift,
  findGift,
  saveGiftState,
  toRedeemedGift,
} from '../ledger/gifts';
import {postDraft} from '../ledger/posting';

function draftRedemption(gift: Gift, pointsDelta: number): EntryDraft {
  return {type: 'redeem', pointsDelta, giftId: gift.id, giftTitle: gift.title};
}

export function redeemGift(
  context: Context,
  actor: Actor,
  giftId: string,
): Promise<Redemption> {
  const {brand} = actor;
  return runInTransaction(context, async tx => {
    const gift = await readWithAccountLock(tx, brand, () =>
      findGift(tx, brand, giftId),
    );
    if (gift.state === 'expired')
      throw new Refusal('gift_unavailable', 'This gift has expired.');
    if (gift.state === 'withdrawn') throw new Refusal('gift_unavailable');

    const account = await getAccount(tx, brand, gift.customerId);
    if (gift.state === 'redeemed')
      return {
        gift,
        alreadyRedeemed: true,
        customer: toCounterCustomer(account, brand),
      };

    const redeemedGift = toRedeemedGift(gift, actor, tx.clock.now());
    await saveGiftState(tx, redeemedGift);
    const remainingGifts = account.gifts.filter(({id}) => id !== gift.id);
    const {customer} = await postDraft(
      tx,
      actor,
      {...account, gifts: remainingGifts},
      draftRedemption(gift, 0),
    );
    return {gift: redeemedGift, alreadyRedeemed: false, customer};
  });
}

export function redeemReward(
  context: Context,
  actor: Actor,
  rewardId: string,
  customerId: string,
): Promise<PostingResult> {
  const {brand} = actor;
  return runInTransaction(context, async tx => {
    const reward = brand.rewards.find(({id}) => id === rewardId);
    if (!reward)
      throw new Refusal(
        'not_found',
        'This reward has changed or is no longer offered. Scan the card again.',
      );

    const account = await lockAccount(tx, brand, customerId);
    const now = tx.clock.now();
    const gift = buildGift(
      brand,
      {customerId, title: reward.title, origin: 'reward'},
      now,
    );
    return postDraft(tx, actor, account, draftRedemption(gift, -reward.cost), [
      toRedeemedGift(gift, actor, now),
    ]);
  });
}
