import {type ChildProcess, spawn} from 'node:child_process';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {DevNetwork} from './network';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

/** Starts Expo's bundler for dev/app. It serves both the browser and Expo Go. */
export function spawnExpo({
  expoPort,
  lanHost,
  serverUrl,
}: DevNetwork): ChildProcess {
  const hostType = lanHost ? 'lan' : 'localhost';
  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--host',
      hostType,
      '--port',
      String(expoPort),
    ],
    {
      cwd: join(__dirname, 'app'),
      // Without a terminal, Expo neither clears the screen nor takes over Ctrl-C.
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
        // These three keep Expo off the internet.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        // Metro cannot serve a lazy chunk from outside dev/app.
        EXPO_NO_METRO_LAZY: '1',
        // The root tsconfig.json covers dev/app.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Expo does not watch files when CI is set.
        CI: undefined,
        TSX_TSCONFIG_PATH: undefined,
      },
    },
  );
  expo.stdout.pipe(process.stdout);
  return expo;
}

export async function waitForExpo({browserAppUrl}: DevNetwork): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(`${browserAppUrl}/status`, {signal}).catch(
      () => undefined,
    );
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Expo did not answer at ${browserAppUrl} within ${START_TIMEOUT_MS} ms`,
  );
}
