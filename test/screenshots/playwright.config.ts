import {defineConfig} from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '..',
  globalSetup: '../support/createTemplateDatabase.ts',
  globalTeardown: '../support/dropTemplateDatabase.ts',
  workers: 1,
  use: {
    ...testConfig.use,
    deviceScaleFactor: 2,
    contextOptions: {reducedMotion: 'reduce'},
  },
  projects: [
    {name: 'export', testMatch: 'e2e/support/export.setup.ts'},
    {
      name: 'screenshots',
      testMatch: 'screenshots/readme.ts',
      dependencies: ['export'],
    },
  ],
});
