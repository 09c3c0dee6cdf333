import type { z } from 'zod';
import { INPUT_LIMITS } from '../limits';
import { createInvalidRequestError, createTooLargeError } from './apiError';

const { maxJsonDepth, maxJsonValueCount } = INPUT_LIMITS;

function countValues(value: unknown, field: string, depth: number): number {
  if (typeof value !== 'object' || value === null) {
    return 1;
  }
  if (depth > maxJsonDepth) {
    throw createInvalidRequestError(
      field,
      `nesting exceeds ${maxJsonDepth} levels`,
    );
  }
  let valueCount = 1;
  for (const child of Object.values(value)) {
    valueCount += countValues(child, field, depth + 1);
  }
  return valueCount;
}

/** Validates client input, or throws a 4xx `ApiError` whose field path starts with `field`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  field: string,
): z.output<Schema> {
  if (countValues(input, field, 1) > maxJsonValueCount) {
    throw createTooLargeError(
      field,
      `exceeds ${maxJsonValueCount} JSON values`,
    );
  }
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw createInvalidRequestError(
    [field, ...(issue?.path ?? [])].join('.'),
    issue?.message ?? 'invalid',
  );
}
