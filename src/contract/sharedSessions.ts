import { z } from 'zod';
import { BOW_TYPES, DISTANCE_UNITS } from '../archery/session';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import { defineRoute } from './route';
import { sessionSchema } from './sessionSchema';

/** A session as a row of another person's list shows it. */
export const sharedSummarySchema = z.object({
  id: idSchema,
  roundCode: z.string().nullable(),
  title: z.string().nullable(),
  faceCode: z.string().nullable(),
  distance: z.number().nullable(),
  unit: z.enum(DISTANCE_UNITS).nullable(),
  bowType: z.enum(BOW_TYPES),
  shotDate: dateSchema,
  total: z.int(),
  average: z.number().nullable(),
});
export type SharedSummary = z.infer<typeof sharedSummarySchema>;

const countSchema = z.int().nullable();

/** A session as a post or story draws it. */
export const sessionCardSchema = sharedSummarySchema.extend({
  maxTotal: z.int(),
  arrowCount: z.int(),
  xCount: countSchema,
  tenCount: countSchema,
  nineCount: countSchema,
  hitCount: countSchema,
  goldCount: countSchema,
  secondValueCount: countSchema,
  /** Positions on `faceCode`, each from the center of its own spot. */
  marks: z.array(z.object({ x: z.number(), y: z.number() })),
});
export type SessionCardData = z.infer<typeof sessionCardSchema>;

export const listSharedSessions = defineRoute({
  method: 'GET',
  path: '/people/:id/sessions',
  summary: "List a person's finished sessions, latest first",
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(sharedSummarySchema),
});

export const getSharedSession = defineRoute({
  method: 'GET',
  path: '/shared-sessions/:id',
  summary: "Get another person's session, without its notes",
  params: idParamsSchema,
  response: z.object({
    owner: z.object({ id: idSchema, displayName: z.string() }),
    session: sessionSchema.omit({ notes: true, bowSetupId: true }),
  }),
});
