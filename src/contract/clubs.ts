import { z } from 'zod';
import { CURRENCIES } from '../archery/club/money';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  emptyResponseSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import { defineRoute } from './route';

export const CLUB_ROLES = ['admin', 'coach', 'athlete', 'referee'] as const;
export type ClubRole = (typeof CLUB_ROLES)[number];

/** The roles that run the calendar and assignments, and see members' sessions and attendance. */
export const STAFF_ROLES: readonly ClubRole[] = ['admin', 'coach'];

export function isStaffRole(role: ClubRole): boolean {
  return STAFF_ROLES.includes(role);
}

export const CLUB_LIMITS = {
  /** Memberships and open requests together. */
  maxClubsPerUser: 20,
  maxMembers: 5000,
  maxTeams: 200,
  maxCurrentEvents: 500,
  maxImportRows: 2000,
} as const;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const clubParamsSchema = z.object({ clubId: idSchema });
export const createdResponseSchema = z.object({ id: idSchema });
export const searchQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(60).optional(),
});

/** YYYY-MM. */
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

export const clubDetailsSchema = z.object({
  name: createRequiredTextSchema(80),
  currency: z.enum(CURRENCIES),
  timeZone: z.string().max(60).refine(isTimeZone, 'must be an IANA time zone'),
});
export type ClubDetails = z.infer<typeof clubDetailsSchema>;

/** What anyone who is signed in may see of a club. */
export const publicClubSchema = z.object({
  id: idSchema,
  name: z.string(),
  verified: z.boolean(),
  memberCount: z.int(),
});
export type PublicClub = z.infer<typeof publicClubSchema>;

export const teamDetailsSchema = z.object({
  name: createRequiredTextSchema(40),
});
const teamSchema = z.object({ id: idSchema, name: z.string() });
export type Team = z.infer<typeof teamSchema>;

/** A club as one of its members sees it. */
const clubSchema = publicClubSchema.extend({
  currency: z.enum(CURRENCIES),
  timeZone: z.string(),
  teams: z.array(teamSchema),
  /** The next four describe the caller. */
  memberId: idSchema,
  role: z.enum(CLUB_ROLES),
  teamId: idSchema.nullable(),
  isOwner: z.boolean(),
  /** Null and 0 unless the caller is an admin. */
  invitationCode: z.string().nullable(),
  requestCount: z.int(),
});
export type Club = z.infer<typeof clubSchema>;

export const listMyClubs = defineRoute({
  method: 'GET',
  path: '/me/clubs',
  summary: "List the caller's clubs, and those that the caller asked to join",
  response: z.object({
    clubs: z.array(clubSchema),
    requestedClubs: z.array(publicClubSchema),
  }),
});

export const searchClubs = defineRoute({
  method: 'GET',
  path: '/clubs',
  summary: 'Search clubs by name',
  query: searchQuerySchema,
  response: createPageSchema(publicClubSchema),
});

export const createClub = defineRoute({
  method: 'POST',
  path: '/clubs',
  summary: 'Create a club, with the caller as its owner and admin',
  body: clubDetailsSchema,
  response: clubSchema,
});

export const updateClub = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId',
  summary: "Change a club's name, currency or time zone (admin)",
  params: clubParamsSchema,
  body: clubDetailsSchema,
  response: emptyResponseSchema,
});

export const deleteClub = defineRoute({
  method: 'DELETE',
  path: '/clubs/:clubId',
  summary: 'Delete a club in which nobody else has an account (owner)',
  params: clubParamsSchema,
  response: emptyResponseSchema,
});

export const transferClub = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId/owner',
  summary: 'Hand the club over to a member who has an account (owner)',
  params: clubParamsSchema,
  body: z.object({ memberId: idSchema }),
  response: emptyResponseSchema,
});

const teamParamsSchema = clubParamsSchema.extend({ teamId: idSchema });

export const listTeams = defineRoute({
  method: 'GET',
  path: '/clubs/:clubId/teams',
  summary: 'List teams with their sizes (member)',
  params: clubParamsSchema,
  response: z.object({
    teams: z.array(teamSchema.extend({ memberCount: z.int() })),
  }),
});

export const createTeam = defineRoute({
  method: 'POST',
  path: '/clubs/:clubId/teams',
  summary: 'Create a team (admin)',
  params: clubParamsSchema,
  body: teamDetailsSchema,
  response: createdResponseSchema,
});

export const renameTeam = defineRoute({
  method: 'PUT',
  path: '/clubs/:clubId/teams/:teamId',
  summary: 'Rename a team (admin)',
  params: teamParamsSchema,
  body: teamDetailsSchema,
  response: emptyResponseSchema,
});

export const deleteTeam = defineRoute({
  method: 'DELETE',
  path: '/clubs/:clubId/teams/:teamId',
  summary: 'Delete a team that has no events or assignments (admin)',
  params: teamParamsSchema,
  response: emptyResponseSchema,
});
