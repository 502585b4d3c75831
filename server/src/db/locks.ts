import sql from 'sql-template-tag';
import type {Database} from './database';

/** Serializes the transactions that use `lockName`, across all servers. */
export async function acquireLock(
  db: Database,
  lockName: string,
): Promise<void> {
  await db.query(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
  );
}
