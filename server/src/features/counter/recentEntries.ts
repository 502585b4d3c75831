import {
  type Page,
  type RecentEntry,
  UNDO_WINDOW_SECONDS,
} from '@stampwell/domain';
import {differenceInSeconds} from 'date-fns';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import type {Actor} from '../auth/actor';
import {type Entry, isVisit, toTransaction} from '../ledger/entry';
import {SELECT_ENTRIES} from '../ledger/entryQueries';

/** How much longer the entry's author may undo it. */
export function calculateUndoSecondsLeft(entry: Entry, now: Date): number {
  const isUntouched =
    entry.decidedAt === null && !entry.isReversed && entry.refundedAmount === 0;
  if (!isVisit(entry) || !isUntouched) return 0;
  return Math.max(
    0,
    UNDO_WINDOW_SECONDS - differenceInSeconds(now, entry.createdAt),
  );
}

export async function listRecentEntries(
  {db, clock}: Context,
  actor: Actor,
): Promise<Page<RecentEntry>> {
  const entries = await db.query<Entry>(
    sql`
      ${SELECT_ENTRIES}
      WHERE coalesce(t.staff_id, t.member_id) = ${actor.id} AND t.type <> 'adjust'
      ORDER BY t.sequence DESC LIMIT 20`,
    {name: 'list-recent-entries'},
  );
  const items = entries.map(entry => ({
    ...toTransaction(entry, actor.brand),
    undoSecondsLeft: calculateUndoSecondsLeft(entry, clock.now()),
  }));
  return {items, nextCursor: null};
}
