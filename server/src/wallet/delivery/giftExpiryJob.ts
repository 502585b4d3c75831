import sql from 'sql-template-tag';
import {getLocalDay} from '../../brandTime';
import type {Job} from '../../jobs/job';
import {enqueuePasses} from './outbox';

interface BrandSweep {
  id: string;
  timeZone: string;
  sweptOn: string;
}

/** A gift expires without a write, so once per brand's day this enqueues the cards that still show one. */
export const giftExpiryJob: Job = {
  name: 'remove-expired-gifts-from-wallets',
  // Every time zone's midnight falls on a quarter of an hour.
  cron: '*/15 * * * *',
  async run({wallets: {db}, clock}) {
    const brands = await db.query<BrandSweep>(sql`
      SELECT id, time_zone AS "timeZone", coalesce(swept_on, 'epoch') AS "sweptOn"
      FROM brands LEFT JOIN gift_expiry_sweeps ON brand_id = id
      WHERE EXISTS (SELECT FROM wallet_passes WHERE brand_id = brands.id)`);

    for (const {id, timeZone, sweptOn} of brands) {
      const today = getLocalDay(clock.now(), timeZone);
      if (sweptOn === today) continue;

      await enqueuePasses(
        db,
        'bulk',
        sql`card_number IN (
          SELECT number FROM gifts g JOIN cards USING (customer_id)
          WHERE g.brand_id = ${id} AND g.state = 'available' AND voided_at IS NULL
            AND expires_on >= ${sweptOn} AND expires_on < ${today})`,
      );
      await db.query(sql`
        INSERT INTO gift_expiry_sweeps (brand_id, swept_on) VALUES (${id}, ${today})
        ON CONFLICT (brand_id) DO UPDATE SET swept_on = excluded.swept_on`);
    }
  },
};
