import type PgBoss from 'pg-boss';
import type {Context} from '../context';

/** A kind of background work. `run` may be retried, so it must be idempotent. */
export interface Job<Data extends object = object> {
  name: string;
  options?: Omit<PgBoss.Queue, 'name'>;
  /** Also runs the job on this schedule, on one server at a time. */
  cron?: string;
  /** Workers per server. Defaults to 1. */
  concurrency?: number;
  run(context: Context, data: Data): Promise<void>;
}

/** Writes the job through `context.db`, so it commits or rolls back with the change that causes it. */
export function enqueueJob<Data extends object>(
  {jobQueue, db}: Context,
  job: Job<Data>,
  data: Data,
  options?: PgBoss.SendOptions,
): Promise<void> {
  return jobQueue.enqueue(db, job.name, data, options);
}
