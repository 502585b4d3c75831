import type {Context} from './context';
import {createDatabase} from './db/database';
import {createPool} from './db/pool';
import {createBrandCache} from './features/brands/brandCache';
import {createRateLimiter} from './http/rateLimiter';
import {JobQueue} from './jobs/jobQueue';
import {jobs} from './jobs/jobs';
import {closeLiveServer, createLiveServer} from './live/liveServer';
import {createMailer} from './mail/mailer';

const REQUEST_POOL_SIZE = 10;
// The job queue polls and socket.io listens on pools of their own, so they cannot starve requests.
const JOB_POOL_SIZE = 3;
const LIVE_POOL_SIZE = 2;

/** What an entry point hands in. */
export type Dependencies = Pick<Context, 'settings' | 'clock' | 'logger'>;

export interface OpenContext extends Context {
  close(): Promise<void>;
}

/** Connects to a migrated database. It neither listens on a port nor works jobs. */
export async function openContext(
  dependencies: Dependencies,
): Promise<OpenContext> {
  const {settings, logger} = dependencies;
  const pool = createPool(settings.databaseUrl, REQUEST_POOL_SIZE, logger);
  const livePool = createPool(settings.databaseUrl, LIVE_POOL_SIZE, logger);
  const liveServer = createLiveServer(livePool, logger);
  const jobPool = createPool(settings.databaseUrl, JOB_POOL_SIZE, logger);
  const jobQueue = await JobQueue.open(jobPool, logger, jobs);

  return {
    ...dependencies,
    db: createDatabase(pool),
    jobQueue,
    liveServer,
    mailer: createMailer(settings),
    rateLimiter: createRateLimiter(pool, settings.secret),
    brandCache: createBrandCache(),
    async close() {
      await jobQueue.close();
      await closeLiveServer(liveServer, livePool);
      await Promise.all([pool.end(), jobPool.end(), livePool.end()]);
    },
  };
}
