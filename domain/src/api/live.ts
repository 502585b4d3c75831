/** The socket.io event that carries a `LiveNotification`. Clients authenticate with `auth: {token}`. */
export const LIVE_EVENT_NAME = 'notification';
export const LIVE_SOCKET_PATH = '/api/live';

export type LiveNotification =
  // To owners and managers
  | {
      type: 'request_created';
      pendingCount: number;
      customerName: string;
      amount: string;
    }
  | {type: 'request_decided'; pendingCount: number}
  // To every role
  | {
      type: 'event_changed';
      eventId: string;
      registeredCount: number;
      arrivedCount: number;
    }
  | {type: 'brand_changed'};
