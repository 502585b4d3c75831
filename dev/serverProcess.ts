import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import type {Environment} from '../server/src/settings';

const SERVER_DIRECTORY = join(__dirname, '..', 'server');

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Standard output and standard error so far. */
  logLines: string[];
  /** Sends `signal`, and returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs an entry point as `npm run server` does, and waits until it logs the port that it listens on. */
export async function startServerProcess(
  environment: Environment,
  entryPath = join(SERVER_DIRECTORY, 'src', 'main.ts'),
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: {
      ...process.env,
      TSX_TSCONFIG_PATH: join(SERVER_DIRECTORY, 'tsconfig.json'),
      NODE_ENV: 'production',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];

  const port = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        logLines.push(line);
        const loggedPort = /"port":(\d+).*is listening/.exec(line)?.[1];
        if (loggedPort) resolve(loggedPort);
      });
    }
    closed.then(
      ([exitCode]) =>
        reject(
          new Error(
            `${entryPath} exited with code ${exitCode}:\n${logLines.join('\n')}`,
          ),
        ),
      reject,
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
