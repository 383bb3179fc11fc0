import fc from 'fast-check';

type Path = string[];

/** Values of the right type that JavaScript, yup or PostgreSQL may still fail on. */
const EDGE_VALUES = {
  number: [0, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, Number.MIN_VALUE],
  text: ['a\0b@example.com', 'long enough \ud800', 'a'.repeat(100_000)],
  date: ['0000-01-01', '9999-12-31'],
  instant: [
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59.999Z',
    '2026-06-10T24:00:00+23:59',
    '2026-06-10T12:00:00+09',
  ],
};

export const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    undefined,
    null,
    -1,
    '',
    '../..',
    'constructor',
    ['a'],
    { toString: 1 },
    { constructor: 1 },
  ),
  fc.constantFrom(...Object.values(EDGE_VALUES).flat()),
);

/** Lists `value` and everything in it. An array's first item stands for the rest. */
function listNodes(value: unknown, path: Path = []): { path: Path; value: unknown }[] {
  const entries =
    value instanceof Object ? Object.entries(Array.isArray(value) ? value.slice(0, 1) : value) : [];
  return [{ path, value }, ...entries.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

function listEdgeValues(value: unknown): unknown[] {
  if (typeof value === 'number') return EDGE_VALUES.number;
  if (typeof value !== 'string') return [];
  if (!/^\d{4}-\d\d-\d\d/.test(value)) return EDGE_VALUES.text;
  return value.includes('T') ? EDGE_VALUES.instant : EDGE_VALUES.date;
}

function replaceValue(value: unknown, [key, ...path]: Path, replacement: unknown): unknown {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...(value as object) };
  return Object.assign(copy, { [key]: replaceValue(Reflect.get(copy, key), path, replacement) });
}

/** Replaces one value at any depth, so that the rest passes validation and reaches the code behind it. */
export function createMutatedArbitrary(validValue: unknown) {
  return fc
    .tuple(fc.constantFrom(...listNodes(validValue)), valueArbitrary)
    .map(([{ path }, replacement]) => replaceValue(validValue, path, replacement));
}

/** Pairs each field with each of its edge values. Random choice would seldom find the one pair that fails. */
export function listEdgeCases(validValue: unknown) {
  return listNodes(validValue).flatMap(({ path, value }) =>
    listEdgeValues(value).map((replacement) => replaceValue(validValue, path, replacement)),
  );
}

/** Overwrites a few bytes, or cuts the end off. */
export function createCorruptedArbitrary(validBytes: Uint8Array) {
  return fc
    .tuple(fc.nat(validBytes.length), fc.uint8Array({ maxLength: 8 }), fc.boolean())
    .map(([offset, bytes, isTruncated]) => {
      const end = validBytes.subarray(isTruncated ? validBytes.length : offset + bytes.length);
      return Buffer.concat([validBytes.subarray(0, offset), bytes, end]);
    });
}
