import {Semaphore} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Database} from '../../db/database';

/** Per process. The rest of the request pool stays free for the counter. */
const MAX_REPORT_CONNECTIONS = 3;
const connectionSemaphore = new Semaphore(MAX_REPORT_CONNECTIONS);

/** Runs a report's slow statements. `work` must not call this function, or it can deadlock. */
export async function runReportTransaction<Result>(
  db: Database,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  await connectionSemaphore.acquire();
  try {
    return await db.transaction(async tx => {
      // Grouping a month by customer spills to disk at the default work_mem.
      await tx.query(sql`SET LOCAL work_mem = '64MB'`);
      return work(tx);
    });
  } finally {
    connectionSemaphore.release();
  }
}
