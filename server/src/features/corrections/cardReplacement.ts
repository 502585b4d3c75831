import type {PostingResult} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import type {Actor} from '../auth/actor';
import {issueCards, voidCards} from '../cards/queries';
import {getAccount, lockAccount} from '../ledger/accounts';
import {postDraft} from '../ledger/posting';

export function replaceCard(
  context: Context,
  manager: Actor,
  customerId: string,
  reason: string,
): Promise<PostingResult> {
  const {brand} = manager;
  return runInTransaction(context, async tx => {
    await lockAccount(tx, brand, customerId);
    await voidCards(tx.db, customerId, tx.clock.now());
    await issueCards(tx.db, brand.id, [customerId]);

    const account = await getAccount(tx, brand, customerId);
    return postDraft(tx, manager, account, {
      type: 'adjust',
      adjustmentKind: 'card_replaced',
      pointsDelta: 0,
      reason,
    });
  });
}
