import type {Context} from './context';
import {createDatabase} from './db/database';
import {createPool} from './db/pool';
import {createBrandCache} from './features/brands/brandCache';
import {createRateLimiter} from './http/rateLimiter';
import {JobQueue} from './jobs/jobQueue';
import {jobs} from './jobs/jobs';
import {createLiveServer} from './live/liveServer';
import {createMailer} from './mail/mailer';

const REQUEST_POOL_SIZE = 10;
/** The job queue and socket.io poll and listen on their own pool, so they cannot starve requests. */
const BACKGROUND_POOL_SIZE = 4;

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
  const backgroundPool = createPool(
    settings.databaseUrl,
    BACKGROUND_POOL_SIZE,
    logger,
  );
  const jobQueue = await JobQueue.open(backgroundPool, logger, jobs);
  const liveServer = createLiveServer(backgroundPool, logger);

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
      await liveServer.close();
      await Promise.all([pool.end(), backgroundPool.end()]);
    },
  };
}
