import sql from 'sql-template-tag';
import {waitUntil} from './waitUntil';

/** Waits until another connection waits for a lock that the transaction `db` holds. */
export function waitForBlockedQuery(db) {
  return waitUntil(() =>
    db.queryFirst(sql`
      SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`),
  );
}
