import { z } from 'zod';
import { emptyResponseSchema } from './common';
import { disputeArrow, resolveArrow, submitEnd } from './competitionCards';
import { entryParamsSchema } from './competitionEntries';
import { competitionParamsSchema, type Entry } from './competitions';
import { defineSocketEvent } from './socketEvent';

/** What the server broadcasts to a competition's room. After `competition:update`, the board must be refetched. */
export const BROADCAST_NAMES = [
  'score:update',
  'arrow:dispute',
  'arrow:resolve',
  'entry:update',
  'match:update',
  'competition:update',
] as const;
export type BroadcastName = (typeof BROADCAST_NAMES)[number];

export interface Broadcast {
  competitionId: string;
  revision: number;
  /** The whole new state of each entry that changed. */
  entries: Entry[];
}

export const joinCompetitionEvent = defineSocketEvent({
  name: 'competition:join',
  payload: competitionParamsSchema,
  response: z.object({ revision: z.int() }),
});

// A client may emit these three in place of calling their routes.

export const submitEndEvent = defineSocketEvent({
  name: 'score:update',
  payload: entryParamsSchema.extend(submitEnd.body.shape),
  response: emptyResponseSchema,
});

export const disputeArrowEvent = defineSocketEvent({
  name: 'arrow:dispute',
  payload: entryParamsSchema.extend(disputeArrow.body.shape),
  response: emptyResponseSchema,
});

export const resolveArrowEvent = defineSocketEvent({
  name: 'arrow:resolve',
  payload: entryParamsSchema.extend(resolveArrow.body.shape),
  response: emptyResponseSchema,
});
