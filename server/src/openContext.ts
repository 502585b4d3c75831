import type {Context} from './context';
import {createDatabase} from './db/database';
import {createPool} from './db/pool';
import {createBrandCache} from './features/brands/brandCache';
import {createRateLimiter} from './http/rateLimiter';
import type {Integrations} from './integrations';
import {JobQueue} from './jobs/jobQueue';
import {jobs} from './jobs/jobs';
import {closeLiveServer, createLiveServer} from './live/liveServer';
import {createMailer} from './mail/mailer';
import {ManagerPush} from './push/managerPush';
import {openWallets} from './wallet/wallets';

const REQUEST_POOL_SIZE = 10;
// The job queue polls and socket.io listens on pools of their own, so they cannot starve requests.
const JOB_POOL_SIZE = 3;
const LIVE_POOL_SIZE = 2;

/** What an entry point hands in. */
export interface Dependencies extends Pick<
  Context,
  'settings' | 'clock' | 'logger'
> {
  integrations?: Integrations;
}

interface OpenContext extends Context {
  close(): Promise<void>;
}

/** Connects to a migrated database. It neither listens on a port nor works jobs. */
export async function openContext({
  settings,
  clock,
  logger,
  integrations = {},
}: Dependencies): Promise<OpenContext> {
  const pool = createPool(settings.databaseUrl, REQUEST_POOL_SIZE, logger);
  const livePool = createPool(settings.databaseUrl, LIVE_POOL_SIZE, logger);
  const liveServer = createLiveServer(livePool, logger);
  const jobPool = createPool(settings.databaseUrl, JOB_POOL_SIZE, logger);
  const jobQueue = await JobQueue.open(jobPool, logger, jobs);
  const wallets = await openWallets(settings.databaseUrl, logger, integrations);
  const managerPush =
    integrations.managerPush &&
    new ManagerPush(integrations.managerPush, integrations.apnsCa);

  return {
    settings,
    clock,
    logger,
    db: createDatabase(pool),
    jobQueue,
    liveServer,
    mailer: createMailer(settings),
    rateLimiter: createRateLimiter(pool, settings.secret),
    brandCache: createBrandCache(),
    wallets,
    managerPush,
    async close() {
      await jobQueue.close();
      await wallets.close();
      managerPush?.close();
      await closeLiveServer(liveServer, livePool);
      await Promise.all([pool.end(), jobPool.end(), livePool.end()]);
    },
  };
}
