import {test} from '@playwright/test';
import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {promisify} from 'node:util';
import {DEV_APP_DIRECTORY, EXPORT_DIRECTORY} from './webExport';

const EXPORT_TIMEOUT_MS = 900_000;

test('export the app for the web', async () => {
  test.skip(
    Boolean(process.env.REUSE_APP_EXPORT) && existsSync(EXPORT_DIRECTORY),
    'REUSE_APP_EXPORT is set',
  );
  test.setTimeout(EXPORT_TIMEOUT_MS);

  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_APP_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The app then calls the origin that it was loaded from.
      EXPO_PUBLIC_SERVER_URL: undefined,
    },
  });
});
