import type * as z from 'zod';

export const ROLES = ['owner', 'manager', 'staff'] as const;
export type Role = (typeof ROLES)[number];

/** The least privileged role that may make a call. */
export type Access = 'public' | Role;

export function hasAccess(role: Role, access: Access): boolean {
  return access === 'public' || ROLES.indexOf(role) <= ROLES.indexOf(access);
}

/** One API call. The server's routes, the app's client and the OpenAPI document derive from it. */
export interface Endpoint {
  summary: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  /** Relative to /api, with `:name` segments described by `params`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
  /** Set where the body or the response is a file instead of JSON. */
  bodyMediaType?: string;
  responseMediaType?: string;
  /** The success status. Defaults to 200. */
  status?: number;
  /** The call accepts an Idempotency-Key header. */
  idempotent?: true;
}

export type EndpointGroup = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type RequestInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type ParsedRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type ResponseBody<E extends Endpoint> = E extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : void;
