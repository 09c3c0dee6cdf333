import { z } from 'zod';
import {
  ARROW_SOURCES,
  BOW_TYPES,
  DISTANCE_UNITS,
  MAX_END_COUNT,
  SESSION_ORIGINS,
  type Session,
} from '../archery/session';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from './common';

export const SESSION_LIMITS = {
  maxStages: 60,
  maxEnds: MAX_END_COUNT,
  maxArrowsPerEnd: 24,
  maxDistance: 400,
  maxShaftMm: 15,
  maxNotesLength: 5000,
} as const;

const coordinateSchema = z.number().min(-100).max(100).nullable();
const distanceSchema = z.number().positive().max(SESSION_LIMITS.maxDistance);
const countSchema = z.int().min(0).max(100_000);

export const arrowSchema = z.object({
  value: z.int().min(0).max(20),
  isX: z.boolean(),
  x: coordinateSchema,
  y: coordinateSchema,
  spot: z.int().min(0).max(4).nullable(),
  source: z.enum(ARROW_SOURCES),
});

const endSchema = z.object({
  stageIndex: z.int().min(0),
  isSighter: z.boolean(),
  confirmed: z.boolean(),
  arrows: z.array(arrowSchema).max(SESSION_LIMITS.maxArrowsPerEnd),
  isSightMovedAfter: z.boolean().optional(),
});

export const stageSchema = z.object({
  faceCode: createRequiredTextSchema(40),
  distance: distanceSchema.nullable(),
  unit: z.enum(DISTANCE_UNITS),
  arrowsPerEnd: z.int().min(1).max(SESSION_LIMITS.maxArrowsPerEnd),
  plannedEnds: z.int().min(1).max(SESSION_LIMITS.maxEnds),
  walkUpDistances: z
    .array(distanceSchema)
    .max(SESSION_LIMITS.maxArrowsPerEnd)
    .optional(),
});

export const sessionSchema = z.object({
  id: idSchema,
  origin: z.enum(SESSION_ORIGINS),
  bowType: z.enum(BOW_TYPES),
  bowSetupId: idSchema.nullable(),
  shaftMm: z.number().positive().max(SESSION_LIMITS.maxShaftMm).nullable(),
  roundCode: createRequiredTextSchema(60).nullable(),
  title: createRequiredTextSchema(120).nullable(),
  stages: z.array(stageSchema).max(SESSION_LIMITS.maxStages),
  ends: z.array(endSchema).max(SESSION_LIMITS.maxEnds),
  declaredScore: z
    .object({
      total: countSchema,
      hitCount: countSchema.nullable(),
      goldCount: countSchema.nullable(),
      xCount: countSchema.nullable(),
    })
    .nullable(),
  guest: z
    .object({ name: createRequiredTextSchema(60), hostSessionId: idSchema })
    .nullable(),
  notes: createTextSchema(SESSION_LIMITS.maxNotesLength),
  shotDate: dateSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
}) satisfies z.ZodType<Session>;
