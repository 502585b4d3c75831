import sql from 'sql-template-tag';
import {cleanupJob} from '../../server/src/features/system/cleanupJob';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();

async function runCleanup() {
  await cleanupJob.run(server.context, {});
  return server.context.db.queryOne(sql`
    SELECT (SELECT count(*) FROM sessions) AS sessions, (SELECT count(*) FROM email_codes) AS codes,
      (SELECT count(*) FROM action_keys) AS keys`);
}

test('sessions, codes and keys are deleted only once they have expired', async () => {
  const shop = await createShop(server);
  await server.api.post('/auth/email-code', {email: shop.ownerEmail});
  await shop.staff.post('/actions/key/settle');
  expect(await runCleanup()).toEqual({sessions: 2, codes: 1, keys: 1});

  server.clock.advance({days: 32});

  expect(await runCleanup()).toEqual({sessions: 0, codes: 0, keys: 0});
});
