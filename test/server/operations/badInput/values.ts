import fc from 'fast-check';

const RANDOM_RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 8);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

const EDGE_TEXTS = [
  '',
  'a\u0000b',
  '-1',
  '1e309',
  '2147483648',
  '9'.repeat(30),
  '0000-00-00',
  '0001-01-01',
  '9999-12-31',
  '2027-02-30',
  '24:00',
  '%_\\\'"<{}>',
  '__proto__',
  '👩‍👩‍👧‍👦'.repeat(9),
  'x'.repeat(3000),
  '00000000-0000-0000-0000-000000000000',
];
const EDGE_JSON_VALUES = [
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '\ud800',
  [],
  ['a'],
  {},
  {toString: 1},
];

export const BAD_TEXTS = {
  examples: EDGE_TEXTS,
  arbitrary: fc.oneof(
    fc.string({unit: 'binary'}),
    fc.double().map(String),
    fc.bigInt().map(String),
    fc
      .date({noInvalidDate: true})
      .map(date => date.toISOString().split('T')[0]),
  ),
};

export const BAD_JSON_VALUES = {
  examples: [...EDGE_TEXTS, ...EDGE_JSON_VALUES],
  arbitrary: fc.oneof(
    BAD_TEXTS.arbitrary,
    fc.maxSafeInteger(),
    fc.jsonValue({maxDepth: 2}),
  ),
};

/** Request bodies that are not a JSON object. */
export const BAD_BODIES = [
  '{"name":',
  'name=Ana',
  '\u0000',
  'null',
  '1',
  '['.repeat(5000) + ']'.repeat(5000),
];

function encodeCursor(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Cursors that decode, as one that a client has edited would. */
export const BAD_CURSORS = {
  examples: [
    ...BAD_JSON_VALUES.examples,
    ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'].map(time => ({
      time,
      id: EDGE_TEXTS.at(-1),
    })),
  ].map(encodeCursor),
  arbitrary: BAD_JSON_VALUES.arbitrary.map(encodeCursor),
};

/** Runs `checkValue` on every example, and then on random values. */
export function checkValues({examples, arbitrary}, checkValue) {
  return fc.assert(fc.asyncProperty(arbitrary, checkValue), {
    seed: SEED,
    examples: examples.map(example => [example]),
    numRuns: examples.length + RANDOM_RUN_COUNT,
    includeErrorInReport: true,
  });
}
