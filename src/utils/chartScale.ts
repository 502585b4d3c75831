/** Each is even, so that the middle grid line is a round number too. */
const AXIS_MAXIMUM_STEPS = [
  2, 4, 6, 8, 10, 12, 16, 20, 30, 40, 50, 60, 80, 100,
];

const COMPACT_UNITS = [
  {size: 1e9, suffix: 'bn'},
  {size: 1e6, suffix: 'm'},
  {size: 1e3, suffix: 'k'},
];

/** The smallest round number that is at least `value`. */
export function getAxisMaximum(value: number): number {
  return (
    AXIS_MAXIMUM_STEPS.find(step => step >= value) ??
    10 * getAxisMaximum(value / 10)
  );
}

/** 1500 is "1.5k". Hermes has no compact notation. */
export function formatAxisValue(value: number): string {
  const unit = COMPACT_UNITS.find(({size}) => value >= size);
  return unit ? `${value / unit.size}${unit.suffix}` : String(value);
}
