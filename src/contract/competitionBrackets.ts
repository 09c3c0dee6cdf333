import { z } from 'zod';
import { SIDES } from '../archery/competition/match';
import {
  MAX_BRACKET_SIZE,
  MIN_BRACKET_SIZE,
} from '../archery/competition/seeding';
import { emptyResponseSchema, idSchema } from './common';
import {
  arrowScoreSchema,
  endIndexSchema,
  rulingRequestSchema,
} from './competitionCards';
import {
  categorySchema,
  competitionParamsSchema,
  competitionSchema,
  entrySchema,
} from './competitions';
import { defineRoute } from './route';

const bracketParamsSchema = competitionParamsSchema.extend({
  bracketId: idSchema,
});
const matchNumberSchema = z
  .int()
  .min(0)
  .max(MAX_BRACKET_SIZE - 1);
const sideSchema = z.literal(SIDES);
const sideEndsSchema = z.array(z.array(arrowScoreSchema));

const bracketDetailSchema = categorySchema.extend({
  id: idSchema,
  competition: competitionSchema,
  seedEntryIds: z.array(idSchema),
  archers: z.array(entrySchema.pick({ id: true, userId: true, name: true })),
  matches: z.array(
    z.object({
      matchNumber: z.int(),
      ends: z.tuple([sideEndsSchema, sideEndsSchema]),
      calls: z.array(
        z.object({ endIndex: z.int(), nearestSide: sideSchema.nullable() }),
      ),
    }),
  ),
});
export type BracketDetail = z.infer<typeof bracketDetailSchema>;

export const listBrackets = defineRoute({
  method: 'GET',
  path: '/competitions/:competitionId/brackets',
  summary: 'List the categories that have an elimination bracket (member)',
  params: competitionParamsSchema,
  response: z.object({
    brackets: z.array(
      categorySchema.extend({ id: idSchema, archerCount: z.int() }),
    ),
  }),
});

export const createBracket = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/brackets',
  summary: "Seed a category's bracket from the frozen results (organizer)",
  params: competitionParamsSchema,
  body: categorySchema.extend({
    /** How many of the best archers go through. */
    cutSize: z.int().min(MIN_BRACKET_SIZE).max(MAX_BRACKET_SIZE),
    /** Who won the shoot-off, if totals are equal across the cut. */
    shootOffWinnerIds: z.array(idSchema).max(MAX_BRACKET_SIZE),
  }),
  response: emptyResponseSchema,
});

export const getBracket = defineRoute({
  method: 'GET',
  path: '/competitions/:competitionId/brackets/:bracketId',
  summary: 'Get a bracket with its arrows (member)',
  params: bracketParamsSchema,
  response: bracketDetailSchema,
});

export const deleteBracket = defineRoute({
  method: 'DELETE',
  path: '/competitions/:competitionId/brackets/:bracketId',
  summary: 'Delete a bracket that has no arrows (organizer)',
  params: bracketParamsSchema,
  response: emptyResponseSchema,
});

export const submitMatchEnd = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/brackets/:bracketId/ends',
  summary:
    "Score one archer's next end of a match; a repeat changes nothing (that archer, referee)",
  params: bracketParamsSchema,
  body: z.object({
    matchNumber: matchNumberSchema,
    entryId: idSchema,
    endIndex: endIndexSchema,
    scores: z.array(arrowScoreSchema).max(3),
  }),
  response: emptyResponseSchema,
});

export const callNearestArrow = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/brackets/:bracketId/calls',
  summary:
    'Say whose shoot-off arrow is nearest the center (referee who is not in the match)',
  params: bracketParamsSchema,
  body: z.object({
    matchNumber: matchNumberSchema,
    endIndex: endIndexSchema,
    nearestSide: sideSchema.nullable(),
  }),
  response: emptyResponseSchema,
});

export const resolveMatchArrow = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/brackets/:bracketId/rulings',
  summary:
    'Approve or change an arrow of a match (referee who is not in the match)',
  params: bracketParamsSchema,
  body: rulingRequestSchema.extend({
    matchNumber: matchNumberSchema,
    entryId: idSchema,
  }),
  response: emptyResponseSchema,
});
