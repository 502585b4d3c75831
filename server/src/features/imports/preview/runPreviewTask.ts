import {join} from 'node:path';
import {Refusal, type RefusalBody} from '@stampwell/domain';
import {millisecondsInMinute} from 'date-fns/constants';
import {Mutex} from 'es-toolkit';
import {Piscina} from 'piscina';
import type {Context} from '../../../context';
import {WORKER_EXEC_ARGV} from '../../../workerThreads';
import type {PreviewTask} from './worker';

type PreviewWorker = Piscina<PreviewTask, RefusalBody | undefined>;

/** One task at a time in this process, so that memory does not grow with the number of uploads. */
const taskMutex = new Mutex();
let worker: PreviewWorker | undefined;

function startWorker(): PreviewWorker {
  return new Piscina({
    filename: join(__dirname, 'worker.ts'),
    name: 'handlePreviewTask',
    execArgv: WORKER_EXEC_ARGV,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: millisecondsInMinute,
    // By default a thread blocks between tasks, which would stall its closing connection.
    atomics: 'disabled',
    resourceLimits: {maxOldGenerationSizeMb: 144, maxYoungGenerationSizeMb: 12},
  });
}

async function stopWorker(): Promise<void> {
  await worker?.destroy();
  worker = undefined;
}

async function runInWorker(task: PreviewTask, isLarge: boolean) {
  worker ??= startWorker();
  try {
    return await worker.run(task);
  } catch (error) {
    if (Object(error).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new Refusal(
      'too_large',
      'This file holds too much to read at once. Split it in two.',
    );
  } finally {
    if (isLarge) await stopWorker();
  }
}

/** A task that `isLarge` ends its thread afterwards, which returns the memory to the system. */
export async function runPreviewTask(
  {settings, clock}: Context,
  task: Omit<PreviewTask, 'databaseUrl' | 'now'>,
  {isLarge = false} = {},
): Promise<void> {
  await taskMutex.acquire();
  const refusal = await runInWorker(
    {...task, databaseUrl: settings.databaseUrl, now: clock.now()},
    isLarge,
  ).finally(() => taskMutex.release());
  if (!refusal) return;

  const {error, message, ...details} = refusal;
  throw new Refusal(error, message, details);
}
