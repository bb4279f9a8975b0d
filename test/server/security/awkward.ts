import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Each of these characters is several once normalised, and together they barely compress. */
export const SWELLING_TEXT = String.fromCharCode(
  ...fc.sample(fc.integer({ min: 0x3300, max: 0x3357 }), {
    seed: 1,
    numRuns: 200,
  }),
);

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u200b',
  '\u0301',
  '-',
  '%',
  '_',
  '\\',
  "'; select 1 --",
  '{{limit}} $t(refusals.required)',
  '__proto__',
  '😀',
  '٣٥٦٩٣٨',
  'x'.repeat(201),
  'x'.repeat(2001),
  SWELLING_TEXT,
];

const NUMBERS = [
  '0',
  '-1',
  '0.001',
  '1e309',
  'NaN',
  '2147483648',
  '999999999999.99',
  '1000000000000',
  '9'.repeat(40),
  'JOB-99999999999999999999',
];

const DATES = [
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '9999-12-31',
  '2027-01-07T24:00Z',
  '2027-01-07T25:61Z',
  '2027-01-07T10:00+99:99',
  '1900-01-01T00:00+14:00',
  '2999-12-31T23:59-12:00',
];

const OTHER_TYPES = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  1_000_000,
  2 ** 31,
  1e308,
  [],
  [[]],
  ['a', 'b'],
  {},
  { toString: 1 },
];

export const awkwardText = fc.oneof(
  fc.constantFrom(...TEXTS),
  fc.constantFrom(...NUMBERS, UNKNOWN_ID),
  fc.constantFrom(...DATES),
  fc.string({ unit: 'binary' }),
);

const forgedCursor = awkwardText.map(key =>
  Buffer.from(`${UNKNOWN_ID} ${key}`).toString('base64url'),
);

/** Values that could pass for the right one, and so get past the first check. */
function nearMisses(name, value, knownIds) {
  if (name === 'cursor') {
    return forgedCursor;
  }
  if (/^id$|Id$/.test(name)) {
    return fc.constantFrom(UNKNOWN_ID, ...knownIds);
  }
  if (/^\d{4}-\d\d-/.test(value)) {
    return fc.constantFrom(...DATES);
  }
  return fc.constantFrom(...(/^[\d.]+$/.test(value) ? NUMBERS : TEXTS));
}

/** The value with one of its parts, at any depth, replaced by something awkward. */
export function spoiled(value, knownIds = [], name = '') {
  const anything = fc.oneof(awkwardText, fc.constantFrom(...OTHER_TYPES));
  const keys = typeof value === 'object' ? Object.keys(value ?? {}) : [];
  if (keys.length === 0) {
    return fc.oneof(anything, nearMisses(name, value, knownIds));
  }
  const withOnePartSpoiled = keys.map(key =>
    spoiled(value[key], knownIds, key).map(part =>
      Array.isArray(value) ? value.with(key, part) : { ...value, [key]: part },
    ),
  );
  return fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(...OTHER_TYPES) },
    { weight: 9, arbitrary: fc.oneof(...withOnePartSpoiled) },
  );
}

export const awkwardSegment = fc.oneof(
  fc.constantFrom('%', '%ff', '%00'),
  awkwardText.map(text => encodeURIComponent(text.toWellFormed())),
);

/** Set FUZZ_SEED and FUZZ_RUNS for a longer search. */
export const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 7),
  numRuns: Number(process.env.FUZZ_RUNS ?? 6),
};
