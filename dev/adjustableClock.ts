import {type Duration, milliseconds} from 'date-fns';
import type {Clock} from '../server/src/clock';

/** Follows real time until it is set; it then stands still until it is set again or reset. */
export class AdjustableClock implements Clock {
  private fixedTime: number | undefined;

  now(): Date {
    return new Date(this.fixedTime ?? Date.now());
  }

  set(instant: Date | string): void {
    this.fixedTime = new Date(instant).getTime();
  }

  advance(duration: Duration): void {
    this.fixedTime = this.now().getTime() + milliseconds(duration);
  }

  reset(): void {
    this.fixedTime = undefined;
  }
}
