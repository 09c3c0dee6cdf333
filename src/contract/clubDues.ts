import { z } from 'zod';
import { DUE_CHANGE_KINDS } from '../archery/club/dues';
import { memberParamsSchema, memberQuerySchema } from './clubMembers';
import { CLUB_LIMITS, clubParamsSchema, monthSchema } from './clubs';
import {
  createPageSchema,
  emptyResponseSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';

/** In minor units of the club's currency. */
export const amountSchema = z.int().min(0).max(10_000_000_000);

const periodBalanceSchema = z.object({
  period: monthSchema,
  amount: z.int(),
  paidAmount: z.int(),
});
export type PeriodBalance = z.infer<typeof periodBalanceSchema>;

const dueSchema = periodBalanceSchema.extend({ changeIds: z.array(idSchema) });
const periodParamsSchema = clubParamsSchema.extend({ period: monthSchema });

/** Null for a deleted account. */
const ledgerNameSchema = z.string().nullable();

const duesSummarySchema = z.object({
  /** Oldest first. */
  periods: z.array(periodBalanceSchema),
  /** What is owed for periods before the club's current month. */
  arrearsAmount: z.int(),
});
export type DuesSummary = z.infer<typeof duesSummarySchema>;

export const getDuesSummary = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/due-periods',
  summary: "Get the club's totals for each period (admin)",
  params: clubParamsSchema,
  response: duesSummarySchema,
});

const billSchema = z.object({
  amount: amountSchema,
  /** Replaces `amount` for a team's members. Nobody is billed an amount of 0. */
  teamAmounts: z
    .array(z.object({ teamId: idSchema, amount: amountSchema }))
    .max(CLUB_LIMITS.maxTeams),
});
export type Bill = z.infer<typeof billSchema>;

export const billMembers = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId/due-periods/:period',
  summary: 'Bill every member who has no bill for the period yet (admin)',
  params: periodParamsSchema,
  body: billSchema,
  response: z.object({ billedCount: z.int(), billedAmount: z.int() }),
});

export const cancelUnpaidBills = defineRoute({
  method: 'DELETE',
  path: '/clubs/:clubId/due-periods/:period',
  summary: "Cancel the period's bills that have no payment (admin)",
  params: periodParamsSchema,
  response: z.object({ canceledCount: z.int() }),
});

export const DUES_FILTERS = ['all', 'owing', 'arrears'] as const;
export type DuesFilter = (typeof DUES_FILTERS)[number];

const duesQuerySchema = memberQuerySchema.extend({
  /** The range of periods in each row's `dues`. */
  from: monthSchema,
  to: monthSchema,
  filter: z.enum(DUES_FILTERS).default('all'),
});
export type DuesQuery = z.infer<typeof duesQuerySchema>;

const memberDuesSchema = z.object({
  id: idSchema,
  name: ledgerNameSchema,
  hasLeft: z.boolean(),
  /** Newest first. */
  dues: z.array(dueSchema),
  /** Over all periods. */
  owedAmount: z.int(),
});
export type MemberDues = z.infer<typeof memberDuesSchema>;

export const listDues = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/dues',
  summary: 'List the dues table by member (admin)',
  params: clubParamsSchema,
  query: duesQuerySchema,
  response: createPageSchema(memberDuesSchema),
});

export const getMemberDues = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/members/:memberId/dues',
  summary: "Get a member's dues (admin, or that member)",
  params: memberParamsSchema,
  response: memberDuesSchema,
});

export const changeDue = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/members/:memberId/dues/:period',
  summary: "Set a member's bill, or record or clear payments (admin)",
  params: memberParamsSchema.extend({ period: monthSchema }),
  body: z.object({
    id: idSchema,
    kind: z.enum(DUE_CHANGE_KINDS),
    amount: amountSchema,
  }),
  response: emptyResponseSchema,
});

const DUE_LOG_KINDS = [...DUE_CHANGE_KINDS, 'bill', 'cancelBill'] as const;
export type DueLogKind = (typeof DUE_LOG_KINDS)[number];

const dueLogEntrySchema = z.object({
  id: z.int(),
  memberName: ledgerNameSchema,
  actorName: ledgerNameSchema,
  period: monthSchema,
  kind: z.enum(DUE_LOG_KINDS),
  /** The bill, or the payments that the change added or cleared. */
  amount: z.int(),
  createdAt: timestampSchema,
});
export type DueLogEntry = z.infer<typeof dueLogEntrySchema>;

export const listDueLog = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/due-changes',
  summary:
    'List who changed what, newest first (admin, or the member named by `memberId`)',
  params: clubParamsSchema,
  query: pageQuerySchema.extend({ memberId: idSchema.optional() }),
  response: createPageSchema(dueLogEntrySchema),
});

const exportedDueSchema = periodBalanceSchema.extend({
  name: ledgerNameSchema,
  membershipNumber: z.string(),
  email: z.string(),
  teamName: z.string().nullable(),
});
export type ExportedDue = z.infer<typeof exportedDueSchema>;

export const exportDues = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/dues-export',
  summary: 'Get every bill, by member and period (admin)',
  params: clubParamsSchema,
  response: z.object({ dues: z.array(exportedDueSchema) }),
});
