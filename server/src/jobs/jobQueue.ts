import type {Pool} from 'pg';
import PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import type {Context} from '../context';
import {createDatabase, type Database} from '../db/database';
import {acquireLock} from '../db/locks';
import type {Job} from './job';
import {QueryTracker} from './queryTracker';

const ONE_HOUR_SECONDS = 3600;

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly queries: QueryTracker;
  private readonly jobs: Job[];
  private readonly workers: {jobName: string; id: string}[] = [];

  private constructor(boss: PgBoss, queries: QueryTracker, jobs: Job[]) {
    this.boss = boss;
    this.queries = queries;
    this.jobs = jobs;
  }

  static async open(
    pool: Pool,
    logger: Logger,
    jobs: Job[],
  ): Promise<JobQueue> {
    const queries = new QueryTracker(pool);
    const boss = new PgBoss({
      db: queries,
      // Maintenance is what retries the jobs of a server that was killed.
      maintenanceIntervalSeconds: 10,
      archiveCompletedAfterSeconds: ONE_HOUR_SECONDS,
      deleteAfterSeconds: ONE_HOUR_SECONDS,
    });
    boss.on('error', err => logger.warn({err}, 'Job queue error'));

    // Creating a queue is DDL, on which servers that start together can deadlock.
    await createDatabase(pool).transaction(async db => {
      await acquireLock(db, 'job-queue-setup');
      await boss.start();
      for (const {name, options} of jobs) {
        await boss.createQueue(name, {name, ...options});
        await boss.updateQueue(name, {name, ...options});
      }
    });
    return new JobQueue(boss, queries, jobs);
  }

  async enqueue(
    db: Database,
    jobName: string,
    data: object,
    options?: PgBoss.SendOptions,
  ): Promise<void> {
    await this.boss.send(jobName, data, {
      ...options,
      db: {
        executeSql: async (text, values) => ({
          rows: await db.query({text, values}),
        }),
      },
    });
    db.afterCommit(() => this.wakeWorkers(jobName));
  }

  async startWorkers(context: Context): Promise<void> {
    for (const job of this.jobs) {
      if (job.cron) await this.boss.schedule(job.name, job.cron);
      for (let index = 0; index < (job.concurrency ?? 1); index++) {
        const id = await this.boss.work<object>(job.name, ([queued]) =>
          this.runJob(context, job, queued?.data ?? {}),
        );
        this.workers.push({jobName: job.name, id});
      }
    }
  }

  /** Waits for the jobs in progress. */
  async close(): Promise<void> {
    for (const {name} of this.jobs) await this.boss.offWork(name);
    // stop waits for a job only once its fetch has returned.
    await this.queries.waitUntilIdle();
    await this.boss.stop();
    await this.queries.waitUntilIdle();
  }

  private async runJob(
    context: Context,
    job: Job,
    data: object,
  ): Promise<void> {
    try {
      await job.run(context, data);
    } catch (err) {
      context.logger.warn({err, job: job.name}, 'Job failed');
      // pg-boss stores what is thrown, and the original error can hold personal data.
      throw new Error(`Job ${job.name} failed; the server log has the cause`);
    } finally {
      // A worker otherwise sleeps for its polling interval after each job, even with a backlog.
      this.wakeWorkers(job.name);
    }
  }

  private wakeWorkers(jobName: string): void {
    for (const worker of this.workers) {
      if (worker.jobName === jobName) this.boss.notifyWorker(worker.id);
    }
  }
}
