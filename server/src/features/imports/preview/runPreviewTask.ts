import {join} from 'node:path';
import {type Brand, Refusal, type RefusalBody} from '@stampwell/domain';
import {millisecondsInMinute} from 'date-fns/constants';
import {once} from 'es-toolkit';
import {Piscina} from 'piscina';
import type {Context} from '../../../context';
import type {PreviewTask} from './worker';

/** One thread, so that memory does not grow with the number of uploads. It ends when idle. */
const getWorkerPool = once(
  () =>
    new Piscina<PreviewTask, RefusalBody | undefined>({
      filename: join(__dirname, 'worker.ts'),
      name: 'handlePreviewTask',
      // A thread does not inherit the main thread's TypeScript loader.
      execArgv: ['--require', require.resolve('tsx/cjs')],
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: millisecondsInMinute,
      // By default a thread blocks between tasks, which would stall its closing connection.
      atomics: 'disabled',
      resourceLimits: {
        maxOldGenerationSizeMb: 256,
        maxYoungGenerationSizeMb: 12,
      },
    }),
);

export async function runPreviewTask(
  {settings, clock}: Context,
  brand: Brand,
  importId: string,
  source: PreviewTask['source'],
): Promise<void> {
  const task = {
    databaseUrl: settings.databaseUrl,
    now: clock.now(),
    brand,
    importId,
    source,
  };
  const refusal = await getWorkerPool()
    .run(task)
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new Refusal(
        'too_large',
        'This file holds too much to read at once. Save it as CSV, or split it in two.',
      );
    });
  if (!refusal) return;

  const {error, message, ...details} = refusal;
  throw new Refusal(error, message, details);
}
