import { mapValues, pickBy } from 'es-toolkit';
import fc from 'fast-check';
import { TODAY } from '../constants';

/** The JSON Schema keywords that the contracts use. */
export interface Schema {
  type?: string | string[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  enum?: unknown[];
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  then?: Schema;
  else?: Schema;
}

/** Values that a handler accepts, by field name. `undefined` omits the field. */
export type Examples = Record<string, unknown>;

const UNUSUAL_VALUES = [
  ...[null, true, -1, 0.5, 1e308],
  ...['', ' ', '\u0000', 'a\ud800', 'a\u202e\uffff', 'constructor'],
  ...['9'.repeat(30), 'a'.repeat(5000)],
  "'\\?%_; -- <b>{{a}}</b>\r\nBcc: (",
  ...[[], [null], ['a\ud800'], ['constructor'], [[]], {}, { toString: 1 }],
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
];
// U+FB2C triples in length under NFC, and U+FDFA grows 18 times under NFKD.
const FILL_CHARACTERS = ['\ufb2c', '\ufdfa', '🥗'];
// The first values that overflow MySQL's integer types and JavaScript's safe range.
const HUGE_NUMBERS = [2 ** 31, 2 ** 32, 2 ** 53, 2 ** 64];
const EXTREME_DATES = [
  ...['0000-01-01', '1970-01-01', '2999-12-31', '9999-12-31', '2027-02-30'],
  ...['2027-03-07', TODAY, '2027-03-14'],
];
const PATTERN_CANDIDATES = [
  ...['999999999999999', '00000', ' 10001-0000\n', '00:00', '23:59'],
  ...['0'.repeat(32), `${'\ufb2c'.repeat(240)}@example.com`],
  ...['\u0000\ud800@example.com', '\u200b@\u200b.\u200b'],
];

function hasType(schema: Schema, ...types: string[]) {
  return [schema.type].flat().some(type => types.includes(type));
}

function matchesPattern({ pattern = '' }: Schema, text: string) {
  return new RegExp(pattern, 'u').test(text);
}

function isFreeText(schema: Schema) {
  return schema.maxLength && matchesPattern(schema, 'any text');
}

/** Builds a value of `schema` that has every field for which a value is known. */
export function buildExample(schema: Schema, examples: Examples, name = '') {
  if (name in examples) return structuredClone(examples[name]);
  if (schema.properties)
    return pickBy(
      mapValues(schema.properties, (property, key) =>
        buildExample(property, examples, key),
      ),
      value => value !== undefined,
    );
  if (schema.items)
    return schema.items.properties
      ? [buildExample(schema.items, examples)]
      : [];
  if (schema.enum) return schema.enum[0];
  if (hasType(schema, 'boolean')) return true;
  if (hasType(schema, 'integer', 'number')) return schema.minimum ?? 1;
  return schema.maxLength ? 'Example' : undefined;
}

/** Generates values within the types and ranges of `schema`. Ids and other patterned text keep their examples. */
export function createArbitrary(
  schema: Schema,
  example,
): fc.Arbitrary<unknown> {
  if (schema.properties)
    return fc.record(
      mapValues(schema.properties, (property, key) =>
        createArbitrary(property, example?.[key]),
      ),
      { requiredKeys: schema.required ?? [], noNullPrototype: true },
    );
  const { minimum: min, maximum: max, maxLength } = schema;
  const alternatives = [
    example !== undefined && fc.constant(example),
    schema.items &&
      fc.array(createArbitrary(schema.items, example?.[0]), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
      }),
    schema.enum && fc.constantFrom(...schema.enum),
    hasType(schema, 'null') && fc.constant(null),
    hasType(schema, 'boolean') && fc.boolean(),
    hasType(schema, 'integer') && fc.integer({ min, max }),
    hasType(schema, 'number') &&
      fc.double({ min, max, noNaN: true, noDefaultInfinity: true }),
    isFreeText(schema) && fc.string({ unit: 'binary', maxLength, size: 'max' }),
  ].filter(Boolean);
  return alternatives.length
    ? fc.oneof(...alternatives)
    : fc.constant(undefined);
}

/** Lists the values at and beyond each limit of `schema`, and values of every other type. */
export function listUnusualValues(schema: Schema, example): unknown[] {
  const { minimum = 0, maximum = 0, maxLength, maxItems, pattern } = schema;
  const values = [...UNUSUAL_VALUES, undefined];
  if (hasType(schema, 'integer', 'number'))
    values.push(minimum - 1, minimum, maximum, maximum + 1, ...HUGE_NUMBERS);
  if (maxLength)
    values.push(
      ...FILL_CHARACTERS.map(character => character.repeat(maxLength)),
      'a'.repeat(maxLength + 1),
    );
  if (maxItems)
    for (const length of [maxItems, maxItems + 1])
      values.push(
        Array(length).fill(example?.[0] ?? buildExample(schema.items, {})),
      );
  if (pattern && !isFreeText(schema))
    values.push(
      ...PATTERN_CANDIDATES.filter(text => matchesPattern(schema, text)),
    );
  if (schema.format === 'date') values.push(...EXTREME_DATES);
  if (schema.format === 'date-time')
    values.push(...EXTREME_DATES.map(date => `${date}T00:00:00.0000001Z`));
  return [...new Set(values)];
}

/** Lists every nested field of `schema`. An array contributes its first item. */
export function listFields(schema: Schema, parentPath: PropertyKey[] = []) {
  const children = schema.items
    ? [[0, schema.items] as const]
    : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [{ path, schema: child }, ...listFields(child, path)];
  });
}
