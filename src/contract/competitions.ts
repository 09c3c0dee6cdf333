import { z } from 'zod';
import { AGE_GROUPS, GENDERS } from '../archery/category';
import { ENTRY_STATUSES } from '../archery/competition/entry';
import { isRoundCode } from '../archery/rounds';
import { BOW_TYPES } from '../archery/session';
import { clubParamsSchema, createdResponseSchema } from './clubs';
import {
  createPageSchema,
  createRequiredTextSchema,
  dateSchema,
  emptyResponseSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import { defineRoute } from './route';

export const COMPETITION_STATUSES = ['draft', 'live', 'closed'] as const;
export type CompetitionStatus = (typeof COMPETITION_STATUSES)[number];

export const COMPETITION_LIMITS = {
  maxEntries: 1000,
  maxReferees: 100,
} as const;

export const competitionParamsSchema = z.object({ competitionId: idSchema });

export const competitionDetailsSchema = z.object({
  name: createRequiredTextSchema(80),
  date: dateSchema,
  roundCode: z.string().max(60).refine(isRoundCode, 'must be a round code'),
});
export type CompetitionDetails = z.infer<typeof competitionDetailsSchema>;

const competitionSummarySchema = competitionDetailsSchema.extend({
  id: idSchema,
  clubId: idSchema,
  status: z.enum(COMPETITION_STATUSES),
});

export const competitionSchema = competitionSummarySchema.extend({
  /** Increases by one with each event that is broadcast to the competition's room. */
  revision: z.int(),
  /** These two describe the caller. The club's admins are the organizers. */
  isOrganizer: z.boolean(),
  isReferee: z.boolean(),
});
export type Competition = z.infer<typeof competitionSchema>;

export const categorySchema = z.object({
  bowType: z.enum(BOW_TYPES),
  gender: z.enum(GENDERS),
  ageGroup: z.enum(AGE_GROUPS),
});

export const entrySchema = categorySchema.extend({
  id: idSchema,
  /** Null for a guest. */
  memberId: idSchema.nullable(),
  /** Null for an archer without an account. */
  userId: idSchema.nullable(),
  /** Null for a deleted account. */
  name: z.string().nullable(),
  slotIndex: z.int(),
  status: z.enum(ENTRY_STATUSES),
  result: z.object({
    total: z.int(),
    arrowCount: z.int(),
    endCount: z.int(),
    disputeCount: z.int(),
    xCount: z.int(),
    tenCount: z.int(),
    nineCount: z.int(),
    hitCount: z.int(),
    goldCount: z.int(),
    secondValueCount: z.int(),
  }),
});
export type Entry = z.infer<typeof entrySchema>;

const boardSchema = competitionSchema.extend({
  entries: z.array(entrySchema),
  referees: z.array(
    z.object({ memberId: idSchema, name: z.string().nullable() }),
  ),
});
export type Board = z.infer<typeof boardSchema>;

export const listCompetitions = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/competitions',
  summary: 'List competitions, latest date first (member)',
  params: clubParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(competitionSummarySchema),
});

export const createCompetition = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/competitions',
  summary: 'Create a draft competition (admin)',
  params: clubParamsSchema,
  body: competitionDetailsSchema,
  response: createdResponseSchema,
});

export const getBoard = defineRoute({
  method: 'GET',
  path: '/competitions/:competitionId',
  summary:
    "Get a competition with its referees and every entry's totals (member)",
  params: competitionParamsSchema,
  response: boardSchema,
});

const boardChangesSchema = z.object({
  revision: z.int(),
  /** Null if more than entries changed, so that the whole board must be refetched. */
  entries: z.array(entrySchema).nullable(),
});
export type BoardChanges = z.infer<typeof boardChangesSchema>;

export const getBoardChanges = defineRoute({
  method: 'GET',
  path: '/competitions/:competitionId/changes',
  summary: 'Get the entries that changed after a revision (member)',
  params: competitionParamsSchema,
  query: z.object({ sinceRevision: z.coerce.number().int().min(0) }),
  response: boardChangesSchema,
});

export const updateCompetition = defineRoute({
  method: 'PUT',
  path: '/competitions/:competitionId',
  summary:
    "Change a competition's name or date, or a draft's round (organizer)",
  params: competitionParamsSchema,
  body: competitionDetailsSchema,
  response: emptyResponseSchema,
});

export const deleteCompetition = defineRoute({
  method: 'DELETE',
  path: '/competitions/:competitionId',
  summary: 'Delete a draft (organizer)',
  params: competitionParamsSchema,
  response: emptyResponseSchema,
});

export const setReferees = defineRoute({
  method: 'PUT',
  path: '/competitions/:competitionId/referees',
  summary:
    'Appoint the referees from the members who have an account (organizer)',
  params: competitionParamsSchema,
  body: z.object({
    memberIds: z.array(idSchema).max(COMPETITION_LIMITS.maxReferees),
  }),
  response: emptyResponseSchema,
});

export const startCompetition = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/start',
  summary: 'Make a draft live (organizer)',
  params: competitionParamsSchema,
  response: emptyResponseSchema,
});

export const closeCompetition = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/close',
  summary:
    "Freeze the results and copy each card to its archer's history (organizer)",
  params: competitionParamsSchema,
  /** What the organizer was warned of. The server refuses if either count is now higher. */
  body: z.object({
    unfinishedCardCount: z.int().min(0),
    disputeCount: z.int().min(0),
  }),
  response: emptyResponseSchema,
});
