import {
  type AdjustmentKind,
  type Brand,
  formatAmount,
  type Transaction,
} from '@stampwell/domain';
import {v7 as generateId} from 'uuid';
import {formatInstant, getLocalDay} from '../../brandTime';
import type {JsonRow} from '../../db/lookup';
import {type Actor, splitActorId} from '../auth/actor';
import type {Account} from './accounts';

/** A row of `transactions`, with the names and reversal totals that are joined to it. */
export interface Entry {
  id: string;
  brandId: string;
  customerId: string;
  customerName: string;
  staffId: string | null;
  memberId: string | null;
  actorName: string;
  type: Transaction['type'];
  adjustmentKind: AdjustmentKind | null;
  status: Transaction['status'];
  pointsDelta: number;
  spendDelta: number;
  purchaseDelta: number;
  balanceAfter: number | null;
  pointsPerCurrency: string | null;
  giftId: string | null;
  giftTitle: string | null;
  reversesId: string | null;
  completesReversal: boolean;
  refundedAmount: number;
  isReversed: boolean;
  reason: string | null;
  occurredAt: Date;
  day: string;
  createdAt: Date;
  decidedAt: Date | null;
  decidedByName: string | null;
  declineReason: string | null;
}

/** What a service decides about an entry. `buildEntry` fills in the rest. */
export type EntryDraft = Pick<Entry, 'type' | 'pointsDelta'> & Partial<Entry>;

export type BillDraft = EntryDraft & Pick<Entry, 'spendDelta'>;

export function buildEntry(
  actor: Actor,
  account: Account,
  draft: EntryDraft,
  now: Date,
): Entry {
  const {staffId, memberId} = splitActorId(actor);
  const occurredAt = draft.occurredAt ?? now;
  return {
    id: generateId(),
    brandId: actor.brand.id,
    customerId: account.customerId,
    customerName: account.name,
    staffId,
    memberId,
    actorName: actor.name,
    adjustmentKind: null,
    status: 'posted',
    spendDelta: 0,
    purchaseDelta: 0,
    balanceAfter:
      draft.status === 'pending' ? null : account.balance + draft.pointsDelta,
    pointsPerCurrency: null,
    giftId: null,
    giftTitle: null,
    reversesId: null,
    completesReversal: false,
    refundedAmount: 0,
    isReversed: false,
    reason: null,
    occurredAt,
    day: getLocalDay(occurredAt, actor.brand.timeZone),
    createdAt: now,
    decidedAt: null,
    decidedByName: null,
    declineReason: null,
    ...draft,
  };
}

export function isVisit({type}: Entry): boolean {
  return type === 'bill' || type === 'stamp';
}

export function toTransaction(
  entry: Entry | JsonRow<Entry>,
  {timeZone, currencyDecimals}: Brand,
): Transaction {
  return {
    id: entry.id,
    customerId: entry.customerId,
    customerName: entry.customerName,
    staffId: entry.staffId,
    memberId: entry.memberId,
    actorName: entry.actorName,
    type: entry.type,
    adjustmentKind: entry.adjustmentKind,
    status: entry.status,
    amount:
      entry.spendDelta === 0
        ? null
        : formatAmount(Math.abs(entry.spendDelta), currencyDecimals),
    pointsDelta: entry.pointsDelta,
    pointsPerCurrency: entry.pointsPerCurrency,
    balanceAfter: entry.balanceAfter,
    giftTitle: entry.giftTitle,
    reason: entry.reason,
    reversesId: entry.reversesId,
    refundedAmount:
      entry.refundedAmount === 0
        ? null
        : formatAmount(entry.refundedAmount, currencyDecimals),
    isReversed: entry.isReversed,
    declineReason: entry.declineReason,
    decidedAt: entry.decidedAt && formatInstant(entry.decidedAt, timeZone),
    decidedByName: entry.decidedByName,
    occurredAt: formatInstant(entry.occurredAt, timeZone),
    createdAt: formatInstant(entry.createdAt, timeZone),
  };
}
