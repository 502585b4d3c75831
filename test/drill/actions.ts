import {formatAmount} from '@stampwell/domain';
import fc from 'fast-check';
import {deliverAction, DELIVERIES} from './delivery';

const REASON = 'Drill';

/** One of the three newest, so that concurrent actions often pick the same record. */
function pickRecentId(records, size) {
  return records.at(-1 - (size % 3))?.id;
}

/** Each builds a request from a random `size`, or returns nothing if it has no target. */
const ACTIONS = {
  bill: ({staff}, customerId, size) => ({
    token: staff.token,
    path: '/bills',
    body: {customerId, amount: formatAmount(size, 2)},
  }),
  bigBill: (shop, customerId, size) =>
    ACTIONS.bill(shop, customerId, 20_000 + size),
  stamps: ({brand, staff}, customerId, size) =>
    brand.programType === 'stamps' && {
      token: staff.token,
      path: '/stamps',
      body: {customerId, count: 1 + (size % brand.stampsForGift)},
    },
  reward: ({brand, staff}, customerId) =>
    brand.programType === 'points' && {
      token: staff.token,
      path: `/rewards/${brand.rewards[0].id}/redeem`,
      body: {customerId},
    },
  adjustment: ({owner}, customerId, size) => ({
    token: owner.token,
    path: `/customers/${customerId}/adjustments`,
    body: {delta: size % 2 ? 3 : -3, reason: REASON},
  }),
  gift({gifts, staff}, _customerId, size) {
    const id = pickRecentId(gifts, size);
    return id && {token: staff.token, path: `/gifts/${id}/redeem`};
  },
  decision({bigBills, owner}, _customerId, size) {
    const id = pickRecentId(bigBills, size);
    const decision = size % 2 ? 'approve' : 'decline';
    return (
      id && {
        token: owner.token,
        path: `/requests/${id}/decide`,
        body: {decision},
      }
    );
  },
  reversal({earnings, owner}, _customerId, size) {
    const id = pickRecentId(earnings, size);
    return (
      id && {
        token: owner.token,
        path: `/transactions/${id}/reverse`,
        body: {reason: REASON},
      }
    );
  },
};

/** The same `seed` gives the same plans. How they interleave is up to the scheduler. */
export function generatePlans(seed, actionCount) {
  const planArbitrary = fc.record({
    kind: fc.constantFrom(...Object.keys(ACTIONS)),
    delivery: fc.constantFrom(...Object.keys(DELIVERIES)),
    customerIndex: fc.nat(),
    serverIndex: fc.nat(1),
    size: fc.integer({min: 1, max: 9000}),
    abortDelayMs: fc.nat(40),
    key: fc.uuid(),
  });
  return fc.sample(planArbitrary, {seed, numRuns: actionCount, unbiased: true});
}

function rememberTargets(shop, {transaction, earnedGifts = []}) {
  shop.gifts.push(...earnedGifts);
  if (transaction?.status === 'pending') shop.bigBills.push(transaction);
  else if (['bill', 'stamp'].includes(transaction?.type))
    shop.earnings.push(transaction);
}

/** Returns the action's kind, its outcome and, if it was saved, its result. */
export async function runPlan(cluster, customers, plan) {
  const {shop, id} = customers[plan.customerIndex % customers.length];
  const request = ACTIONS[plan.kind](shop, id, plan.size);
  if (!request) return runPlan(cluster, customers, {...plan, kind: 'bill'});

  const action = await deliverAction(
    cluster,
    {...request, key: plan.key},
    plan,
  );
  if (action.result) rememberTargets(shop, action.result);
  return {...action, kind: plan.kind};
}
