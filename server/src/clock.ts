/** The source of every stored time, so that tests and demo data can set it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};
