import {formatCount} from '@stampwell/domain';

export interface Change {
  text: string;
  isIncrease: boolean;
}

/** "9 above last Thu". `formatDifference` receives the unsigned difference. */
export function describeChange(
  current: number,
  previous: number,
  weekday: string,
  formatDifference: (difference: number) => string = formatCount,
): Change {
  if (current === previous) {
    return {text: `Same as last ${weekday}`, isIncrease: false};
  }
  const isIncrease = current > previous;
  const difference = formatDifference(Math.abs(current - previous));
  return {
    text: `${difference} ${isIncrease ? 'above' : 'below'} last ${weekday}`,
    isIncrease,
  };
}
