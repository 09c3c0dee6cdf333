import { z } from 'zod';
import { invitationSchema } from './clubJoining';
import {
  CLUB_LIMITS,
  CLUB_ROLES,
  clubParamsSchema,
  createdResponseSchema,
  searchQuerySchema,
  teamDetailsSchema,
  type ClubRole,
} from './clubs';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  emptyResponseSchema,
  idSchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';

export const memberParamsSchema = clubParamsSchema.extend({
  memberId: idSchema,
});
export const memberQuerySchema = searchQuerySchema.extend({
  teamId: idSchema.optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

function isEmailAddress(text: string): boolean {
  return z.regexes.unicodeEmail.test(text) && /@.+\../.test(text);
}

/** An unknown value is the empty string. */
const contactSchema = z.object({
  email: createTextSchema(120)
    .trim()
    .refine(email => email === '' || isEmailAddress(email)),
  phone: createTextSchema(40).trim(),
  membershipNumber: createTextSchema(40).trim(),
});

export const memberDetailsSchema = contactSchema.extend({
  name: createRequiredTextSchema(80),
  role: z.enum(CLUB_ROLES),
  teamId: idSchema.nullable(),
});
export type MemberDetails = z.infer<typeof memberDetailsSchema>;

export const EMPTY_MEMBER_DETAILS: MemberDetails = {
  name: '',
  email: '',
  phone: '',
  membershipNumber: '',
  role: 'athlete',
  teamId: null,
};

/** What every member may see of another. */
export const memberSchema = z.object({
  id: idSchema,
  /** Null for a member without an account. */
  userId: idSchema.nullable(),
  name: z.string(),
  role: z.enum(CLUB_ROLES),
  teamId: idSchema.nullable(),
  /** Whether this club has verified the member. */
  isVerified: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const listMembers = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/members',
  summary: 'List members by name (member)',
  params: clubParamsSchema,
  query: memberQuerySchema,
  response: createPageSchema(memberSchema),
});

export const getRoster = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/roster',
  summary: 'Get every member, for pickers and offline use (admin, coach)',
  params: clubParamsSchema,
  response: z.object({ members: z.array(memberSchema) }),
});

const memberRecordSchema = memberSchema.extend({
  isOwner: z.boolean(),
  joinedAt: timestampSchema,
  /** Null unless the caller is an admin or this member. */
  contact: contactSchema.nullable(),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

export const getMember = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/members/:memberId',
  summary: 'Get one member (member)',
  params: memberParamsSchema,
  response: memberRecordSchema,
});

export const addMember = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/members',
  summary: 'Add a member who has no account (admin)',
  params: clubParamsSchema,
  body: memberDetailsSchema,
  response: createdResponseSchema,
});

export const updateMember = defineRoute({
  method: 'PATCH',
  path: '/clubs/:clubId/members/:memberId',
  summary: "Change a member's details, role or team (admin)",
  params: memberParamsSchema,
  body: memberDetailsSchema.partial(),
  response: emptyResponseSchema,
});

export const removeMember = defineRoute({
  method: 'DELETE',
  path: '/clubs/:clubId/members/:memberId',
  summary: 'Remove a member; their dues and attendance are kept (admin)',
  params: memberParamsSchema,
  response: emptyResponseSchema,
});

export const inviteMember = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/members/:memberId/invitation',
  summary: 'Create a personal code for a member without an account (admin)',
  params: memberParamsSchema,
  response: invitationSchema,
});

export const linkMember = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/members/:memberId/link',
  summary:
    'Merge a member without an account into the entry under which the same person joined (admin)',
  params: memberParamsSchema,
  body: z.object({ accountMemberId: idSchema }),
  response: emptyResponseSchema,
});

export const VERIFIABLE_ROLES: readonly ClubRole[] = ['athlete', 'coach'];

export const setMemberVerification = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId/members/:memberId/verification',
  summary: 'Verify an athlete or coach, or undo it (admin of a verified club)',
  params: memberParamsSchema,
  body: z.object({ isVerified: z.boolean() }),
  response: emptyResponseSchema,
});

export const importedMemberSchema = memberDetailsSchema
  .omit({ teamId: true })
  .extend({ teamName: teamDetailsSchema.shape.name.nullable() });
export type ImportedMember = z.infer<typeof importedMemberSchema>;

const importPlanSchema = z.object({
  /** Indexes into the request's `members` of those who are not in the club yet. */
  newIndexes: z.array(z.int()),
  newTeamNames: z.array(z.string()),
});
export type ImportPlan = z.infer<typeof importPlanSchema>;

export const importMembers = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/member-imports',
  summary: 'Add the listed people who are not members yet (admin)',
  params: clubParamsSchema,
  body: z.object({
    members: z.array(importedMemberSchema).max(CLUB_LIMITS.maxImportRows),
    /** True reports the plan and changes nothing. */
    isPreview: z.boolean(),
  }),
  response: importPlanSchema,
});
