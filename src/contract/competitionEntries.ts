import { z } from 'zod';
import { ENTRY_STATUSES } from '../archery/competition/entry';
import {
  createRequiredTextSchema,
  emptyResponseSchema,
  idSchema,
} from './common';
import {
  categorySchema,
  COMPETITION_LIMITS,
  competitionParamsSchema,
} from './competitions';
import { defineRoute } from './route';

export const entryParamsSchema = competitionParamsSchema.extend({
  entryId: idSchema,
});

export const guestSchema = categorySchema.extend({
  name: createRequiredTextSchema(80),
});

export const enterMembers = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/entries',
  summary:
    'Enter members in one category, on free target places; those already entered are skipped (organizer)',
  params: competitionParamsSchema,
  body: categorySchema.extend({
    memberIds: z.array(idSchema).min(1).max(COMPETITION_LIMITS.maxEntries),
  }),
  response: emptyResponseSchema,
});

export const putGuest = defineRoute({
  method: 'PUT',
  path: '/competitions/:competitionId/guests/:entryId',
  summary:
    "Enter a guest on a free target place, or change a guest's name and category (organizer)",
  params: entryParamsSchema,
  body: guestSchema,
  response: emptyResponseSchema,
});

export const setEntryCategory = defineRoute({
  method: 'PUT',
  path: '/competitions/:competitionId/entries/:entryId/category',
  summary: "Change an entry's category (organizer)",
  params: entryParamsSchema,
  body: categorySchema,
  response: emptyResponseSchema,
});

export const setEntryStatus = defineRoute({
  method: 'PUT',
  path: '/competitions/:competitionId/entries/:entryId/status',
  summary:
    'Mark an archer active, retired, absent or disqualified (organizer, referee)',
  params: entryParamsSchema,
  body: z.object({ status: z.enum(ENTRY_STATUSES) }),
  response: emptyResponseSchema,
});

export const moveEntry = defineRoute({
  method: 'PUT',
  path: '/competitions/:competitionId/entries/:entryId/slot',
  summary:
    'Move an archer to a target place, swapping with whoever holds it (organizer)',
  params: entryParamsSchema,
  body: z.object({
    slotIndex: z
      .int()
      .min(0)
      .max(COMPETITION_LIMITS.maxEntries - 1),
  }),
  response: emptyResponseSchema,
});

export const removeEntry = defineRoute({
  method: 'DELETE',
  path: '/competitions/:competitionId/entries/:entryId',
  summary: 'Remove an entry that has no arrows (organizer)',
  params: entryParamsSchema,
  response: emptyResponseSchema,
});

export const drawTargets = defineRoute({
  method: 'POST',
  path: '/competitions/:competitionId/draw',
  summary: "Draw all of a draft's target places again, by category (organizer)",
  params: competitionParamsSchema,
  response: emptyResponseSchema,
});
