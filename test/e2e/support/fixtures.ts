import {test as base, expect} from '@playwright/test';
import {createShop} from '../../support/shop';
import {startTestServer} from '../../support/testServer';
import {
  STABLE_DAY_TIMEOUT_MS,
  waitForStableDay,
} from '../../support/waitForStableDay';
import {collectConsoleErrors} from './consoleErrors';
import {Phone} from './Phone';
import {serveWebExport} from './webExport';

export {expect};

export const test = base.extend({
  /** The real server, with its own database and SMTP inbox. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        environment: {SIGNUP_ALLOW: '*'},
        middleware: [serveWebExport],
      });
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  /** The set-up of `shop`. Override it with `test.use({brandSetup})`. */
  brandSetup: [{}, {option: true}],

  /** A new brand, with the counter login Sam. */
  async shop({server, brandSetup}, provide) {
    await provide(await createShop(server, brandSetup));
  },

  /** The app, open at the sign-in screen in `page`, with the camera allowed. */
  async phone({page, server}, provide) {
    const phone = new Phone(page, server);
    await phone.launchApp();
    await provide(phone);
  },

  stableDay: [
    async ({}, provide) => {
      await waitForStableDay();
      await provide();
    },
    {auto: true, timeout: STABLE_DAY_TIMEOUT_MS},
  ],

  clockReset: [
    async ({server}, provide) => {
      await provide();
      server.clock.reset();
    },
    {auto: true},
  ],

  consoleErrors: [
    async ({context}, provide) => {
      const errors = collectConsoleErrors(context);
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    {auto: true},
  ],
});
