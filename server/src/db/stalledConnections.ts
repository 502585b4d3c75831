import {noop} from 'es-toolkit';
import {Client, DatabaseError, type Pool, type PoolClient} from 'pg';

/** After these the query timeout takes over. */
const CHECK_DELAYS_MS = [2000, 4000, 8000, 16_000];

async function isDatabaseAnswering(pool: Pool): Promise<boolean> {
  const probe = new Client(pool.options).on('error', noop);
  try {
    await probe.connect();
    return true;
  } catch (error) {
    // "Too many connections" is an answer too.
    return error instanceof DatabaseError;
  } finally {
    void probe.end();
  }
}

/**
 * Fails queries within seconds when the database has gone silent, yet lets slow ones finish.
 * A new connection tells the two apart.
 */
export function endStalledConnections(pool: Pool): void {
  const checkTimers = new Map<PoolClient, NodeJS.Timeout>();
  let pendingProbe: Promise<boolean> | undefined;

  function scheduleCheck(client: PoolClient, delayIndex: number): void {
    const timer = setTimeout(async () => {
      pendingProbe ??= isDatabaseAnswering(pool).finally(() => {
        pendingProbe = undefined;
      });
      const isAnswering = await pendingProbe;
      const wasReleased = checkTimers.get(client) !== timer;
      if (wasReleased) return;

      if (!isAnswering) void client.end();
      else if (delayIndex + 1 < CHECK_DELAYS_MS.length)
        scheduleCheck(client, delayIndex + 1);
    }, CHECK_DELAYS_MS[delayIndex]);
    checkTimers.set(client, timer);
  }

  pool.on('acquire', client => scheduleCheck(client, 0));
  pool.on('release', (_error, client) => {
    clearTimeout(checkTimers.get(client));
    checkTimers.delete(client);
  });
}
