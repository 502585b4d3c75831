/** Every refusal code, with its HTTP status and its default user-facing message. */
export const REFUSALS = {
  // Any call
  invalid_input: [400, 'Some of the details are not valid.'],
  unauthorized: [401, 'Your session has ended. Please sign in again.'],
  forbidden: [403, 'Your login is not allowed to do this.'],
  not_found: [404, 'We could not find that.'],
  too_large: [413, 'That is too large to send.'],
  rate_limited: [429, 'Too many tries. Please wait a little and try again.'],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [
    503,
    'Stampwell is not available right now. Please try again shortly.',
  ],

  // Idempotency keys
  key_reused: [
    409,
    'This Idempotency-Key was already used for a different request.',
  ],
  key_closed: [
    409,
    'This action was cancelled before it arrived. Nothing was saved.',
  ],

  // Sign-in and staff
  wrong_code: [
    401,
    'That code is wrong or has expired. Check it, or ask for a new one.',
  ],
  wrong_pin: [401, 'The brand code or PIN is wrong.'],
  disabled: [
    403,
    'This login is disabled. Ask the owner to switch it back on.',
  ],
  locked: [423, 'Too many wrong PINs. Sign-in is locked for now.'],
  pin_taken: [
    409,
    'Another login already uses that PIN. Choose a different one.',
  ],

  // Customers
  duplicate: [409, 'A customer with this mobile already exists.'],
  ambiguous_code: [
    409,
    'That number is one customer’s old card and another’s mobile. Type their mobile with + and the country code.',
  ],

  // Ledger
  already_decided: [409, 'Already decided'],
  wrong_program: [409, 'This brand collects points, not stamps.'],
  insufficient_balance: [409, 'The balance is too low for this.'],
  gift_unavailable: [409, 'This gift is no longer available.'],
  not_reversible: [
    409,
    'Only a bill, stamps, a hand-over, an adjustment or a given gift can be reversed.',
  ],
  already_reversed: [409, 'This entry has already been reversed.'],
  already_used: [409, 'What this entry earned has been used since.'],

  // Updates
  no_recipients: [409, 'Nobody is in this group right now.'],
  update_limit: [
    429,
    'Three updates have gone out today. You can send the next one tomorrow.',
  ],

  // Events
  event_full: [409, 'Sorry, this event is full.'],
  event_closed: [409, 'This event is over or has been cancelled.'],

  // Imports
  unreadable_file: [
    400,
    'This is not a CSV, TSV or XLSX file that we can read. Open it in your spreadsheet, and save it as XLSX or CSV without a password.',
  ],
  import_started: [409, 'This import has already been started.'],
  preview_outdated: [
    409,
    'Your currency or programme has changed since this preview. Upload the file again.',
  ],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

interface RefusalDetails {
  /** The message for each invalid input, by field name. */
  fields?: Record<string, string>;
  /** With `duplicate`: the existing customer. */
  customerId?: string;
  /** With `locked`: when sign-in reopens, or null if only the owner can reopen it. */
  lockedUntil?: string | null;
}

export interface RefusalBody extends RefusalDetails {
  error: RefusalCode;
  message: string;
}

/** An expected rejection of a request. Its message is shown to the user. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly details: RefusalDetails;

  constructor(
    code: RefusalCode,
    message?: string,
    details: RefusalDetails = {},
  ) {
    const [status, defaultMessage] = REFUSALS[code];
    super(message ?? defaultMessage);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  static forField(field: string, message: string): Refusal {
    return new Refusal('invalid_input', message, {fields: {[field]: message}});
  }

  toBody(): RefusalBody {
    return {error: this.code, message: this.message, ...this.details};
  }
}
