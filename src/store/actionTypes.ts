import type {Refusal} from '@stampwell/domain';

export interface ActionRequest {
  /** Equal for two requests with the same endpoint and input. */
  fingerprint: string;
  /** Names the action in a later report, as "Bill of €45.80 for Ana Ruiz". */
  description: string;
  send(idempotencyKey: string): Promise<unknown>;
}

/** An action that was sent, or is about to be, and whose outcome is not known. */
export interface PendingAction extends Omit<ActionRequest, 'send'> {
  key: string;
  brandId: string;
  /** Epoch milliseconds. */
  sentAt: number;
}

export type SettledOutcome<Result = unknown> =
  | {status: 'saved'; result: Result}
  | {status: 'not_saved'; cause: 'connection' | 'server' | 'storage'}
  /** The server no longer keeps the key, so it cannot tell. */
  | {status: 'expired'};

export interface UnconfirmedOutcome {
  status: 'unconfirmed';
  key: string;
}

export type ActionOutcome<Result = unknown> =
  | SettledOutcome<Result>
  | UnconfirmedOutcome
  | {status: 'refused'; refusal: Refusal};

export type ActionFailure = Exclude<ActionOutcome, {status: 'saved'}>;

/** An outcome that arrived after the action's screen had closed. */
export interface ActionReport {
  description: string;
  outcome: ActionOutcome;
}
