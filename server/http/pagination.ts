import type { z } from 'zod';
import type { Page } from '../../src/contract/common';
import { createInvalidRequestError } from './apiError';

/** `key` holds the sort columns of the last row that the client has. */
export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Returns null for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  keySchema: Schema,
  cursor: string | undefined,
): z.output<Schema> | null {
  if (!cursor) {
    return null;
  }
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createInvalidRequestError(
      'query.cursor',
      'not a cursor of this route',
    );
  }
}

/** `rows` is the result of a query with a limit of `pageSize + 1`. */
export function createPage<Row>(
  rows: Row[],
  pageSize: number,
  getKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasMore = rows.length > pageSize && lastItem !== undefined;
  return { items, nextCursor: hasMore ? encodeCursor(getKey(lastItem)) : null };
}
