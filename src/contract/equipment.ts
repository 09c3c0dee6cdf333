import { z } from 'zod';
import type { BowSetup } from '../archery/equipment';
import { BOW_TYPES, DISTANCE_UNITS } from '../archery/session';
import {
  createRequiredTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
} from './common';
import { defineRoute } from './route';
import { SESSION_LIMITS } from './sessionSchema';

export const EQUIPMENT_LIMITS = { maxSetups: 30, maxSightMarks: 60 } as const;

/** The lower bounds catch a length typed in another unit. */
export const bowSetupDetailsSchema = z.object({
  name: createRequiredTextSchema(60),
  bowType: z.enum(BOW_TYPES),
  shaftMm: z.number().min(3).max(SESSION_LIMITS.maxShaftMm).nullable(),
  eyeToSightCm: z.number().min(40).max(150).nullable(),
});

const markedDistanceSchema = z.object({
  distance: z.number().min(1).max(SESSION_LIMITS.maxDistance),
  unit: z.enum(DISTANCE_UNITS),
});

export const sightMarkSchema = markedDistanceSchema.extend({
  reading: z.number().min(-1000).max(1000),
});

export const bowSetupSchema = bowSetupDetailsSchema.extend({
  id: idSchema,
  sightMarks: z.array(sightMarkSchema).max(EQUIPMENT_LIMITS.maxSightMarks),
}) satisfies z.ZodType<BowSetup>;

export const listBowSetups = defineRoute({
  method: 'GET',
  path: '/bow-setups',
  summary: "List the caller's set-ups with their sight marks",
  response: z.object({ setups: z.array(bowSetupSchema) }),
});

export const putBowSetup = defineRoute({
  method: 'PUT',
  path: '/bow-setups/:id',
  summary: 'Create a set-up or replace its details; its sight marks are kept',
  params: idParamsSchema,
  body: bowSetupDetailsSchema,
  response: emptyResponseSchema,
});

export const deleteBowSetup = defineRoute({
  method: 'DELETE',
  path: '/bow-setups/:id',
  summary: 'Delete a set-up and its sight marks',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

/** Marks are written one at a time, so that two offline devices keep each other's marks. */
export const putSightMark = defineRoute({
  method: 'PUT',
  path: '/bow-setups/:id/sight-marks',
  summary: 'Set the sight mark for one distance',
  params: idParamsSchema,
  body: sightMarkSchema,
  response: emptyResponseSchema,
});

export const deleteSightMark = defineRoute({
  method: 'DELETE',
  path: '/bow-setups/:id/sight-marks',
  summary: 'Delete the sight mark for one distance',
  params: idParamsSchema,
  body: markedDistanceSchema,
  response: emptyResponseSchema,
});
