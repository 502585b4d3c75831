import {once} from 'node:events';
import {createServer} from 'node:net';
import {networkInterfaces} from 'node:os';
import * as z from 'zod';
import {parseEnvironment, SettingsError} from '../server/src/settings';

const LOOPBACK_PATTERN = /^(localhost|(::ffff:)?127(\.\d+){3}|::1|\[::1\])$/;

const portSchema = z.coerce
  .number('must be an integer from 1 to 65535')
  .int()
  .min(1)
  .max(65535);

const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  LAN_HOST: z.string().optional(),
  PORT: portSchema.default(3000),
  EXPO_PORT: portSchema.default(8081),
});

export interface DevNetwork {
  listenHost: string;
  /** The address at which a phone reaches this computer, if there is one. */
  lanHost: string | undefined;
  serverPort: number;
  expoPort: number;
  /** The server's origin in links, in QR codes and on a phone. */
  serverUrl: string;
  browserAppUrl: string;
  expoGoUrl: string | undefined;
}

export function isLoopback(host = ''): boolean {
  return LOOPBACK_PATTERN.test(host);
}

function findLanHost(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find(address => address?.family === 'IPv4' && !address.internal)?.address;
}

async function assertPortIsFree(port: number, settingName: string) {
  const listener = createServer().listen(port);
  await once(listener, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new SettingsError(
      `Port ${port} is in use. Stop the program that holds it, or choose another port: ${settingName}=${port + 100} npm run dev`,
    );
  });
  await once(listener.close(), 'close');
}

/** Reads the dev runner's addresses, and checks that their ports are free. */
export async function resolveNetwork(): Promise<DevNetwork> {
  const {HOST, PORT, EXPO_PORT, LAN_HOST} = parseEnvironment(
    environmentSchema,
    process.env,
  );
  await assertPortIsFree(PORT, 'PORT');
  await assertPortIsFree(EXPO_PORT, 'EXPO_PORT');

  const lanHost = isLoopback(HOST) ? undefined : (LAN_HOST ?? findLanHost());
  return {
    listenHost: HOST,
    lanHost,
    serverPort: PORT,
    expoPort: EXPO_PORT,
    serverUrl: `http://${lanHost ?? 'localhost'}:${PORT}`,
    browserAppUrl: `http://localhost:${EXPO_PORT}`,
    expoGoUrl: lanHost && `exp://${lanHost}:${EXPO_PORT}`,
  };
}
