import {setImmediate as waitForNextTurn} from 'node:timers/promises';
import type {Pool} from 'pg';

/** Runs pg-boss's queries, several of which it does not await, so that closing can wait for them. */
export class QueryTracker {
  private readonly pool: Pool;
  private readonly pendingQueries = new Set<Promise<unknown>>();

  constructor(pool: Pool) {
    this.pool = pool;
  }

  async executeSql(text: string, values: unknown[]) {
    const query = this.pool.query(text, values);
    this.pendingQueries.add(query);
    try {
      return await query;
    } finally {
      this.pendingQueries.delete(query);
    }
  }

  /** Also waits for the queries that the pending ones lead to. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingQueries);
      await waitForNextTurn();
    } while (this.pendingQueries.size > 0);
  }
}
