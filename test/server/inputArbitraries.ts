import fc from 'fast-check';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const TEXT_SAMPLES = [
  'a',
  "O'Brien; --",
  '100% _\\',
  '=1+1',
  '<b>김수녕</b> 🎯',
];
const DATE_SAMPLES = ['1900-01-01', '2027-01-15', '2027-02-28', '2999-12-31'];

const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  '',
  ' ',
  'a\0b',
  '0000-00-00',
  '2027-02-30T00:00:00.000Z',
  'constructor',
  'x'.repeat(9000),
  [],
  [[null]],
  {},
];

function createStringArbitrary(schema: JsonSchema, ids: string[]) {
  switch (schema.format) {
    case 'uuid':
      return fc.oneof(fc.uuid({ version: 4 }), fc.constantFrom(...ids));
    case 'date':
      return fc.constantFrom(...DATE_SAMPLES);
    case 'date-time':
      return fc.constantFrom(
        ...DATE_SAMPLES.map(date => `${date}T10:00:00.000Z`),
      );
    case 'email':
      return fc.constant('archer@example.com');
    default:
      return fc
        .constantFrom(...TEXT_SAMPLES)
        .map(text =>
          text.padEnd(schema.minLength ?? 0, 'a').slice(0, schema.maxLength),
        );
  }
}

function createArbitrary(
  schema: JsonSchema,
  ids: string[],
): fc.Arbitrary<unknown> {
  const createChild = (child: unknown) => createArbitrary(Object(child), ids);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return fc.oneof(...alternatives.map(createChild));
  }
  if (Array.isArray(schema.type)) {
    return fc.oneof(
      ...schema.type.map(type => createChild({ ...schema, type })),
    );
  }
  if (schema.enum || schema.const !== undefined) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([key, child]) => [
            key,
            createChild(child),
          ]),
        ),
        { requiredKeys: schema.required ?? [], noNullPrototype: true },
      );
    case 'array':
      return fc.array(createChild(schema.items), {
        minLength: schema.minItems,
        maxLength: schema.minItems || 2,
      });
    case 'string':
      return createStringArbitrary(schema, ids);
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Values of the schema's shape, at its bounds and with some of `ids`. Refinements may still reject them. */
export function createShapedArbitrary(
  schema: z.ZodType | undefined,
  ids: string[],
) {
  return schema
    ? createArbitrary(
        z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
        ids,
      )
    : fc.constant(undefined);
}

function listPaths(value: unknown): string[][] {
  const entries =
    typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) =>
      listPaths(child).map(path => [key, ...path]),
    ),
  ];
}

function replaceAtPath(
  value: unknown,
  [key, ...rest]: string[],
  replacement: unknown,
): unknown {
  if (key === undefined) {
    return replacement;
  }
  const copy = Object.assign(Array.isArray(value) ? [] : {}, value);
  return Object.assign(copy, {
    [key]: replaceAtPath(Object(value)[key], rest, replacement),
  });
}

/** Copies of `value` in which one node is replaced by a malformed value. */
export function createMutationArbitrary(value: unknown) {
  return fc
    .tuple(
      fc.constantFrom(...listPaths(value)),
      fc.constantFrom(...MALFORMED_VALUES),
    )
    .map(([path, replacement]) => replaceAtPath(value, path, replacement));
}

export function createMalformedArbitrary(schema: z.ZodType, ids: string[]) {
  return createShapedArbitrary(schema, ids).chain(createMutationArbitrary);
}
