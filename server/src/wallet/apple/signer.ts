import {join} from 'node:path';
import {Refusal} from '@stampwell/domain';
import {Piscina} from 'piscina';
import {WORKER_EXEC_ARGV} from '../../workerThreads';
import type {SigningTask} from './signingWorker';

const MAX_THREADS = 2;
/** Bounds the memory of waiting passes. An iPhone that is refused tries again later. */
const MAX_QUEUED_PASSES = 200;
const IDLE_TIMEOUT_MS = 300_000;

/** Signs passes in worker threads, because a signature takes tens of milliseconds of JavaScript. */
export class PassSigner {
  private readonly certificates: SigningTask['certificates'];
  private readonly pool = new Piscina<SigningTask, Uint8Array>({
    filename: join(__dirname, 'signingWorker.ts'),
    execArgv: WORKER_EXEC_ARGV,
    minThreads: 1,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
    // With V8's default heap sizes, each thread would use three times the memory.
    resourceLimits: {maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 64},
    // On Linux, the scheduler then prefers the thread that serves the tills.
    niceIncrement: 5,
  });

  constructor(certificates: SigningTask['certificates']) {
    this.certificates = certificates;
  }

  async signPass(files: SigningTask['files']): Promise<Buffer> {
    if (this.pool.queueSize >= MAX_QUEUED_PASSES)
      throw new Refusal('unavailable');
    return Buffer.from(
      await this.pool.run({files, certificates: this.certificates}),
    );
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
