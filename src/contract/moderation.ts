import { z } from 'zod';
import { emptyResponseSchema, idSchema } from './common';
import { defineRoute } from './route';

export const REPORT_REASONS = [
  'childSafety',
  'harassment',
  'sexual',
  'violence',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportTargetSchema = z.object({
  kind: z.enum(['post', 'story', 'comment', 'person']),
  id: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const createReport = defineRoute({
  method: 'POST',
  path: '/reports',
  summary: 'Report a person, or report content and hide it from the caller',
  body: z.object({
    target: reportTargetSchema,
    reason: z.enum(REPORT_REASONS),
  }),
  response: emptyResponseSchema,
});

export const acceptTerms = defineRoute({
  method: 'PUT',
  path: '/me/terms',
  summary:
    'Accept the community terms, which posts, stories and comments require',
  response: emptyResponseSchema,
});
