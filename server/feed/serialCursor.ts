import { z } from 'zod';
import { decodeCursor } from '../http/pagination';

const serialNumberSchema = z.int();

/** The exclusive upper bound of `serialNumber` for a page in descending order. */
export function decodeSerialCursor(cursor: string | undefined): number {
  return decodeCursor(serialNumberSchema, cursor) ?? Number.MAX_SAFE_INTEGER;
}
