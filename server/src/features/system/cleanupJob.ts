import {ACTION_KEY_RETENTION_DAYS} from '@stampwell/domain';
import {subDays} from 'date-fns';
import sql from 'sql-template-tag';
import type {Job} from '../../jobs/job';
import {LOGIN_FAILURE_WINDOW_DAYS} from '../auth/lockout';

/** Deletes rows that have expired. Readers check expiry themselves, so this only frees space. */
export const cleanupJob: Job = {
  name: 'delete-expired-rows',
  cron: '17 * * * *',
  async run({db, clock}) {
    const now = clock.now();
    // The extra day covers a phone whose clock runs behind.
    const keyCutoff = subDays(now, ACTION_KEY_RETENTION_DAYS + 1);
    const failureCutoff = subDays(now, LOGIN_FAILURE_WINDOW_DAYS);

    await db.query(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
    await db.query(sql`DELETE FROM site_sessions WHERE expires_at <= ${now}`);
    await db.query(sql`DELETE FROM imports WHERE expires_at <= ${now}`);
    await db.query(sql`DELETE FROM email_codes WHERE expires_at <= ${now}`);
    await db.query(
      sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`,
    );
    await db.query(
      sql`DELETE FROM action_keys WHERE created_at < ${keyCutoff}`,
    );
    await db.query(
      sql`DELETE FROM pin_failures WHERE staff_id IS NOT NULL AND failed_at < ${failureCutoff}`,
    );
  },
};
