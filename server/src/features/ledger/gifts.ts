import {type Brand, type Gift, shiftDay} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import {formatInstant, getLocalDay} from '../../brandTime';
import type {Context} from '../../context';
import type {Actor} from '../auth/actor';

/** A `gifts` row in the shape of `Gift`, with times in the database's zone. */
const GIFT_JSON = sql`json_build_object(
  'id', id, 'customerId', customer_id, 'title', title, 'state', state, 'origin', origin,
  'earnedAt', earned_at, 'expiresOn', expires_on, 'redeemedAt', redeemed_at,
  'redeemedBy', redeemed_by, 'redeemedByName', redeemed_by_name)`;

/** The condition that a `gifts` row can be handed over on `today`. */
export function matchAvailableGifts(today: string | Sql): Sql {
  return sql`state = 'available' AND (expires_on IS NULL OR expires_on >= ${today})`;
}

/** A subquery for a customer's available gifts. Pass each element to `localizeGift`. */
export function selectAvailableGifts(customerId: Sql, today: Sql): Sql {
  return sql`to_json(ARRAY(
    SELECT ${GIFT_JSON} FROM gifts
    WHERE customer_id = ${customerId} AND ${matchAvailableGifts(today)}
    ORDER BY expires_on, id))`;
}

export function localizeGift(gift: Gift, {timeZone}: Brand): Gift {
  return {
    ...gift,
    earnedAt: formatInstant(gift.earnedAt, timeZone),
    redeemedAt: gift.redeemedAt && formatInstant(gift.redeemedAt, timeZone),
  };
}

/** The last day of a gift that is earned at `earnedAt`. */
export function calculateExpiryDay(
  {giftLifetimeDays, timeZone}: Brand,
  earnedAt: Date,
): string | null {
  return giftLifetimeDays === null
    ? null
    : shiftDay(getLocalDay(earnedAt, timeZone), giftLifetimeDays);
}

export async function findGift(
  {db, clock}: Context,
  brand: Brand,
  id: string,
): Promise<Gift | undefined> {
  const row = await db.queryFirst<{gift: Gift; isAvailable: boolean}>(sql`
    SELECT ${GIFT_JSON} AS gift, ${matchAvailableGifts(getLocalDay(clock.now(), brand.timeZone))} AS "isAvailable"
    FROM gifts WHERE id = ${id} AND brand_id = ${brand.id}`);
  if (!row) return undefined;

  const gift = localizeGift(row.gift, brand);
  return gift.state === 'available' && !row.isAvailable
    ? {...gift, state: 'expired'}
    : gift;
}

export function buildGift(
  brand: Brand,
  {customerId, title, origin}: Pick<Gift, 'customerId' | 'title' | 'origin'>,
  now: Date,
): Gift {
  return {
    id: generateId(),
    customerId,
    title,
    state: 'available',
    origin,
    earnedAt: formatInstant(now, brand.timeZone),
    expiresOn: calculateExpiryDay(brand, now),
    redeemedAt: null,
    redeemedBy: null,
    redeemedByName: null,
  };
}

export function toRedeemedGift(gift: Gift, actor: Actor, now: Date): Gift {
  return {
    ...gift,
    state: 'redeemed',
    redeemedAt: formatInstant(now, actor.brand.timeZone),
    redeemedBy: actor.id,
    redeemedByName: actor.name,
  };
}

/** Saves the gift's state and expiry. The hand-over is kept only in the state `redeemed`. */
export async function saveGiftState({db}: Context, gift: Gift): Promise<void> {
  const handOver = gift.state === 'redeemed' ? gift : undefined;
  await db.query(sql`
    UPDATE gifts SET state = ${gift.state}, expires_on = ${gift.expiresOn},
      redeemed_at = ${handOver?.redeemedAt}, redeemed_by = ${handOver?.redeemedBy},
      redeemed_by_name = ${handOver?.redeemedByName}
    WHERE id = ${gift.id}`);
}
