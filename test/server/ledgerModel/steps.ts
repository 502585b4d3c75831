import fc from 'fast-check';
import {DAY_MS} from './calendar';
import {listCommandNames} from './commands';

export const CUSTOMER_COUNT = 3;
export const MAX_AGE_DAYS = 9;

/** A sequence has each command this many times its weight. */
const STEPS_PER_WEIGHT = 2;
const DEFAULT_WEIGHT = 2;
const COMMAND_WEIGHTS = {
  recordBill: 6,
  addStamps: 5,
  redeemGift: 4,
  redeemReward: 4,
  reverseSale: 4,
  refundBill: 3,
  moveBill: 3,
  decideBill: 3,
  passTime: 4,
  replaceCard: 1,
  mergeCustomers: 1,
  deleteCustomer: 1,
  sendUpdate: 1,
};

/** Generates sequences of steps. Every step has every input, and its command reads those it needs. */
export function generateSteps(programType) {
  const commandNames = listCommandNames(programType).flatMap(name =>
    Array(STEPS_PER_WEIGHT * (COMMAND_WEIGHTS[name] ?? DEFAULT_WEIGHT)).fill(
      name,
    ),
  );
  const length = {
    minLength: commandNames.length,
    maxLength: commandNames.length,
  };
  const input = fc.record({
    customerIndex: fc.nat(CUSTOMER_COUNT - 1),
    tillIndex: fc.constantFrom(0, 0, 0, 1),
    itemIndex: fc.nat(23),
    needsValidTarget: fc.constantFrom(true, true, true, false),
    amount: fc.oneof(
      {arbitrary: fc.integer({min: 1, max: 15_000}), weight: 4},
      fc.constantFrom(1, 10_000, 19_999),
    ),
    stampDelta: fc.integer({min: -9, max: 9}).filter(delta => delta !== 0),
    decision: fc.constantFrom('approve', 'approve', 'decline'),
    ageDays: fc.nat(MAX_AGE_DAYS),
    durationMs: fc.nat(3 * DAY_MS),
    settings: fc.record({
      rateHundredths: fc.constantFrom(1, 70, 100, 115, 1000),
      threshold: fc.constantFrom(10_000, 20_000, 20_000),
      stampsForGift: fc.integer({min: 1, max: 6}),
      giftLifetimeDays: fc.constantFrom(null, 1, 3),
    }),
    reportAgeDays: fc.nat(14),
    reportDayCount: fc.integer({min: 1, max: 7}),
  });
  return fc.noBias(
    fc
      .tuple(fc.shuffledSubarray(commandNames, length), fc.array(input, length))
      .map(([names, inputs]) =>
        names.map((commandName, index) => ({commandName, ...inputs[index]})),
      ),
  );
}
