import { z } from 'zod';
import { REFEREE_STATUSES } from '../archery/competition/card';
import {
  createPageSchema,
  createRequiredTextSchema,
  emptyResponseSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { entryParamsSchema } from './competitionEntries';
import {
  competitionParamsSchema,
  competitionSchema,
  entrySchema,
} from './competitions';
import { defineRoute } from './route';
import { arrowSchema, SESSION_LIMITS } from './sessionSchema';

export const arrowScoreSchema = arrowSchema.pick({ value: true, isX: true });
export const endIndexSchema = z
  .int()
  .min(0)
  .max(SESSION_LIMITS.maxEnds - 1);

const arrowAddressSchema = z.object({
  endIndex: endIndexSchema,
  arrowIndex: z
    .int()
    .min(0)
    .max(SESSION_LIMITS.maxArrowsPerEnd - 1),
});

export const indexedEndSchema = z.object({
  endIndex: endIndexSchema,
  stageIndex: z
    .int()
    .min(0)
    .max(SESSION_LIMITS.maxStages - 1),
  arrows: z.array(arrowSchema).max(SESSION_LIMITS.maxArrowsPerEnd),
});
export type IndexedEnd = z.infer<typeof indexedEndSchema>;

const cardSchema = entrySchema.extend({
  /** With every ruling applied. */
  ends: z.array(
    z.object({
      stageIndex: z.int(),
      arrows: z.array(
        arrowSchema.extend({ refereeStatus: z.enum(REFEREE_STATUSES) }),
      ),
    }),
  ),
});
export type CompetitionCard = z.infer<typeof cardSchema>;

export const targetCardsSchema = z.object({
  competition: competitionSchema,
  targetNumber: z.int(),
  cards: z.array(cardSchema),
});
export type TargetCards = z.infer<typeof targetCardsSchema>;

/** Equal scores approve the arrow. */
export const rulingRequestSchema = arrowAddressSchema.extend({
  /** Chosen by the client, so that a repeat is logged once. */
  id: idSchema,
  /** The score that the referee saw. The server refuses if another ruling has changed it. */
  oldScore: arrowScoreSchema,
  newScore: arrowScoreSchema,
  reason: createRequiredTextSchema(200),
});
export type RulingRequest = z.infer<typeof rulingRequestSchema>;

const describedArrowSchema = arrowAddressSchema.extend({
  entryId: idSchema,
  ...entrySchema.pick({ userId: true, name: true, slotIndex: true }).shape,
  faceCode: z.string(),
  createdAt: timestampSchema,
});

const disputeSchema = describedArrowSchema.extend({ score: arrowScoreSchema });

const rulingSchema = describedArrowSchema.extend({
  ...rulingRequestSchema.shape,
  /** Null for an arrow of the round itself. */
  matchNumber: z.int().nullable(),
  refereeName: z.string().nullable(),
});
export type Ruling = z.infer<typeof rulingSchema>;

export const getTargetCards = defineRoute({
  method: 'GET',
  path: '/competitions/:competitionId/entries/:entryId/target',
  summary: "Get the cards of the archers on an entry's target (member)",
  params: entryParamsSchema,
  response: targetCardsSchema,
});

export const listOwnTargets = defineRoute({
  method: 'GET',
  path: '/me/competition-targets',
  summary: "Get the cards of the caller's target in each live competition",
  response: z.object({ targets: z.array(targetCardsSchema) }),
});

export const submitEnd = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/entries/:entryId/ends',
  summary:
    'Score the next end; the same scores for a stored end change nothing (its archer, referee)',
  params: entryParamsSchema,
  body: indexedEndSchema,
  response: emptyResponseSchema,
});

export const disputeArrow = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/entries/:entryId/disputes',
  summary:
    'Ask for a ruling on an arrow that has had none (archer on its target, referee)',
  params: entryParamsSchema,
  body: arrowAddressSchema,
  response: emptyResponseSchema,
});

export const resolveArrow = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/entries/:entryId/rulings',
  summary: "Approve or change an arrow of another archer's card (referee)",
  params: entryParamsSchema,
  body: rulingRequestSchema,
  response: emptyResponseSchema,
});

export const listDisputes = defineRoute({
  method: 'GET',
  path: '/competitions/:competitionId/disputes',
  summary: 'List the arrows that await a ruling, oldest first (member)',
  params: competitionParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(disputeSchema),
});

export const listRulings = defineRoute({
  method: 'GET',
  path: '/competitions/:competitionId/rulings',
  summary: 'List every ruling, newest first (member)',
  params: competitionParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(rulingSchema),
});
