import sql from 'sql-template-tag';
import {insertCustomers} from '../../../server/src/features/customers/queries';
import {createShop} from '../../support/shop';

const reason = 'Entered by mistake';

/** As `createShop`, with the calls that report tests repeat. The clock stops at `startTime`, a Monday by default. */
export async function createReportShop(
  server,
  {startTime = '2027-01-04T10:00+01:00', ...setup} = {},
) {
  const {clock, context} = server;
  clock.set(startTime);
  const shop = await createShop(server, setup);
  const {brand, owner, staff} = shop;

  return {
    ...shop,
    getSummary: () => owner.read('/summary/today'),
    getReport: (from = '2027-01-04', to = from) =>
      owner.read(`/reports?from=${from}&to=${to}`),
    /** Returns the last bill's result. */
    async recordBills(customer, amounts) {
      let result;
      for (const amount of amounts)
        result = await shop.recordBill(customer, amount);
      return result;
    },
    recordBillAt(time, customer, amount = 10) {
      clock.set(time);
      return shop.recordBill(customer, amount);
    },
    recordMissedBill: ({id}, day, amount = 10) =>
      owner.create(`/customers/${id}/missed-bills`, {amount, day, reason}),
    decideBill: ({transaction}, decision) =>
      owner.post(`/requests/${transaction.id}/decide`, {decision}).expect(200),
    reverseEntry: ({transaction}, amount?) =>
      owner.create(`/transactions/${transaction.id}/reverse`, {reason, amount}),
    undoEntry: ({transaction}) =>
      staff.create(`/transactions/${transaction.id}/reverse`, {reason}),
    /** Spends 100 points. */
    redeemReward: ({id}) =>
      staff.create(`/rewards/${brand.rewards[0].id}/redeem`, {customerId: id}),
    adjustBalance: ({id}, delta) =>
      owner.create(`/customers/${id}/adjustments`, {delta, reason}),
    giveGift: ({id}) =>
      owner.create(`/customers/${id}/gifts`, {title: 'Cake', reason}),
    mergeCustomers: ({id}, duplicate) =>
      owner.create(`/customers/${id}/merge`, {
        duplicateId: duplicate.id,
        reason,
      }),
    deleteCustomer: ({id}) => owner.delete(`/customers/${id}`).expect(204),
    sendUpdate: (segment = 'all') =>
      owner.create('/updates', {text: 'Fresh buns today', segment}),
    async importCustomer() {
      const mobile = '+34600200000';
      const idsByMobile = await insertCustomers(context.db, brand, [
        {
          name: 'Leo Park',
          mobile,
          email: null,
          birthday: null,
          acceptsUpdates: true,
          isImported: true,
          createdAt: clock.now(),
        },
      ]);
      return {id: idsByMobile.get(mobile)};
    },
    async listCachedDays() {
      const rows = await context.db.query(
        sql`SELECT day FROM day_totals WHERE brand_id = ${brand.id} ORDER BY day`,
      );
      return rows.map(({day}) => day);
    },
  };
}
