import {
  type Brand,
  type DayRange,
  type Report,
  shiftDay,
  UPDATE_WINDOW_DAYS,
} from '@stampwell/domain';
import {sumBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import {formatInstant} from '../../brandTime';
import type {Database} from '../../db/database';
import type {UpdateRow} from '../updates/queries';
import type {DayTotals} from './dayTotals';

const MAX_LISTED_UPDATES = 20;

interface SentUpdate extends Pick<
  UpdateRow,
  'id' | 'text' | 'sentAt' | 'recipientCount'
> {
  day: string;
}

/** The latest updates that were sent in the range, latest first. */
export function findSentUpdates(
  db: Database,
  brandId: string,
  {from, to}: DayRange,
) {
  return db.query<SentUpdate>(sql`
    SELECT id, text, sent_at AS "sentAt", recipient_count AS "recipientCount", day
    FROM updates WHERE brand_id = ${brandId} AND day BETWEEN ${from} AND ${to}
    ORDER BY day DESC, sent_at DESC, id DESC LIMIT ${MAX_LISTED_UPDATES}`);
}

/** The last day on which a visit counts for `update`. */
export function getWindowEnd(update: SentUpdate): string {
  return shiftDay(update.day, UPDATE_WINDOW_DAYS);
}

/** `days` must cover each update's window, which can end after the report's range. */
export function buildUpdateResults(
  {timeZone}: Brand,
  updates: SentUpdate[],
  days: DayTotals[],
  today: string,
): Report['updates'] {
  const visitors = days.flatMap(totals => totals.updateVisitors);
  return updates.map(update => ({
    id: update.id,
    text: update.text,
    sentAt: formatInstant(update.sentAt, timeZone),
    recipientCount: update.recipientCount,
    visitorCount: sumBy(visitors, ({updateId, count}) =>
      updateId === update.id ? count : 0,
    ),
    isComplete: getWindowEnd(update) < today,
  }));
}
