import { z } from 'zod';
import {
  ASSIGNMENT_KINDS,
  ASSIGNMENT_STATUSES,
} from '../archery/club/assignment';
import { isRoundCode, maxScore, roundByCode } from '../archery/rounds';
import { memberQuerySchema, memberSchema } from './clubMembers';
import { clubParamsSchema, createdResponseSchema } from './clubs';
import {
  createPageSchema,
  createTextSchema,
  emptyResponseSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';

const assignmentParamsSchema = clubParamsSchema.extend({
  assignmentId: idSchema,
});

const assignmentFieldsSchema = z.object({
  /** Exactly one of `memberId` and `teamId` is set. */
  memberId: idSchema.nullable(),
  teamId: idSchema.nullable(),
  kind: z.enum(ASSIGNMENT_KINDS),
  target: z.int().min(1).max(100_000),
  /** Set exactly when `kind` is `roundScore`. */
  roundCode: z.string().max(60).nullable(),
  note: createTextSchema(500).trim(),
  startsAt: timestampSchema,
  dueAt: timestampSchema,
});
export type AssignmentDetails = z.infer<typeof assignmentFieldsSchema>;

function checkAssignment(
  assignment: AssignmentDetails,
  context: z.RefinementCtx,
): void {
  const { memberId, teamId, kind, roundCode, target } = assignment;
  const rejectField = (name: keyof AssignmentDetails): void =>
    context.addIssue({ code: 'custom', path: [name], input: assignment[name] });

  if ((memberId === null) === (teamId === null)) {
    rejectField('memberId');
  }
  if (Date.parse(assignment.dueAt) <= Date.parse(assignment.startsAt)) {
    rejectField('dueAt');
  }
  if (kind === 'arrowCount' && roundCode === null) {
    return;
  }
  if (kind === 'arrowCount' || roundCode === null || !isRoundCode(roundCode)) {
    return rejectField('roundCode');
  }
  const maximum = maxScore(roundByCode(roundCode));
  if (target > maximum) {
    context.addIssue({
      code: 'too_big',
      origin: 'number',
      inclusive: true,
      maximum,
      path: ['target'],
    });
  }
}

export const assignmentDetailsSchema =
  assignmentFieldsSchema.superRefine(checkAssignment);

const assigneeSchema = z.object({
  memberId: idSchema,
  userId: idSchema,
  name: z.string(),
  /** Arrows shot, or the best score on the round. */
  progress: z.int(),
  status: z.enum(ASSIGNMENT_STATUSES),
});
export type Assignee = z.infer<typeof assigneeSchema>;

const assignmentSchema = assignmentFieldsSchema.extend({
  id: idSchema,
  /** Null for a deleted account. */
  coachName: z.string().nullable(),
  /** Everyone for an admin or coach; otherwise only the caller. */
  assignees: z.array(assigneeSchema),
  /** Done once everyone in `assignees` is. */
  status: z.enum(ASSIGNMENT_STATUSES),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const listAssignments = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/assignments',
  summary:
    "List assignments, latest due first: all for an admin or coach, otherwise the caller's own",
  params: clubParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(assignmentSchema),
});

export const getAssignment = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/assignments/:assignmentId',
  summary: 'Get an assignment with its progress (admin, coach, assignee)',
  params: assignmentParamsSchema,
  response: assignmentSchema,
});

export const createAssignment = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/assignments',
  summary: 'Set an assignment for a member or a team (admin, coach)',
  params: clubParamsSchema,
  body: assignmentDetailsSchema,
  response: createdResponseSchema,
});

export const deleteAssignment = defineRoute({
  method: 'DELETE',
  path: '/clubs/:clubId/assignments/:assignmentId',
  summary: 'Delete an assignment (admin, coach)',
  params: assignmentParamsSchema,
  response: emptyResponseSchema,
});

/** How far back each squad figure looks, today included. */
export const SQUAD_WINDOW_WEEKS = {
  attendance: 12,
  volume: 4,
  scores: 52,
} as const;

const squadAthleteSchema = memberSchema.extend({
  /** Unmarked and canceled dates are left out. */
  attendance: z.object({ presentCount: z.int(), markedCount: z.int() }),
  arrowCount: z.int(),
  /** The round and bow that the athlete shot most often. */
  mainRound: z
    .object({
      roundCode: z.string(),
      bestScore: z.int(),
      /** Up to six, oldest first. */
      recentScores: z.array(z.int()),
    })
    .nullable(),
});
export type SquadAthlete = z.infer<typeof squadAthleteSchema>;

export const listSquad = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/squad',
  summary: "List athletes' attendance, volume and scores (admin, coach)",
  params: clubParamsSchema,
  query: memberQuerySchema,
  response: createPageSchema(squadAthleteSchema),
});
