import type {Brand, Gift} from '@stampwell/domain';
import sql, {type Sql} from 'sql-template-tag';
import {v7 as generateId} from 'uuid';
import {formatInstant, getLocalDay, shiftDay} from '../../brandTime';
import type {Context} from '../../context';
import type {Actor} from '../auth/actor';

/** A `gifts` row in the shape of `Gift`, with times in the database's zone. */
const GIFT_JSON = sql`json_build_object(
  'id', id, 'customerId', customer_id, 'title', title, 'state', state, 'origin', origin,
  'earnedAt', earned_at, 'expiresOn', expires_on, 'redeemedAt', redeemed_at,
  'redeemedBy', redeemed_by, 'redeemedByName', redeemed_by_name)`;

/** The condition that a `gifts` row can be handed over on `today`. */
export function matchAvailableGifts(today: string): Sql {
  return sql`state = 'available' AND (expires_on IS NULL OR expires_on >= ${today})`;
}

/** A subquery for a customer's available gifts. Pass each element to `localizeGift`. */
export function selectAvailableGifts(customerId: Sql, today: string): Sql {
  return sql`to_json(ARRAY(
    SELECT ${GIFT_JSON} FROM gifts
    WHERE customer_id = ${customerId} AND ${matchAvailableGifts(today)}
    ORDER BY expires_on, id))`;
}

export function localizeGift(gift: Gift, {timeZone}: Brand): Gift {
  return {
    ...gift,
    earnedAt: formatInstant(new Date(gift.earnedAt), timeZone),
    redeemedAt:
      gift.redeemedAt && formatInstant(new Date(gift.redeemedAt), timeZone),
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

export async function insertGift(
  {db, clock}: Context,
  brand: Brand,
  {customerId, title, origin}: Pick<Gift, 'customerId' | 'title' | 'origin'>,
): Promise<Gift> {
  const now = clock.now();
  const {gift} = await db.queryOne<{gift: Gift}>(
    sql`
      INSERT INTO gifts (id, brand_id, customer_id, title, state, origin, earned_at, expires_on)
      VALUES (${generateId()}, ${brand.id}, ${customerId}, ${title}, 'available', ${origin},
        ${now}, ${calculateExpiryDay(brand, now)})
      RETURNING ${GIFT_JSON} AS gift`,
    {name: 'insert-gift'},
  );
  return localizeGift(gift, brand);
}

export async function markGiftRedeemed(
  {db, clock}: Context,
  actor: Actor,
  id: string,
): Promise<Gift> {
  const {gift} = await db.queryOne<{gift: Gift}>(sql`
    UPDATE gifts SET state = 'redeemed', redeemed_at = ${clock.now()},
      redeemed_by = ${actor.id}, redeemed_by_name = ${actor.name}
    WHERE id = ${id}
    RETURNING ${GIFT_JSON} AS gift`);
  return localizeGift(gift, actor.brand);
}

/** Saves a state other than redeemed, and clears any hand-over. */
export async function saveGiftState(
  {db}: Context,
  {id, state, expiresOn}: Gift,
): Promise<void> {
  await db.query(sql`
    UPDATE gifts SET state = ${state}, expires_on = ${expiresOn},
      redeemed_at = NULL, redeemed_by = NULL, redeemed_by_name = NULL
    WHERE id = ${id}`);
}
