import sql from 'sql-template-tag';
import {createEmptyShop} from '../../support/shop';
import {TIME_ZONE} from './calendar';
import {formatHundredths} from './expectations';
import {LedgerModel} from './model';

const INITIAL_SETTINGS = {
  rateHundredths: 115,
  threshold: 20_000,
  stampsForGift: 4,
  giftTitle: 'Free coffee',
  giftLifetimeDays: 3,
};

export function toBrandSetup({rateHundredths, threshold, ...settings}) {
  return {
    ...settings,
    timeZone: TIME_ZONE,
    rewards: [
      {title: 'Biscuit', cost: 15},
      {title: 'Flat white', cost: 60},
    ],
    pointsPerCurrency: formatHundredths(rateHundredths),
    bigBillThreshold: formatHundredths(threshold),
  };
}

/** A new brand on the server, beside its model. */
export async function startSimulation(server, programType) {
  const model = new LedgerModel({...INITIAL_SETTINGS, programType});
  server.clock.set(new Date(model.now));
  const shop = await createEmptyShop(server, toBrandSetup(model.settings));
  const {db} = server.context;

  async function findId(statement, index) {
    const {id} = await db.queryOne(
      sql`${statement} ORDER BY id OFFSET ${index}`,
    );
    return id;
  }

  return {
    model,
    shop,
    rewards: shop.brand.rewards,
    owner: shop.owner,
    tills: [
      await shop.addStaff('Sam', '1234'),
      await shop.addStaff('Noor', '5678'),
    ],
    advanceClock(durationMs) {
      model.now += durationMs;
      server.clock.set(new Date(model.now));
    },
    // Not every response names the gifts and hand-overs that it creates. Ids sort by creation.
    findGiftId: gift =>
      findId(
        sql`SELECT id FROM gifts WHERE brand_id = ${shop.brand.id}`,
        model.gifts.indexOf(gift),
      ),
    findHandOverId: handOver =>
      findId(
        sql`SELECT id FROM transactions WHERE brand_id = ${shop.brand.id} AND type = 'redeem'`,
        model.handOvers.indexOf(handOver),
      ),
    /** The accounts, deleted ones included, that are negative or differ from the sum of their entries. */
    findInconsistentAccounts: () =>
      db.query(sql`
        SELECT customer_id, balance, total_spend, entries.* FROM accounts a, LATERAL (
          SELECT coalesce(sum(points_delta), 0) AS points, coalesce(sum(spend_delta), 0) AS spend,
            min(balance_after) AS lowest_balance
          FROM transactions WHERE customer_id = a.customer_id AND status IN ('posted', 'approved')
        ) entries
        WHERE brand_id = ${shop.brand.id}
          AND (balance <> points OR total_spend <> spend OR least(points, spend, lowest_balance) < 0)`),
  };
}
