import {createEmitter} from '../../../src/utils/emitter';

/** An in-memory PushService whose events a test triggers. */
export function createLocalPushService() {
  const connections = createEmitter();
  const notifications = createEmitter();
  const taps = createEmitter();
  const registeredMemberIds = new Set();
  const connectedTokens = new Set();

  return {
    registeredMemberIds,
    connectedTokens,
    emitConnect: connections.emit,
    emitNotification: notifications.emit,
    emitNotificationTap: taps.emit,

    async register(memberId) {
      registeredMemberIds.add(memberId);
    },
    connect(token) {
      connectedTokens.add(token);
      return () => void connectedTokens.delete(token);
    },
    onConnect: connections.subscribe,
    onNotification: notifications.subscribe,
    onNotificationTap: taps.subscribe,
  };
}
