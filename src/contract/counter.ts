import { z } from 'zod';
import { dateSchema, idSchema } from './common';
import { defineRoute } from './route';

export const COUNTER_BATCH_SIZE = 500;
const MAX_TAP_ARROWS = 6;
const MAX_RESTORED_ARROWS = 100_000;

export const counterTapSchema = z.object({
  id: idSchema,
  /** The archer's local date. */
  date: dateSchema,
  /** Negative for an undo. */
  arrowCount: z.int().min(-MAX_TAP_ARROWS).max(MAX_TAP_ARROWS),
});
export type CounterTap = z.infer<typeof counterTapSchema>;

export const counterDaySchema = z.object({
  date: dateSchema,
  arrowCount: z.int().min(0).max(MAX_RESTORED_ARROWS),
});
export type CounterDay = z.infer<typeof counterDaySchema>;

export const syncCounter = defineRoute({
  method: 'POST',
  path: '/counter/sync',
  summary: 'Add arrow counter taps and list the daily totals that changed',
  body: z.object({
    /** Raises each day's total to at least `arrowCount`, before `taps` are added. */
    restoredDays: z.array(counterDaySchema).max(COUNTER_BATCH_SIZE).default([]),
    /** A tap whose id the server already has is ignored. */
    taps: z.array(counterTapSchema).max(COUNTER_BATCH_SIZE).default([]),
    /** From the previous response; 0 lists every day. */
    cursor: z.int().min(0).default(0),
  }),
  response: z.object({
    /** One page of the days changed after `cursor`, and every day named in the request. */
    days: z.array(z.object({ date: z.string(), arrowCount: z.int() })),
    cursor: z.int(),
    hasMore: z.boolean(),
  }),
});
