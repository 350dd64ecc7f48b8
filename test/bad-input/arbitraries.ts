import fc from 'fast-check';

/** Set SEED to try other inputs than those of every run. */
export const seed = Number(process.env.SEED ?? 2027);

export const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...['', ' ', '\0', 'a\0b', '\ud800', 'x\udfff', '\u202eabc', '\ufeff', '👩‍⚕️', '١٢٣', 'İ'],
    ...["'; --", '%', '\\', '"', '{a,b}', 'NULL', 'a\r\nb', '$1', '__proto__', 'constructor'],
    ...['-1', '1e309', 'NaN', '0x10', '99999999999999999999', 'x'.repeat(3000)],
    ...['0000-01-01', '1900-01-01', '2100-12-31', '2027-02-30', '9999-12-31T23:59:59Z', '24:00'],
    ...['1900-01-01T00:00:00+14:00', '2100-12-31T23:59:59.999999-12:00'],
  ),
);

export const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(undefined, null, true, 0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, [], {}, [[]]),
  fc.jsonValue({ maxDepth: 2 }),
);

function pathsOf(value): (string | number)[][] {
  const parts = typeof value === 'object' && value ? Object.entries(value) : [];
  return [[], ...parts.flatMap(([key, part]) => pathsOf(part).map(path => [key, ...path]))];
}

function replaced(value, [key, ...rest]: (string | number)[], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(value[key], rest, replacement) });
}

/** The value with one part replaced, so that the rest of it gets past validation. */
export const spoiled = (value: unknown, odd = oddValue) =>
  fc
    .tuple(fc.constantFrom(...pathsOf(value)), odd)
    .map(([path, replacement]) => replaced(value, path, replacement));

/** Values that fit a schema of the OpenAPI document. `known` gives real values by field name. */
export function fitting(schema, context: { document; known: Record<string, string[]> }, name = '') {
  const within = (part, partName = name) => fitting(part, context, partName);
  if (schema.$ref) return within(context.document.components.schemas[schema.$ref.split('/').pop()]);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (context.known[name]) return fc.constantFrom(...context.known[name]);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(choice => within(choice)));

  switch (schema.format ?? schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      const model = Object.fromEntries(fields.map(([key, part]) => [key, within(part, key)]));
      return fc.record(model, { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(within(schema.items ?? {}), { minLength: 1, maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.integer({ min: 1, max: 200 });
    case 'boolean':
      return fc.boolean();
    case 'uuid':
      return fc.uuid();
    case 'date':
      return fc.constant('2027-01-05');
    case 'date-time':
      return fc.constant('2027-01-05T08:00:00.000Z');
    default:
      return fc.constantFrom('123456', 'plain words');
  }
}
