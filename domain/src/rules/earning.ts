import type {Brand, ProgramType, Reward} from '../api/brand';
import {formatCount, parseDecimal, toMinorUnits} from './money';

export const RATE_DECIMALS = 4;

type EarningRules = Pick<
  Brand,
  'programType' | 'pointsPerCurrency' | 'currencyDecimals'
>;

/** The points or stamps that a bill of `amount` minor units earns. */
export function calculateEarning(brand: EarningRules, amount: number): number {
  if (brand.programType === 'stamps') return amount > 0 ? 1 : 0;

  const scaledRate = parseDecimal(
    brand.pointsPerCurrency,
    RATE_DECIMALS,
    'pointsPerCurrency',
  );
  const scale = 10 ** (brand.currencyDecimals + RATE_DECIMALS);
  // The product can exceed Number.MAX_SAFE_INTEGER.
  return Number((BigInt(amount) * BigInt(scaledRate)) / BigInt(scale));
}

/** The brand's rules as they were for `bill`, whose rate is fixed when it is recorded. */
export function applyBillRate(
  brand: Brand,
  bill: {pointsPerCurrency: string | null},
): Brand {
  return {
    ...brand,
    pointsPerCurrency: bill.pointsPerCurrency ?? brand.pointsPerCurrency,
  };
}

/** Whether a bill of `amount` minor units waits for a manager. */
export function requiresApproval(
  brand: Pick<Brand, 'bigBillThreshold'>,
  amount: number,
): boolean {
  return amount >= toMinorUnits(brand.bigBillThreshold);
}

/** How many gifts a balance converts to. Points never convert. */
export function countEarnedGifts(
  brand: Pick<Brand, 'programType' | 'stampsForGift'>,
  balance: number,
): number {
  return brand.programType === 'stamps'
    ? Math.floor(balance / brand.stampsForGift)
    : 0;
}

export function listAffordableRewards(
  rewards: Reward[],
  balance: number,
): Reward[] {
  return rewards.filter(reward => reward.cost <= balance);
}

/** The cheapest reward above `balance`. `rewards` is sorted by cost, as in `Brand`. */
export function findNextReward(
  rewards: Reward[],
  balance: number,
): Reward | undefined {
  return rewards.find(reward => reward.cost > balance);
}

/** "1 stamp", "1,250 points". */
export function formatBalance(count: number, programType: ProgramType): string {
  return formatQuantity(count, programType === 'stamps' ? 'stamp' : 'point');
}

/** "1 visit", "18 visits". Only for nouns with a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${Math.abs(count) === 1 ? '' : 's'}`;
}
