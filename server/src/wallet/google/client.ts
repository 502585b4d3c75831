import {auth, walletobjects_v1} from '@googleapis/walletobjects';
import * as z from 'zod';
import type {Database} from '../../db/database';
import {waitForSlot} from '../delivery/throttle';
import {GoogleApiError} from './errors';
import type {GoogleMessage, GoogleObject, ResourceName} from './resources';
import type {GoogleSettings} from './settings';

const SCOPE = 'https://www.googleapis.com/auth/wallet_object.issuer';
const TOKEN_TIMEOUT_MS = 5000;

type ResourceCall = (
  parameters: {resourceId?: string; requestBody?: {id: string}},
  options: {signal: AbortSignal},
) => Promise<{data: GoogleObject}>;

/** The methods that all four resources have. */
type ResourceApi = Record<'get' | 'insert' | 'patch' | 'update', ResourceCall>;

/** The Wallet API gives a list of reasons, and the token endpoint a single one. */
const reasonSchema = z.union([
  z.object({error: z.string()}).transform(({error}) => error),
  z
    .object({
      error: z.object({errors: z.array(z.object({reason: z.string()}))}),
    })
    .transform(({error}) => error.errors.map(({reason}) => reason).join()),
]);

const errorResponseSchema = z.object({
  response: z.object({status: z.number(), data: reasonSchema.catch('unknown')}),
});

/** Authenticates with the configured key alone: the library's default look-up probes other sources. */
function createApi({
  accountEmail,
  privateKey,
  apiUrl,
  tokenUrl,
}: GoogleSettings) {
  // The library has no option for the token endpoint, which is its only call outside the API.
  const fetchImplementation: typeof fetch = (url, init) =>
    new URL(String(url)).pathname.startsWith('/walletobjects/')
      ? fetch(url, init)
      : fetch(tokenUrl, {
          ...init,
          signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS),
        });

  const authClient = new auth.JWT({
    email: accountEmail,
    key: privateKey,
    scopes: SCOPE,
    transporterOptions: {fetchImplementation},
  });
  return new walletobjects_v1.Walletobjects({
    auth: authClient,
    rootUrl: apiUrl,
    retry: false,
  });
}

/** The Google Wallet REST API, at a rate that all servers share. Retries are left to the outbox. */
export class GoogleClient {
  private readonly settings: GoogleSettings;
  private readonly db: Database;
  private api: walletobjects_v1.Walletobjects;

  constructor(settings: GoogleSettings, db: Database) {
    this.settings = settings;
    this.db = db;
    this.api = createApi(settings);
  }

  private get resources(): Record<ResourceName, ResourceApi> {
    return this.api;
  }

  getResource(name: ResourceName, resourceId: string, signal: AbortSignal) {
    return this.sendRequest<GoogleObject>(`${name}.get`, signal, () =>
      this.resources[name].get({resourceId}, {signal}),
    );
  }

  insertResource(
    name: ResourceName,
    requestBody: {id: string},
    signal: AbortSignal,
  ) {
    return this.sendRequest<GoogleObject>(`${name}.insert`, signal, () =>
      this.resources[name].insert({requestBody}, {signal}),
    );
  }

  /** `patch` keeps the fields that `requestBody` omits, and `update` clears them. */
  writeResource(
    name: ResourceName,
    method: 'patch' | 'update',
    requestBody: {id: string},
    signal: AbortSignal,
  ) {
    return this.sendRequest<GoogleObject>(`${name}.${method}`, signal, () =>
      this.resources[name][method](
        {resourceId: requestBody.id, requestBody},
        {signal},
      ),
    );
  }

  async addMessage(
    resourceId: string,
    message: GoogleMessage,
    signal: AbortSignal,
  ): Promise<GoogleObject> {
    const {resource = {}} = await this.sendRequest(
      'loyaltyobject.addmessage',
      signal,
      () =>
        this.api.loyaltyobject.addmessage(
          {resourceId, requestBody: {message}},
          {signal},
        ),
    );
    return resource;
  }

  private async sendRequest<Data>(
    operation: string,
    signal: AbortSignal,
    send: () => Promise<{data: Data}>,
  ): Promise<Data> {
    await waitForSlot(
      this.db,
      'google',
      this.settings.requestsPerSecond,
      signal,
    );
    try {
      return (await send()).data;
    } catch (error) {
      const response = errorResponseSchema.safeParse(error).data?.response;
      if (!response) throw error;
      // The library would otherwise keep a revoked access token until its expiry.
      if (response.status === 401) this.api = createApi(this.settings);
      throw new GoogleApiError(operation, response.status, response.data);
    }
  }
}
