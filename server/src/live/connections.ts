import type {Server as HttpServer} from 'node:http';
import {Refusal} from '@stampwell/domain';
import type {Socket} from 'socket.io';
import type {Context} from '../context';
import {authenticate} from '../features/auth/sessions';
import {getRoleRoom, getSessionRoom} from './liveServer';

/** Catches sessions that expire, and disconnect messages lost in a database outage. */
const SESSION_CHECK_INTERVAL_MS = 60_000;

function authenticateSocket(context: Context, socket: Socket) {
  const {token} = socket.handshake.auth;
  return authenticate(context, typeof token === 'string' ? token : undefined);
}

export function acceptLiveConnections(
  context: Context,
  httpServer: HttpServer,
): void {
  const {liveServer} = context;

  liveServer.use(async (socket, next) => {
    try {
      const {id, actor} = await authenticateSocket(context, socket);
      await socket.join([
        getSessionRoom(id),
        getRoleRoom(actor.brand.id, actor.role),
      ]);
      next();
    } catch (error) {
      // A client retries after a closed transport, but not after a rejected handshake.
      if (error instanceof Refusal) next(new Error(error.code));
      else socket.conn.close();
    }
  });

  liveServer.on('connection', socket => {
    const sessionCheck = setInterval(() => {
      authenticateSocket(context, socket).catch(error => {
        if (error instanceof Refusal) socket.disconnect(true);
      });
    }, SESSION_CHECK_INTERVAL_MS);
    socket.on('disconnect', () => clearInterval(sessionCheck));
  });

  liveServer.attach(httpServer);
}
