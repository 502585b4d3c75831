import {defineConfig} from '@playwright/test';
import {findChromium} from './test/e2e/support/findChromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/createTemplateDatabase.ts',
  globalTeardown: './test/support/dropTemplateDatabase.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, and a server with its own database.
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    // No result may depend on the phone's zone, so it differs from every test brand's.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'export', testMatch: 'support/export.setup.ts'},
    {name: 'app', testIgnore: 'test/e2e/site/**', dependencies: ['export']},
    {name: 'site', testDir: 'test/e2e/site'},
  ],
});
