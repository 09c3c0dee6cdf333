import { z } from 'zod';
import type { Finding } from '../archery/coach/finding';
import type { Review } from '../archery/coach/review';
import type { SightAdvice } from '../archery/sightAdvice';
import { idParamsSchema, idSchema, timestampSchema } from './common';
import { defineRoute } from './route';
import { stageSchema } from './sessionSchema';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const targetSchema = stageSchema.pick({
  faceCode: true,
  distance: true,
  unit: true,
});

const findingBase = z.object({
  pointsLost: z.number(),
  target: targetSchema.nullable(),
});

const findingSchema = z.discriminatedUnion('kind', [
  findingBase.extend({ kind: z.literal('offCenter'), offsetCm: pointSchema }),
  findingBase.extend({
    kind: z.enum(['verticalSpread', 'horizontalSpread']),
    spreadRatio: z.number(),
  }),
  findingBase.extend({
    kind: z.enum(['fade', 'slowStart']),
    endCount: z.int(),
    phaseAverage: z.number(),
    otherAverage: z.number(),
  }),
  findingBase.extend({
    kind: z.literal('strays'),
    strayCount: z.int(),
    strayAverage: z.number(),
    otherAverage: z.number(),
  }),
  findingBase.extend({ kind: z.literal('drift'), driftCm: pointSchema }),
  findingBase.extend({
    kind: z.enum(['improving', 'declining']),
    sessionCount: z.int(),
    averageChange: z.number(),
  }),
  findingBase.extend({
    kind: z.literal('volumeJump'),
    weekArrowCount: z.int(),
    usualArrowCount: z.int(),
  }),
]) satisfies z.ZodType<Finding>;

const reviewSchema = z.object({
  basis: z.enum(['positions', 'values', 'tooFewArrows', 'course']),
  findings: z.array(findingSchema),
  comparison: z
    .object({
      average: z.number(),
      usualAverage: z.number(),
      sessionCount: z.int(),
    })
    .nullable(),
}) satisfies z.ZodType<Review>;

const sightAdviceSchema = z.discriminatedUnion('verdict', [
  z.object({
    verdict: z.enum(['unknownScale', 'tooFewArrows', 'leave']),
    arrowCount: z.int(),
  }),
  z.object({
    verdict: z.enum(['moveSight', 'moveAim']),
    arrowCount: z.int(),
    offsetCm: pointSchema,
    sightMove: z
      .object({
        moveMm: pointSchema,
        eyeToSightCm: z.number(),
        isEyeToSightAssumed: z.boolean(),
      })
      .nullable(),
    pointsToGain: z.number(),
    plannedArrowCount: z.int(),
  }),
]) satisfies z.ZodType<SightAdvice>;

const replyBase = z.object({
  id: idSchema,
  sessionId: idSchema,
  createdAt: timestampSchema,
});

/** `content` holds figures instead of text, so that a stored reply follows the archer's language. */
export const coachReplySchema = z.discriminatedUnion('kind', [
  replyBase.extend({ kind: z.literal('coach'), content: reviewSchema }),
  replyBase.extend({
    kind: z.literal('sight'),
    content: z.array(
      z.object({ target: targetSchema, advice: sightAdviceSchema }),
    ),
  }),
]);
export type CoachReply = z.infer<typeof coachReplySchema>;

const coachRepliesSchema = z.object({ replies: z.array(coachReplySchema) });

export const askCoach = defineRoute({
  method: 'POST',
  path: '/sessions/:id/coach-replies',
  summary:
    "Review one of the caller's finished sessions, replacing its stored replies (Pro)",
  params: idParamsSchema,
  response: coachRepliesSchema,
});

export const listCoachReplies = defineRoute({
  method: 'GET',
  path: '/sessions/:id/coach-replies',
  summary: "List the stored replies for one of the caller's sessions",
  params: idParamsSchema,
  response: coachRepliesSchema,
});
