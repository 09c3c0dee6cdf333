import { z } from 'zod';

/** Native modules reject with an object whose `code` names the cause. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return z.object({ code: z.literal(code) }).safeParse(error).success;
}
