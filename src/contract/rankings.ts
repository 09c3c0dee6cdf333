import { z } from 'zod';
import { isRoundCode } from '../archery/rounds';
import { BOW_TYPES } from '../archery/session';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import { personSchema } from './people';
import { defineRoute } from './route';

const rankingParamsSchema = z.object({
  roundCode: z.string().refine(isRoundCode, 'must be a round code'),
});

const rankingFilterSchema = z.object({
  /** Without it, each archer has one entry: the best with any bow. */
  bowType: z.enum(BOW_TYPES).optional(),
  /** `following` includes the caller. An id is that of one of the caller's clubs. */
  scope: z
    .union([z.enum(['everyone', 'following']), idSchema])
    .default('everyone'),
});
export type RankingFilter = z.infer<typeof rankingFilterSchema>;

const rankingEntrySchema = z.object({
  /** Equal scores share a rank, and the next rank skips as many. */
  rank: z.int(),
  person: personSchema,
  bowType: z.enum(BOW_TYPES),
  bestScore: z.int(),
  /** Of the round's maximum score, from 0 to 100. */
  percentage: z.number(),
  shotDate: dateSchema,
});
export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export const listRanking = defineRoute({
  method: 'GET',
  path: '/rankings/:roundCode',
  summary: "List archers' best scores on a round, highest first",
  params: rankingParamsSchema,
  query: rankingFilterSchema.extend(pageQuerySchema.shape),
  response: createPageSchema(rankingEntrySchema),
});

export const getOwnRank = defineRoute({
  method: 'GET',
  path: '/rankings/:roundCode/me',
  summary: "Get the caller's entry in a ranking",
  params: rankingParamsSchema,
  query: rankingFilterSchema,
  response: z.object({
    /** A private caller gets the rank that an open account would have. */
    entry: rankingEntrySchema.extend({ archerCount: z.int() }).nullable(),
  }),
});
