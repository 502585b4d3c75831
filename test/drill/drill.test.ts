import {formatCount} from '@stampwell/domain';
import {countBy, uniq} from 'es-toolkit';
import sql from 'sql-template-tag';
import {startWalletStandIns} from '../../dev/wallets/standIns';
import {
  addToWallets,
  UNTHROTTLED_RATE,
  waitForDeliveries,
} from '../server/wallet/support';
import {CLUSTER_TIMEOUT_MS, startCluster} from '../support/cluster';
import {waitUntil} from '../support/waitUntil';
import {generatePlans} from './actions';
import {ACTIONS_PER_ROUND, createCustomers, runDrill} from './runDrill';

const ACTION_COUNT = Number(process.env.DRILL_ACTIONS ?? 500);
const SEED = Number(process.env.DRILL_SEED ?? 1);
const ROUND_TIMEOUT_MS = 60_000;
const DRILL_TIMEOUT_MS =
  CLUSTER_TIMEOUT_MS + (ACTION_COUNT / ACTIONS_PER_ROUND) * ROUND_TIMEOUT_MS;

let wallets;
let cluster;
let customers;
let actions;

jest.setTimeout(DRILL_TIMEOUT_MS);

beforeAll(async () => {
  wallets = await startWalletStandIns(UNTHROTTLED_RATE);
  cluster = {
    ...(await startCluster({environment: wallets.environment})),
    wallets,
  };
  customers = await createCustomers(cluster);
  await Promise.all(
    customers.map(async customer => {
      customer.walletCard = await addToWallets(cluster, customer.cardUrl);
    }),
  );

  actions = await runDrill(
    cluster,
    customers,
    generatePlans(SEED, ACTION_COUNT),
  );
  const outcomeCounts = countBy(actions, action => action.outcome);
  process.stdout.write(
    `Drill with DRILL_SEED=${SEED}: ${JSON.stringify(outcomeCounts)}\n`,
  );
});

afterAll(async () => {
  await cluster.stop();
  await wallets.stop();
});

function listResults(...kinds) {
  return actions
    .filter(action => action.result && kinds.includes(action.kind))
    .map(action => action.result);
}

async function selectSorted(statement) {
  const rows = await cluster.context.db.query(statement);
  return rows.map(row => Object.values(row).join(' ')).sort();
}

test('the drill reached every outcome', () => {
  expect(uniq(actions.map(action => action.outcome)).sort()).toEqual([
    'confirmed',
    'refused',
    'settled as not saved',
    'settled as saved',
  ]);
});

test('the ledger holds each saved action once, and no other', async () => {
  const results = listResults(
    'bill',
    'bigBill',
    'stamps',
    'reward',
    'adjustment',
    'reversal',
  );

  // Entries about a stamp card's gift are side effects, or hand-overs.
  const entries = await selectSorted(sql`
    SELECT t.id, t.points_delta FROM transactions t LEFT JOIN gifts g ON g.id = t.gift_id
    WHERE g.origin IS DISTINCT FROM 'stamps'`);

  expect(entries).toEqual(
    results
      .map(({transaction}) => `${transaction.id} ${transaction.pointsDelta}`)
      .sort(),
  );
});

test('each confirmed hand-over happened once, and no other', async () => {
  const giftIds = listResults('gift')
    .filter(result => !result.alreadyRedeemed)
    .map(result => result.gift.id)
    .sort();

  const redeemedGiftIds = await selectSorted(
    sql`SELECT id FROM gifts WHERE origin = 'stamps' AND state = 'redeemed'`,
  );
  const entryGiftIds = await selectSorted(
    sql`SELECT gift_id FROM transactions WHERE type = 'redeem' AND points_delta = 0`,
  );

  expect(giftIds).not.toEqual([]);
  expect(redeemedGiftIds).toEqual(giftIds);
  expect(entryGiftIds).toEqual(giftIds);
});

test('each confirmed decision stands, and no other', async () => {
  const decisions = listResults('decision').map(
    ({id, status}) => `${id} ${status}`,
  );

  const decidedBills = await selectSorted(
    sql`SELECT id, status FROM transactions WHERE status IN ('approved', 'declined')`,
  );

  expect(decisions).not.toEqual([]);
  expect(decidedBills).toEqual(decisions.sort());
});

test('every balance and total spend equals its entries', async () => {
  const accounts = await selectSorted(
    sql`SELECT customer_id, balance, total_spend FROM accounts`,
  );

  const entrySums = await selectSorted(sql`
    SELECT customer_id, sum(points_delta) AS points, sum(spend_delta) AS spend FROM transactions
    WHERE status IN ('posted', 'approved') GROUP BY customer_id`);

  expect(accounts).toEqual(entrySums);
});

test('every card shows its balance in both wallets', async () => {
  // The passes that a killed server was delivering stay leased for a while.
  await waitUntil(async () => {
    const leasedPasses = await selectSorted(
      sql`SELECT id FROM wallet_passes WHERE leased_until > now()`,
    );
    return leasedPasses.length === 0;
  }, ROUND_TIMEOUT_MS);
  await waitForDeliveries(cluster);

  for (const {id, shop, walletCard} of customers) {
    const {balance} = await shop.getCustomer({id});
    const text =
      shop.brand.programType === 'stamps'
        ? `${balance} of 8`
        : formatCount(balance);
    expect(walletCard.getBalances()).toEqual({apple: text, google: text});
  }
});

test('no request ended in a 500', () => {
  expect(
    cluster.getLogLines().filter(line => line.includes('Request failed')),
  ).toEqual([]);
});
