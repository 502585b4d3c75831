import {type Brand, type Gift, Refusal} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import type {Actor} from '../auth/actor';
import type {Account} from '../ledger/accounts';
import type {Entry} from '../ledger/entry';
import {SELECT_ENTRIES} from '../ledger/entryQueries';
import {calculateExpiryDay, findGift, saveGiftState} from '../ledger/gifts';
import {appendEntry} from '../ledger/posting';
import {draftReversal} from './reversalDrafts';

async function getEntryGift(
  tx: Context,
  brand: Brand,
  entry: Entry,
): Promise<Gift> {
  const gift = entry.giftId && (await findGift(tx, brand, entry.giftId));
  if (!gift)
    throw new Error(`Entry ${entry.id} of type ${entry.type} has no gift`);
  return gift;
}

/** The newest exchange whose gift has not been handed over, or else the newest. */
function findExchangeToReverse({db}: Context, customerId: string) {
  return db.queryFirst<Entry>(sql`
    ${SELECT_ENTRIES}
    WHERE t.customer_id = ${customerId} AND t.adjustment_kind = 'gift_earned' AND NOT "isReversed"
    ORDER BY (SELECT state = 'redeemed' FROM gifts WHERE id = t.gift_id), t.sequence DESC LIMIT 1`);
}

/** Turns the newest earned gifts back into stamps, until the balance reaches `stampCount`. */
export async function withdrawEarnedGifts(
  tx: Context,
  actor: Actor,
  lockedAccount: Account,
  stampCount: number,
  reason: string,
): Promise<void> {
  let account = lockedAccount;
  while (account.balance < stampCount) {
    const exchange = await findExchangeToReverse(tx, account.customerId);
    if (!exchange) return;

    const gift = await getEntryGift(tx, actor.brand, exchange);
    if (gift.state === 'redeemed') {
      throw new Refusal(
        'already_used',
        `These stamps earned ${gift.title}, which has been handed over. A manager can reverse that hand-over first.`,
      );
    }
    await saveGiftState(tx, {...gift, state: 'withdrawn'});
    account = await appendEntry(
      tx,
      actor,
      account,
      draftReversal(exchange, reason),
    );
  }
}

export async function withdrawGivenGift(
  tx: Context,
  brand: Brand,
  entry: Entry,
): Promise<void> {
  const gift = await getEntryGift(tx, brand, entry);
  if (gift.state === 'redeemed') {
    throw new Refusal(
      'already_used',
      `${gift.title} has been handed over. Reverse that hand-over first.`,
    );
  }
  await saveGiftState(tx, {...gift, state: 'withdrawn'});
}

/** A reward's points come back with the reversal. Any other gift becomes available again. */
export async function restoreRedeemedGift(
  tx: Context,
  brand: Brand,
  redemption: Entry,
): Promise<void> {
  const gift = await getEntryGift(tx, brand, redemption);
  if (gift.origin === 'reward')
    return saveGiftState(tx, {...gift, state: 'withdrawn'});

  // The customer could not use the gift while it was wrongly redeemed, so it must not come back expired.
  const now = tx.clock.now();
  const hasExpired =
    gift.expiresOn !== null &&
    gift.expiresOn < getLocalDay(now, brand.timeZone);
  const expiresOn = hasExpired
    ? calculateExpiryDay(brand, now)
    : gift.expiresOn;
  return saveGiftState(tx, {...gift, state: 'available', expiresOn});
}
