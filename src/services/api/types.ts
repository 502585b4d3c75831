import type {
  Endpoint,
  endpoints,
  RequestInput,
  ResponseBody,
} from '@stampwell/domain';
import type {Unsubscribe} from '../../utils/emitter';

/** A function that makes one API call. `id` names its endpoint, as "counter.recordBill". */
export interface ApiCall<Input, Result> {
  (input: Input): Promise<Result>;
  id: string;
}

export interface IdempotencyOptions {
  idempotencyKey?: string;
}

type CallInput<E extends Endpoint> = E extends {idempotent: true}
  ? RequestInput<E> & IdempotencyOptions
  : keyof RequestInput<E> extends never
    ? void
    : RequestInput<E>;

type AreaService<Group> = {
  [Name in keyof Group]: Group[Name] extends Endpoint
    ? ApiCall<CallInput<Group[Name]>, ResponseBody<Group[Name]>>
    : never;
};

export type AreaServices = {
  [Area in keyof typeof endpoints]: AreaService<(typeof endpoints)[Area]>;
};

/** Every call rejects with a `Refusal` or a `ConnectionError`. */
export interface Api extends AreaServices {
  /** Sets the bearer token of later calls. */
  setToken(token: string | null): void;
  /** Calls `listener` when the server rejects the current token. */
  onUnauthorized(listener: (message: string) => void): Unsubscribe;
}
