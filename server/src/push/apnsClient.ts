import {
  type ClientHttp2Session,
  connect,
  type OutgoingHttpHeaders,
  type SecureClientSessionOptions,
} from 'node:http2';
import {text} from 'node:stream/consumers';

const REQUEST_TIMEOUT_MS = 10_000;
/** A NAT gateway drops an idle connection silently, and the next push would wait for its timeout. */
const IDLE_TIMEOUT_MS = 180_000;
/** Apple's required delay after a 5xx response. */
const SERVER_ERROR_DELAY_SECONDS = 900;
/** DeviceTokenNotForTopic is absent: it indicates a wrong setting, which must not delete tokens. */
const INVALID_TOKEN_REASONS = [
  'Unregistered',
  'ExpiredToken',
  'BadDeviceToken',
];

export type PushResult = 'accepted' | 'invalid_token';

type TlsOptions = Pick<SecureClientSessionOptions, 'ca' | 'cert' | 'key'>;

export class ApnsError extends Error {
  readonly minRetryDelaySeconds: number;

  constructor(status: number, reason: string) {
    super(`APNs rejected a push: status=${status} reason=${reason}`);
    this.minRetryDelaySeconds = status >= 500 ? SERVER_ERROR_DELAY_SECONDS : 0;
  }
}

/** One HTTP/2 connection to the Apple Push Notification service, reopened on demand. */
export class ApnsClient {
  private readonly url: string;
  private readonly tlsOptions: TlsOptions;
  private session: ClientHttp2Session | undefined;

  constructor(url: string, tlsOptions: TlsOptions) {
    this.url = url;
    this.tlsOptions = tlsOptions;
  }

  /** Throws for every outcome that is worth a retry. */
  async sendPush(
    deviceToken: string,
    headers: OutgoingHttpHeaders,
    payload: object,
  ): Promise<PushResult> {
    const {status, body} = await this.sendRequest(
      {
        ...headers,
        ':method': 'POST',
        ':path': `/3/device/${encodeURIComponent(deviceToken)}`,
      },
      JSON.stringify(payload),
    );
    if (status === 200) return 'accepted';
    if (!status) throw new Error('APNs closed the stream without a response');

    const {reason = ''}: {reason?: string} = JSON.parse(body || '{}');
    if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid_token';
    throw new ApnsError(status, reason);
  }

  close(): void {
    this.session?.destroy();
  }

  private async sendRequest(headers: OutgoingHttpHeaders, payload: string) {
    const session = this.getSession();
    const stream = session.request(headers);
    let status: number | undefined;
    stream.on('response', response => (status = response[':status']));
    // An unresponsive connection would also stall every later push, so it is replaced.
    const timeout = setTimeout(
      () =>
        session.destroy(
          new Error(`APNs did not respond within ${REQUEST_TIMEOUT_MS} ms`),
        ),
      REQUEST_TIMEOUT_MS,
    );
    try {
      const body = await text(stream.end(payload));
      // APNs keeps rejecting a connection on which authentication has failed.
      if (status === 403) session.close();
      return {status, body};
    } finally {
      clearTimeout(timeout);
    }
  }

  private getSession(): ClientHttp2Session {
    // Node closes a session that receives GOAWAY.
    if (!this.session || this.session.closed || this.session.destroyed)
      this.session = this.openSession();
    return this.session;
  }

  private openSession(): ClientHttp2Session {
    // Streams beyond the limit are queued. It is 1 until APNs advertises its own.
    const session = connect(this.url, {
      ...this.tlsOptions,
      peerMaxConcurrentStreams: 1,
    });
    // Each open stream reports the same error to its caller.
    session.on('error', () => {});
    session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
    return session;
  }
}
