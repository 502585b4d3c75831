import sql from 'sql-template-tag';
import {lockAccountRows} from '../../../server/src/features/ledger/accounts';
import {createApiClient} from '../../support/apiClient';
import {waitUntil} from '../../support/waitUntil';

/** One client for each running server. */
export function connectToEach({servers}, {token} = {}) {
  return servers.map(server => createApiClient(server.url, token));
}

export async function waitUntilHealthy(cluster) {
  for (const api of connectToEach(cluster)) {
    await waitUntil(async () => (await api.get('/health')).ok);
  }
}

/**
 * Sends an adjustment of 5 points, runs `interrupt` while the adjustment's transaction waits
 * for the customer's lock, then releases the lock and returns the response.
 */
export async function interruptAdjustment(
  {context: {db}},
  api,
  customer,
  interrupt,
) {
  let response;
  await db.transaction(async tx => {
    await lockAccountRows(tx, customer.brandId, [customer.id]);
    const {pid} = await tx.queryOne(sql`SELECT pg_backend_pid() AS pid`);
    response = Promise.resolve(
      api.post(`/customers/${customer.id}/adjustments`, {
        delta: 5,
        reason: 'Goodwill',
      }),
    );
    await waitUntil(() =>
      db.queryFirst(
        sql`SELECT FROM pg_stat_activity WHERE ${pid} = ANY(pg_blocking_pids(pid))`,
      ),
    );
    await interrupt(response);
  });
  return response;
}
