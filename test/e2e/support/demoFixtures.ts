import {describeDemo} from '../../../dev/demo/describeDemo';
import {seedDemo} from '../../../dev/demo/seedDemo';
import {test as base} from './fixtures';

const SEED_TIMEOUT_MS = 300_000;

export const test = base.extend({
  /** The demo brands, as the dev page describes them: the points brand, then the stamps brand. */
  demo: [
    async ({server}, provide) => {
      await seedDemo(server.context, () => {});
      await provide(await describeDemo(server.context));
    },
    {scope: 'worker', auto: true, timeout: SEED_TIMEOUT_MS},
  ],
});
