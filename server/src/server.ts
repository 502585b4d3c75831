import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {RequestHandler} from 'express';
import {createApp} from './app';
import type {Context} from './context';
import {logIntegrationStatus} from './integrations';
import {acceptLiveConnections} from './live/connections';
import {type Dependencies, openContext} from './openContext';
import {startWalletWorker} from './wallet/delivery/worker';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 20;
/** Longer than the usual 60 s of proxies, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  context: Context;
  port: number;
  /** Finishes the requests and jobs in progress, then releases every resource. */
  stop(): Promise<void>;
}

/** Serves the API and the website and works the jobs, on a migrated database. */
export async function startServer(
  dependencies: Dependencies,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  const context = await openContext(dependencies);
  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(context, middleware),
  );
  acceptLiveConnections(context, httpServer);

  try {
    await once(
      httpServer.listen(context.settings.port, context.settings.host),
      'listening',
    );
    await context.jobQueue.startWorkers(context);
  } catch (error) {
    await context.close();
    throw error;
  }
  logIntegrationStatus(context);
  const walletWorker = startWalletWorker(context);

  async function stop() {
    const closed = once(httpServer.close(), 'close');
    // A keep-alive client would otherwise hold its connection open with further requests.
    httpServer.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const idleCheck = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const timeout = setTimeout(
      () => httpServer.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    context.liveServer.engine.close();
    await Promise.all([closed, walletWorker.stop()]);
    clearInterval(idleCheck);
    clearTimeout(timeout);
    await context.close();
  }

  return {context, port: (httpServer.address() as AddressInfo).port, stop};
}
