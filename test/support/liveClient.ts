import {LIVE_EVENT_NAME, LIVE_SOCKET_PATH} from '@stampwell/domain';
import {io} from 'socket.io-client';

/** Connects as the app does, and collects the notifications that arrive. */
export async function connectLiveClient(serverUrl, token) {
  const socket = io(serverUrl, {
    path: LIVE_SOCKET_PATH,
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
    reconnection: false,
  });
  const notifications = [];
  socket.on(LIVE_EVENT_NAME, notification => notifications.push(notification));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return {socket, notifications};
}
