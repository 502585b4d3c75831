import sql from 'sql-template-tag';
import type {Job} from '../../jobs/job';
import {getBrand} from '../brands/queries';
import {cacheClosedDays} from './rangeTotals';

/** A report calculates any day that it finds missing, so this only saves it the time. */
export const dayTotalsJob: Job = {
  name: 'cache-day-totals',
  cron: '7 * * * *',
  async run(context) {
    const brands = await context.db.query<{id: string}>(
      sql`SELECT id FROM brands`,
    );
    for (const {id} of brands) {
      await cacheClosedDays(context, await getBrand(context, id));
    }
  },
};
