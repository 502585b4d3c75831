import {JobQueue} from '../../server/src/jobs/jobQueue';
import {createDatabase} from '../../server/src/db/database';
import {createPool} from '../../server/src/db/pool';
import {createLogger} from '../../server/src/logger';
import {createTestDatabase} from '../support/testServer';

test('closing waits for a job that a worker is just fetching', async () => {
  const database = await createTestDatabase();
  const logger = createLogger('silent');
  const pool = createPool(database.url, 10, logger);
  const db = createDatabase(pool);
  const job = {name: 'example', run: jest.fn()};
  const jobQueue = await JobQueue.open(pool, logger, [job]);
  await jobQueue.enqueue(db, job.name, {});
  // Delays the fetch, which is the update that makes the job active.
  await pool.query(`
    CREATE FUNCTION delay_fetch() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(1); RETURN NULL; END';
    CREATE TRIGGER delay_fetch AFTER UPDATE ON pgboss.job
    FOR EACH ROW WHEN (NEW.state = 'active') EXECUTE FUNCTION delay_fetch()`);
  await jobQueue.startWorkers({logger});

  await jobQueue.close();

  const {rows} = await pool.query('SELECT state FROM pgboss.job');
  await pool.end();
  await database.drop();
  expect(rows).toEqual([{state: 'completed'}]);
});
