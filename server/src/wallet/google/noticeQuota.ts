import {millisecondsInDay} from 'date-fns/constants';
import type {Logger} from 'pino';
import {isPossibleNoticeError} from './errors';

const MAX_NOTICES_PER_DAY = 3;

/** One pass's share of lock-screen notices, which Google limits over any 24 hours. */
export class NoticeQuota {
  /** In epoch milliseconds. */
  readonly noticeTimes: number[];
  private readonly now: number;
  private readonly logger: Logger;

  constructor(noticeTimes: number[], now: Date, logger: Logger) {
    this.logger = logger;
    this.now = now.getTime();
    this.noticeTimes = noticeTimes.filter(
      time => time > this.now - millisecondsInDay,
    );
  }

  /** Writes with a notice while the quota lasts, and silently after that. */
  async writeWithNotice<Result>(
    write: (notifies: boolean) => Promise<Result>,
  ): Promise<Result> {
    if (this.noticeTimes.length >= MAX_NOTICES_PER_DAY) return write(false);
    try {
      const result = await write(true);
      this.noticeTimes.push(this.now);
      return result;
    } catch (error) {
      // Google's count is the higher one after a response was lost.
      if (!isPossibleNoticeError(error)) throw error;
      const result = await write(false);
      this.logger.warn(
        {err: error},
        'Google Wallet accepted a change only without its notice',
      );
      return result;
    }
  }
}
