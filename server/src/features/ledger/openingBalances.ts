import type {Gift} from '@stampwell/domain';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import type {Database} from '../../db/database';
import type {Actor} from '../auth/actor';
import type {Account} from './accounts';
import {buildEntry} from './entry';
import {buildGift} from './gifts';
import {planEntry, planGiftExchanges, type Posting} from './postingPlan';
import {savePostings} from './savePostings';

/** A gift owed. The brand's own gift supplies whichever property is absent. */
export type OpeningGift = Partial<Pick<Gift, 'title' | 'expiresOn'>>;

/** What a customer brings from another system. */
export interface OpeningBalance {
  balance: number;
  gifts: OpeningGift[];
  visits: number;
  totalSpend: number;
  lastVisitAt: string | null;
}

interface AccountOpening extends OpeningBalance {
  customerId: string;
}

/** A newly inserted account. Its name and card number play no part in what is saved. */
function buildEmptyAccount(customerId: string): Account {
  return {
    customerId,
    version: 1,
    name: '',
    cardNumber: '',
    joinedOn: null,
    balance: 0,
    gifts: [],
  };
}

/** The entry has no spend, so that past spend counts in no day's figures. */
export function planOpeningBalance(
  actor: Actor,
  {customerId, balance, gifts}: AccountOpening,
  now: Date,
): Posting {
  const {brand} = actor;
  const account = buildEmptyAccount(customerId);
  const entry = buildEntry(
    actor,
    account,
    {type: 'adjust', adjustmentKind: 'opening_balance', pointsDelta: balance},
    now,
  );
  const owedGifts = gifts.map(gift => ({
    ...buildGift(
      brand,
      {customerId, title: brand.giftTitle, origin: 'import'},
      now,
    ),
    ...gift,
  }));
  return planGiftExchanges(
    actor,
    planEntry(brand, account, entry, owedGifts),
    now,
  );
}

async function savePastTotals(
  db: Database,
  openings: AccountOpening[],
): Promise<void> {
  await db.query(sql`
    UPDATE accounts SET total_spend = "totalSpend",
      visit_count = visits, imported_visit_count = visits,
      last_visit_at = "lastVisitAt", imported_last_visit_at = "lastVisitAt"
    FROM json_to_recordset(${JSON.stringify(openings)}) AS opening(
      "customerId" uuid, "totalSpend" bigint, visits integer, "lastVisitAt" timestamptz)
    WHERE customer_id = "customerId"
      AND customer_id = ANY(${openings.map(opening => opening.customerId)})`);
}

/** Spend alone needs an entry too, because the first entry fixes the brand's currency. */
function needsEntry({balance, totalSpend, gifts}: OpeningBalance): boolean {
  return balance > 0 || totalSpend > 0 || gifts.length > 0;
}

/** Only for accounts that `tx` itself has inserted, which nobody else can have changed. */
export async function postOpeningBalances(
  tx: Context,
  actor: Actor,
  openings: AccountOpening[],
): Promise<void> {
  await savePastTotals(tx.db, openings);

  const now = tx.clock.now();
  const postings = openings
    .filter(needsEntry)
    .map(opening => planOpeningBalance(actor, opening, now));
  const savedFlags = await savePostings(tx.db, postings);
  if (savedFlags.includes(false))
    throw new Error(
      `An opening balance of brand ${actor.brand.id} names an account that is not new`,
    );
}
