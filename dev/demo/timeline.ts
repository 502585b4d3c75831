import {shiftDay} from '@stampwell/domain';
import {sortBy} from 'es-toolkit';
import {getLocalDay, parseLocalTime} from '../../server/src/brandTime';
import {AdjustableClock} from '../adjustableClock';

export const HISTORY_DAYS = 90;

interface Step {
  time: Date;
  run(): Promise<unknown>;
}

/** Collects steps in any order, then runs each with the clock set to its time. */
export class Timeline {
  readonly clock = new AdjustableClock();
  readonly endTime: Date;
  private readonly timeZone: string;
  private readonly steps: Step[] = [];

  constructor(endTime: Date, timeZone: string) {
    this.endTime = endTime;
    this.timeZone = timeZone;
  }

  getDay(daysAgo: number): string {
    return shiftDay(getLocalDay(this.endTime, this.timeZone), -daysAgo);
  }

  /** `localTime` is HH:MM in the brand's zone. */
  getTime(daysAgo: number, localTime: string): Date {
    return parseLocalTime(this.getDay(daysAgo), localTime, this.timeZone);
  }

  /** A step after `endTime` is dropped. Steps at the same time keep their order. */
  addStep(time: Date, run: Step['run']): void {
    if (time <= this.endTime) this.steps.push({time, run});
  }

  async runSteps(): Promise<void> {
    for (const {time, run} of sortBy(this.steps, ['time'])) {
      this.clock.set(time);
      await run();
    }
  }
}
