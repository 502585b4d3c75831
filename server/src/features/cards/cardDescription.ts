import {
  type Brand,
  findNextReward,
  formatBalance,
  type Gift,
} from '@stampwell/domain';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import {buildTokenUrl} from '../../urls';
import {getBrand} from '../brands/queries';
import {defineAccountLookup, findAccount} from '../ledger/accounts';
import {findReceivedUpdates, type ReceivedUpdate} from '../updates/queries';

interface CardIdentity {
  brand: Brand;
  number: string;
  url: string;
}

export interface ActiveCard extends CardIdentity {
  isVoided: false;
  customerId: string;
  holderName: string;
  balance: number;
  /** "5 of 8 stamps", "345 points". */
  balanceText: string;
  /** "3 stamps to go for Free coffee". Undefined when every reward is affordable. */
  progressText: string | undefined;
  gifts: Gift[];
  acceptsUpdates: boolean;
  /** Newest first. */
  updates: ReceivedUpdate[];
}

export interface VoidedCard extends CardIdentity {
  isVoided: true;
}

/** All that a card shows, on the web and in both wallets. */
export type CardDescription = ActiveCard | VoidedCard;

export type Program = Pick<
  Brand,
  'programType' | 'stampsForGift' | 'giftTitle' | 'rewards'
>;

const accountByCardToken = defineAccountLookup(
  'find-accounts-by-card-token',
  sql`SELECT customer_id FROM cards WHERE token = input.key AND voided_at IS NULL`,
);

export function describeBalance(
  {programType, stampsForGift}: Program,
  balance: number,
): string {
  return programType === 'stamps'
    ? `${balance} of ${formatBalance(stampsForGift, programType)}`
    : formatBalance(balance, programType);
}

export function describeProgress(
  brand: Program,
  balance: number,
): string | undefined {
  const goal =
    brand.programType === 'stamps'
      ? {title: brand.giftTitle, cost: brand.stampsForGift}
      : findNextReward(brand.rewards, balance);
  if (!goal) return undefined;
  // A card is over-full after stampsForGift is lowered, until its next entry.
  if (balance >= goal.cost) return `${goal.title} on your next visit`;
  return `${formatBalance(goal.cost - balance, brand.programType)} to go for ${goal.title}`;
}

export async function describeCard(
  context: Context,
  token: string,
): Promise<CardDescription | undefined> {
  const card = await context.db.queryFirst<{
    brandId: string;
    number: string;
    acceptsUpdates: boolean;
  }>(sql`
    SELECT card.brand_id AS "brandId", card.number, a.accepts_updates AS "acceptsUpdates"
    FROM cards card JOIN accounts a USING (customer_id)
    WHERE card.token = ${token}`);
  if (!card) return undefined;

  const brand = await getBrand(context, card.brandId);
  const identity = {
    brand,
    number: card.number,
    url: buildTokenUrl(context.settings, 'card', token),
  };
  const account = await findAccount(context, brand, accountByCardToken, token);
  if (!account) return {...identity, isVoided: true};

  return {
    ...identity,
    isVoided: false,
    customerId: account.customerId,
    holderName: account.name,
    balance: account.balance,
    balanceText: describeBalance(brand, account.balance),
    progressText: describeProgress(brand, account.balance),
    gifts: account.gifts,
    acceptsUpdates: card.acceptsUpdates,
    updates: await findReceivedUpdates(
      context.db,
      brand.id,
      account.customerId,
    ),
  };
}
