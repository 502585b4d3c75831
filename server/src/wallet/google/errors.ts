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

/** Whether Google refused a write because the pass has had its notices for the day. */
export function isNoticeQuotaError(error: unknown): boolean {
  return error instanceof GoogleApiError && error.reason === 'quotaExceeded';
}
