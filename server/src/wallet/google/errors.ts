/** An error response from Google. It omits Google's own message, which can quote a customer's name. */
export class GoogleApiError extends Error {
  readonly status: number;
  readonly reason: string;

  constructor(operation: string, status: number, reason: string) {
    super(
      `Google Wallet rejected ${operation}: status=${status} reason=${reason}`,
    );
    this.status = status;
    this.reason = reason;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof GoogleApiError && error.status === status;
}

/** Whether a write may succeed without its notice. Google documents no status or reason for its quota error. */
export function isPossibleNoticeError(error: unknown): boolean {
  return (
    error instanceof GoogleApiError &&
    (error.reason === 'quotaExceeded' || [400, 403].includes(error.status))
  );
}
