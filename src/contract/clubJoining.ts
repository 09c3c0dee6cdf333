import { z } from 'zod';
import { clubParamsSchema, publicClubSchema } from './clubs';
import {
  createPageSchema,
  createRequiredTextSchema,
  emptyResponseSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';

/** Letter case, spaces and hyphens in `code` are ignored. */
export const invitationSchema = z.object({
  code: createRequiredTextSchema(30),
});

export const previewInvitation = defineRoute({
  method: 'POST',
  path: '/club-invitations/preview',
  summary: 'Show where an invitation code leads, without joining',
  body: invitationSchema,
  response: z.object({
    club: publicClubSchema,
    /** The register entry that a personal code links to. */
    memberName: z.string().nullable(),
  }),
});

export const acceptInvitation = defineRoute({
  method: 'POST',
  path: '/club-invitations/accept',
  summary: "Join with a club's code or a personal code",
  body: invitationSchema,
  response: z.object({ clubId: idSchema, memberId: idSchema }),
});

export const renewInvitationCode = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/invitation',
  summary: "Replace the club's invitation code (admin)",
  params: clubParamsSchema,
  response: invitationSchema,
});

export const requestToJoin = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId/request',
  summary: 'Ask to join a club',
  params: clubParamsSchema,
  response: emptyResponseSchema,
});

export const withdrawJoinRequest = defineRoute({
  method: 'DELETE',
  path: '/clubs/:clubId/request',
  summary: "Withdraw the caller's request to join",
  params: clubParamsSchema,
  response: emptyResponseSchema,
});

const joinRequestSchema = z.object({
  userId: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
});

export const listJoinRequests = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/requests',
  summary: 'List requests to join, oldest first (admin)',
  params: clubParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(joinRequestSchema),
});

export const answerJoinRequest = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId/requests/:userId',
  summary: 'Approve or decline a request to join (admin)',
  params: clubParamsSchema.extend({ userId: idSchema }),
  body: z.object({ isApproved: z.boolean() }),
  response: emptyResponseSchema,
});

export const leaveClub = defineRoute({
  method: 'DELETE',
  path: '/clubs/:clubId/membership',
  summary: 'Leave a club (any member but the owner)',
  params: clubParamsSchema,
  response: emptyResponseSchema,
});
