import type {Logger} from 'pino';
import type {Clock} from './clock';
import type {Database} from './db/database';
import type {BrandCache} from './features/brands/brandCache';
import type {RateLimiter} from './http/rateLimiter';
import type {JobQueue} from './jobs/jobQueue';
import type {LiveServer} from './live/liveServer';
import type {Mailer} from './mail/mailer';
import type {ManagerPush} from './push/managerPush';
import type {Settings} from './settings';
import type {Wallets} from './wallet/wallets';

/** Everything that a service depends on. Services take it as their first parameter. */
export interface Context {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  db: Database;
  jobQueue: JobQueue;
  liveServer: LiveServer;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  brandCache: BrandCache;
  wallets: Wallets;
  /** Undefined unless the operator has set an APNs key. */
  managerPush: ManagerPush | undefined;
}

/** Runs `work` with a context whose `db` is a transaction. A nested call joins the outer one. */
export function runInTransaction<Result>(
  context: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(db => work({...context, db}));
}
