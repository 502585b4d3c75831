import {
  LIVE_EVENT_NAME,
  LIVE_SOCKET_PATH,
  type LiveNotification,
} from '@stampwell/domain';
import {io} from 'socket.io-client';
import {createEmitter} from '../utils/emitter';
import type {Api} from './api/types';
import type {PushService, SystemNotifications} from './types';

export function createPushService(
  serverUrl: string,
  api: Api,
  systemNotifications: SystemNotifications,
): PushService {
  const connections = createEmitter();
  const notifications = createEmitter<LiveNotification>();

  return {
    // The server takes the member from the session.
    async register() {
      const deviceToken = await systemNotifications.getDeviceToken();
      if (deviceToken) await api.auth.registerDevice({body: deviceToken});
    },

    connect(token) {
      const socket = io(serverUrl, {
        path: LIVE_SOCKET_PATH,
        transports: ['websocket'],
        auth: {token},
        forceNew: true,
      });
      socket.on('connect', connections.emit);
      socket.on(LIVE_EVENT_NAME, notifications.emit);
      return () => void socket.disconnect();
    },

    onConnect: connections.subscribe,
    onNotification: notifications.subscribe,
    onNotificationTap: systemNotifications.onTap,
  };
}
