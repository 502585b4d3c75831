import {
  formatBalance,
  parseAmount,
  type PostingResult,
  Refusal,
  requiresApproval,
} from '@stampwell/domain';
import type {Context} from '../../context';
import {type ActionKey, runAction} from '../actions/actionKeys';
import type {Actor} from '../auth/actor';
import {draftBill, postEarning} from '../ledger/posting';
import {createRequest} from '../requests/service';

export async function recordBill(
  context: Context,
  actor: Actor,
  input: {customerId: string; amount: string},
  actionKey?: ActionKey,
): Promise<PostingResult> {
  const {brand} = actor;
  const amount = parseAmount(input.amount, brand.currencyDecimals);
  const bill = draftBill(brand, amount);

  if (requiresApproval(brand, amount)) {
    return runAction(context, actionKey, tx =>
      createRequest(tx, actor, input.customerId, bill),
    );
  }
  return postEarning(context, actor, input.customerId, bill, actionKey);
}

export async function addStamps(
  context: Context,
  actor: Actor,
  {customerId, count}: {customerId: string; count: number},
  actionKey?: ActionKey,
): Promise<PostingResult> {
  const {programType, stampsForGift} = actor.brand;
  if (programType !== 'stamps') throw new Refusal('wrong_program');
  if (count > stampsForGift) {
    throw Refusal.forField(
      'count',
      `Add at most ${formatBalance(stampsForGift, programType)} at a time.`,
    );
  }
  return postEarning(
    context,
    actor,
    customerId,
    {type: 'stamp', pointsDelta: count},
    actionKey,
  );
}
