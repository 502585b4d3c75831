import {isDatabaseUnavailable} from './errors';

const lastTaskByQueue = new Map<string, Promise<unknown>>();

/**
 * Runs `task` after this process's earlier tasks in the queue `queueName`. It is for requests that
 * arrive in bursts and need the same database lock: waiting for it in PostgreSQL, each would hold
 * one of the connections that bills need. Call it outside a transaction.
 */
export async function runQueued<Result>(
  queueName: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const previousTask = lastTaskByQueue.get(queueName) ?? Promise.resolve();
  const queuedTask = previousTask
    .catch(error => {
      // In an outage the whole queue fails at once, instead of one timeout after another.
      if (isDatabaseUnavailable(error)) throw error;
    })
    .then(task);
  lastTaskByQueue.set(queueName, queuedTask);

  try {
    return await queuedTask;
  } finally {
    if (lastTaskByQueue.get(queueName) === queuedTask)
      lastTaskByQueue.delete(queueName);
  }
}
