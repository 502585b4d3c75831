import {subMinutes} from 'date-fns';
import sql from 'sql-template-tag';
import {type Context, runInTransaction} from '../../context';
import type {Job} from '../../jobs/job';
import {enqueueMail} from '../../mail/mailJob';
import {listMembers} from '../brands/memberQueries';
import {countPendingBills} from './queries';

const REMINDER_DELAY_MINUTES = 15;

/** Marks every waiting bill of each brand that has an overdue one, so one email covers them all. */
function claimOverdueBrands({db, clock}: Context) {
  const now = clock.now();
  return db.query<{brandId: string}>(sql`
    WITH marked AS (
      UPDATE transactions SET reminded_at = ${now} WHERE id IN (
        SELECT id FROM transactions
        WHERE status = 'pending' AND reminded_at IS NULL AND brand_id IN (
          SELECT brand_id FROM transactions
          WHERE status = 'pending' AND reminded_at IS NULL
            AND created_at <= ${subMinutes(now, REMINDER_DELAY_MINUTES)})
        -- This holds no account lock, so waiting for a bill's row could deadlock.
        FOR NO KEY UPDATE SKIP LOCKED)
      RETURNING brand_id
    )
    SELECT DISTINCT brand_id AS "brandId" FROM marked`);
}

async function remindMembers(tx: Context, brandId: string): Promise<void> {
  const count = await countPendingBills(tx.db, brandId);
  const summary =
    count === 1 ? 'A bill is waiting' : `${count} bills are waiting`;
  for (const {email, brandName} of await listMembers(tx.db, brandId)) {
    await enqueueMail(tx, {
      to: email,
      subject: `${summary} at ${brandName}`,
      text: `${summary} for a manager at ${brandName}.\n\nOpen Requests in the Stampwell app to approve or decline.\n`,
    });
  }
}

export const requestReminderJob: Job = {
  name: 'remind-of-waiting-bills',
  cron: '* * * * *',
  run: context =>
    runInTransaction(context, async tx => {
      for (const {brandId} of await claimOverdueBrands(tx))
        await remindMembers(tx, brandId);
    }),
};
