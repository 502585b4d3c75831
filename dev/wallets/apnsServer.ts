import {createPublicKey, randomBytes} from 'node:crypto';
import {
  createSecureServer,
  type Http2ServerRequest,
  type Http2Session,
} from 'node:http2';
import {text} from 'node:stream/consumers';
import type {TLSSocket} from 'node:tls';
import {attempt, isPlainObject} from 'es-toolkit';
import {jwtVerify} from 'jose';
import {
  APNS_KEY_ID,
  BUNDLE_ID,
  type Credentials,
  PASS_TYPE_ID,
  TEAM_ID,
} from './credentials';
import {FaultInjector} from './faults';
import {listenOnLoopback} from './loopback';

const MAX_PAYLOAD_BYTES = 4096;
/** Low, so that a client that ignores the advertised limit fails. */
const MAX_CONCURRENT_STREAMS = 8;

const FAULT_REASONS: Record<number, string> = {
  403: 'ExpiredProviderToken',
  429: 'TooManyRequests',
};

interface Device {
  topic: string;
  isActive: boolean;
  onPush(payload: object): void;
}

type Rejection = [status: number, reason: string];

async function isValidProviderToken(
  authorization: string,
  {apnsKey}: Credentials,
): Promise<boolean> {
  const token = authorization.replace(/^bearer /, '');
  return jwtVerify(token, createPublicKey(apnsKey), {
    algorithms: ['ES256'],
    issuer: TEAM_ID,
    maxTokenAge: '1 hour',
  }).then(
    ({protectedHeader}) => protectedHeader.kid === APNS_KEY_ID,
    () => false,
  );
}

/** The pass certificate may push to its pass type, and the provider token to the app. */
async function checkSender(
  {headers, socket}: Http2ServerRequest,
  credentials: Credentials,
): Promise<Rejection | undefined> {
  const hasCertificate = (socket as TLSSocket).authorized;
  if (!hasCertificate) {
    if (!headers.authorization) return [403, 'MissingProviderToken'];
    if (!(await isValidProviderToken(headers.authorization, credentials)))
      return [403, 'InvalidProviderToken'];
    if (headers['apns-push-type'] !== 'alert') return [400, 'InvalidPushType'];
  }
  if (!headers['apns-topic']) return [400, 'MissingTopic'];
  if (headers['apns-topic'] !== (hasCertificate ? PASS_TYPE_ID : BUNDLE_ID))
    return [400, 'TopicDisallowed'];
  return undefined;
}

function checkPush(
  {method, headers}: Http2ServerRequest,
  body: string,
  device: Device | undefined,
): Rejection | undefined {
  if (method !== 'POST') return [405, 'MethodNotAllowed'];
  if (!isPlainObject(attempt(() => JSON.parse(body))[1]))
    return [400, 'PayloadEmpty'];
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES)
    return [413, 'PayloadTooLarge'];
  if (!device) return [400, 'BadDeviceToken'];
  if (device.topic !== headers['apns-topic'])
    return [400, 'DeviceTokenNotForTopic'];
  if (!device.isActive) return [410, 'Unregistered'];
  return undefined;
}

/** A stand-in for the Apple Push Notification service: HTTP/2 over TLS, on loopback. */
export async function startApnsServer(credentials: Credentials) {
  const devices = new Map<string, Device>();
  const faults = new FaultInjector();
  /** After a 403, APNs rejects every push on the same connection. */
  const forbiddenSessions = new Set<Http2Session | undefined>();

  async function handlePush(
    request: Http2ServerRequest,
  ): Promise<Rejection | undefined> {
    const body = await text(request);
    const device = devices.get(request.url.replace('/3/device/', ''));
    const rejection =
      (await checkSender(request, credentials)) ??
      checkPush(request, body, device);
    if (rejection) return rejection;

    const {session} = request.stream;
    const fault = forbiddenSessions.has(session)
      ? 403
      : await faults.takeFault();
    if (fault === 403) forbiddenSessions.add(session);
    if (typeof fault === 'number')
      return [fault, FAULT_REASONS[fault] ?? 'ServiceUnavailable'];
    if (fault !== 'drop_request') device?.onPush(JSON.parse(body));
    if (fault) throw new Error(`Injected fault=${fault}`);
    return undefined;
  }

  const server = createSecureServer({
    ...credentials.apnsServer,
    ca: credentials.rootCert,
    requestCert: true,
    rejectUnauthorized: false,
    settings: {maxConcurrentStreams: MAX_CONCURRENT_STREAMS},
  });
  server.on('request', async (request, response) => {
    try {
      const [status, reason] = (await handlePush(request)) ?? [200];
      response.writeHead(status).end(reason ? JSON.stringify({reason}) : '');
    } catch {
      request.stream.session?.destroy();
    }
  });
  const {host, stop} = await listenOnLoopback(server);

  return {
    url: `https://${host}`,
    faults,
    stop,
    /** Returns the new device's push token. */
    registerDevice(topic: string, onPush: Device['onPush']): string {
      const token = randomBytes(32).toString('hex');
      devices.set(token, {topic, onPush, isActive: true});
      return token;
    },
    /** Later pushes to `token` get 410, as after a phone is erased. */
    expireToken(token: string): void {
      const device = devices.get(token);
      if (device) device.isActive = false;
    },
  };
}

export type ApnsServer = Awaited<ReturnType<typeof startApnsServer>>;
