import {createAdapter} from '@socket.io/postgres-adapter';
import {
  hasAccess,
  LIVE_EVENT_NAME,
  LIVE_SOCKET_PATH,
  type LiveNotification,
  type Role,
  ROLES,
} from '@stampwell/domain';
import {noop} from 'es-toolkit';
import type {Pool, PoolClient} from 'pg';
import type {Logger} from 'pino';
import {Server} from 'socket.io';
import type {Context} from '../context';

/** Clients send nothing but their handshake. */
const MAX_MESSAGE_BYTES = 4096;

export type LiveServer = Server;

/** The adapter never releases a listening connection that it loses, which would exhaust the pool. */
function releaseLostConnections(pool: Pool): void {
  const acquiredClients = new WeakSet<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}

/** `pool` must not be used for anything else. */
export function createLiveServer(pool: Pool, logger: Logger): LiveServer {
  releaseLostConnections(pool);
  return new Server({
    path: LIVE_SOCKET_PATH,
    // Long polling would need sticky sessions behind a load balancer.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: err => logger.warn({err}, 'Live adapter error'),
    }),
  });
}

export async function closeLiveServer(
  liveServer: LiveServer,
  pool: Pool,
): Promise<void> {
  // Server.close throws if the server only published, and was never attached.
  await (liveServer.engine
    ? liveServer.close()
    : liveServer.sockets.adapter.close());
  // pool.end abandons queued queries, so this one waits behind the unsent events.
  await pool.query('SELECT').catch(noop);
}

export function getRoleRoom(brandId: string, role: Role): string {
  return `${role}:${brandId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Notifies the brand's open apps of `leastRole` and above, on every server, after the commit. */
export function publishNotification(
  {db, liveServer}: Context,
  brandId: string,
  leastRole: Role,
  notification: LiveNotification,
): void {
  const rooms = ROLES.filter(role => hasAccess(role, leastRole)).map(role =>
    getRoleRoom(brandId, role),
  );
  db.afterCommit(() =>
    liveServer.to(rooms).emit(LIVE_EVENT_NAME, notification),
  );
}

export function disconnectSession(
  {db, liveServer}: Context,
  sessionId: string,
): void {
  db.afterCommit(() =>
    liveServer.in(getSessionRoom(sessionId)).disconnectSockets(true),
  );
}
