import {
  type Endpoint,
  type EndpointGroup,
  endpoints,
  Refusal,
} from '@stampwell/domain';
import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  isAxiosError,
} from 'axios';
import {createEmitter} from '../../utils/emitter';
import {ConnectionError, toApiError} from './errors';
import type {Api, AreaServices, IdempotencyOptions} from './types';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiOptions {
  /** The server's origin, without /api. */
  serverUrl: string;
  /** Replaces the HTTP transport. Like axios's own, it rejects with an `AxiosError` unless the status is 2xx. */
  adapter?: AxiosAdapter;
}

interface UntypedInput extends IdempotencyOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function buildPath(template: string, params: UntypedInput['params']): string {
  return template.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
}

function createCall(http: AxiosInstance, id: string, endpoint: Endpoint) {
  async function sendRequest({
    params,
    query,
    body,
    idempotencyKey,
  }: UntypedInput = {}) {
    const response = await http.request<unknown>({
      method: endpoint.method,
      url: buildPath(endpoint.path, params),
      params: query,
      data: body,
      headers: {'Idempotency-Key': idempotencyKey},
    });
    if (!endpoint.response) return undefined;
    // A captive portal returns 200 with an HTML page.
    if (typeof response.data !== 'object') {
      throw new ConnectionError(response.status);
    }
    return response.data;
  }
  return Object.assign(sendRequest, {id});
}

function mapValues<Value>(
  record: Record<string, Value>,
  transform: (value: Value, key: string) => unknown,
) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

/** Creates a service object for each area of `endpoints`, over one axios instance. */
export function createApi({serverUrl, adapter}: ApiOptions): Api {
  const unauthorized = createEmitter<string>();
  let authorization: string | undefined;

  const http = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
  });
  http.interceptors.request.use(
    config => {
      if (authorization) config.headers.Authorization = authorization;
      return config;
    },
    null,
    // A call carries the token that was set when it was made.
    {synchronous: true},
  );
  http.interceptors.response.use(null, (cause: unknown) => {
    if (!isAxiosError(cause)) throw cause;

    const error = toApiError(cause.response);
    const hasCurrentToken =
      authorization !== undefined &&
      cause.config?.headers.Authorization === authorization;
    if (
      hasCurrentToken &&
      error instanceof Refusal &&
      error.code === 'unauthorized'
    ) {
      unauthorized.emit(error.message);
    }
    throw error;
  });

  const areaServices = mapValues<EndpointGroup>(endpoints, (group, area) =>
    mapValues(group, (endpoint, name) =>
      createCall(http, `${area}.${name}`, endpoint),
    ),
  ) as AreaServices;

  return {
    ...areaServices,
    setToken(token) {
      authorization = token ? `Bearer ${token}` : undefined;
    },
    onUnauthorized: unauthorized.subscribe,
  };
}
