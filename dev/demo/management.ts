import {formatAmount, toMinorUnits, type Verdict} from '@stampwell/domain';
import {subMinutes} from 'date-fns';
import {
  adjustBalance,
  giveGift,
} from '../../server/src/features/corrections/manualEntries';
import {reverseTransaction} from '../../server/src/features/corrections/reversal';
import {recordBill} from '../../server/src/features/counter/earning';
import {decideRequest} from '../../server/src/features/requests/service';
import {sendUpdate} from '../../server/src/features/updates/service';
import type {GetCustomerId} from './customers';
import type {DemoShop} from './types';
import {pickVisitTime} from './visitTimes';

const WAITING_BILL_AGES_MINUTES = [4, 38, 190];

const DECIDED_BILLS: (Verdict & {daysAgo: number})[] = [
  {daysAgo: 61, decision: 'approve'},
  {daysAgo: 44, decision: 'decline', reason: 'The decimal point was missed'},
  {daysAgo: 27, decision: 'approve'},
  {daysAgo: 12, decision: 'approve'},
  {daysAgo: 5, decision: 'decline', reason: 'No receipt for this amount'},
];

const REFUNDS = [
  {daysAgo: 52, billAmount: '12.40', reason: 'Charged twice'},
  {
    daysAgo: 18,
    billAmount: '23.60',
    amount: '4.80',
    reason: 'One item was sold out',
  },
  {daysAgo: 2, billAmount: '8.90', reason: 'Wrong card scanned'},
];

async function recordBigBill(shop: DemoShop, customerId: string) {
  const {bigBillThreshold, currencyDecimals} = shop.owner.brand;
  const excess = shop.faker.number.int({max: 9000, multipleOf: 50});
  const amount = formatAmount(
    toMinorUnits(bigBillThreshold) + excess,
    currencyDecimals,
  );
  const {transaction} = await recordBill(shop.context, shop.pickStaff(), {
    customerId,
    amount,
  });
  return transaction;
}

export function planRequests(shop: DemoShop, customers: GetCustomerId[]): void {
  const {context, faker, manager, timeline} = shop;
  for (const {daysAgo, ...verdict} of DECIDED_BILLS) {
    const getId = faker.helpers.arrayElement(customers);
    timeline.addStep(pickVisitTime(shop, daysAgo), async () => {
      const bill = await recordBigBill(shop, await getId());
      timeline.clock.advance({minutes: 9});
      await decideRequest(context, manager, bill.id, verdict);
    });
  }
  for (const ageMinutes of WAITING_BILL_AGES_MINUTES) {
    const getId = faker.helpers.arrayElement(customers);
    timeline.addStep(subMinutes(timeline.endTime, ageMinutes), async () =>
      recordBigBill(shop, await getId()),
    );
  }
}

export function planCorrections(
  shop: DemoShop,
  customers: GetCustomerId[],
): void {
  const {context, faker, manager, timeline} = shop;
  const pickCustomerId = () => faker.helpers.arrayElement(customers)();

  for (const {daysAgo, billAmount, ...refund} of REFUNDS) {
    timeline.addStep(pickVisitTime(shop, daysAgo), async () => {
      const {transaction} = await recordBill(context, shop.pickStaff(), {
        customerId: await pickCustomerId(),
        amount: billAmount,
      });
      timeline.clock.advance({minutes: 6});
      await reverseTransaction(context, manager, transaction.id, refund);
    });
  }
  timeline.addStep(pickVisitTime(shop, 30), async () =>
    adjustBalance(context, manager, await pickCustomerId(), {
      delta: 5,
      reason: 'Carried over from a paper card',
    }),
  );
  timeline.addStep(pickVisitTime(shop, 6), async () =>
    giveGift(context, manager, await pickCustomerId(), {
      title: 'Slice of cake',
      reason: 'Sorry for the long wait',
    }),
  );
}

export function planUpdates({
  context,
  manager,
  timeline,
  updates,
}: DemoShop): void {
  for (const {daysAgo, ...update} of updates) {
    timeline.addStep(timeline.getTime(daysAgo, '10:30'), () =>
      sendUpdate(context, manager, update),
    );
  }
}
