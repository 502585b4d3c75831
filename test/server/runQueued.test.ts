import {Refusal} from '@stampwell/domain';
import {runQueued} from '../../server/src/db/runQueued';

async function runAfterFailure(error) {
  const [, outcome] = await Promise.allSettled([
    runQueued('queue', () => Promise.reject(error)),
    runQueued('queue', async () => 'result'),
  ]);
  return outcome;
}

test('a refusal does not affect the next task', async () => {
  const outcome = await runAfterFailure(new Refusal('event_full'));

  expect(outcome).toEqual({status: 'fulfilled', value: 'result'});
});

test('a database outage fails the waiting tasks', async () => {
  const outage = new Error('timeout exceeded when trying to connect');

  expect(await runAfterFailure(outage)).toEqual({
    status: 'rejected',
    reason: outage,
  });
});
