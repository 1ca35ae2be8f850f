import fc from 'fast-check';

const EDGE_CASE_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '_',
    '\\',
    "'; --",
    '<b>',
    '😀',
    '__proto__',
    'constructor',
    'x'.repeat(6000),
  ],
  ...[
    '1e309',
    'NaN',
    '-1',
    '2147483648',
    '99999999999999999999',
    '9999999999.99',
    '0000-00-00',
    '9999-12-31',
  ],
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, null, true, [], {}, [null], [[]]],
];

const invalidValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EDGE_CASE_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
);

function buildValidArbitrary(schema, knownValues) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((item) => buildValidArbitrary(item, knownValues)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).map(([name, property]) => [
        name,
        buildInputArbitrary(property, knownValues, name),
      ]);
      return fc.record(Object.fromEntries(entries), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(buildInputArbitrary(schema.items ?? {}, knownValues), { maxLength: 3 });
    case 'string':
      return fc.oneof(fc.string(), fc.lorem());
    case 'integer':
    case 'number':
      return fc.constantFrom(1, 2, schema.minimum ?? 0, schema.maximum ?? 0);
    case 'boolean':
      return fc.boolean();
    default:
      return invalidValue;
  }
}

/**
 * Generates input for a JSON Schema that is mostly valid, so that it reaches the code behind validation.
 * `knownValues` maps a field name to values that the shop accepts, such as real ids.
 */
export function buildInputArbitrary(schema, knownValues, name) {
  const validValue = buildValidArbitrary(schema, knownValues);
  return fc.oneof(
    { weight: 8, arbitrary: knownValues[name] ? fc.constantFrom(...knownValues[name]) : validValue },
    { weight: 2, arbitrary: validValue },
    { weight: 2, arbitrary: invalidValue },
  );
}
