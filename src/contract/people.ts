import { z } from 'zod';
import { BOW_TYPES } from '../archery/session';
import {
  createPageSchema,
  createRequiredTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import { defineRoute } from './route';
import { sharedSummarySchema } from './sharedSessions';
import { USER_ROLES } from './users';

/** A user as other people see them in a list. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(USER_ROLES),
  verified: z.boolean(),
  /** A signed media URL; null without a photo or when the caller may not see the profile. */
  photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

const RELATIONSHIPS = ['self', 'none', 'requested', 'following'] as const;
export type Relationship = (typeof RELATIONSHIPS)[number];

export const MAX_FOLLOWING_COUNT = 2000;

const personPageSchema = createPageSchema(personSchema);

const profileDetailsSchema = z.object({
  bowType: z.enum(BOW_TYPES),
  followerCount: z.int(),
  followingCount: z.int(),
  hasStories: z.boolean(),
});
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;

const personProfileSchema = z.object({
  person: personSchema,
  relationship: z.enum(RELATIONSHIPS),
  isPrivate: z.boolean(),
  /** Null for a private account that has not approved the caller. */
  details: profileDetailsSchema.nullable(),
  /** Empty unless the caller may see the person's sessions, as their club's coaches and admins do. */
  recentSessions: z.array(sharedSummarySchema),
});
export type PersonProfile = z.infer<typeof personProfileSchema>;

export const getProfile = defineRoute({
  method: 'GET',
  path: '/people/:id',
  summary: "Get a person's profile",
  params: idParamsSchema,
  response: personProfileSchema,
});

export const searchPeople = defineRoute({
  method: 'GET',
  path: '/people',
  summary: 'Search open accounts by the start of any word of their name',
  query: z.object({ name: createRequiredTextSchema(60) }),
  response: z.object({ people: z.array(personSchema) }),
});

export const getSocialStatus = defineRoute({
  method: 'GET',
  path: '/me/social',
  summary: "Get the caller's follow counts and whether they accepted the terms",
  response: z.object({
    person: personSchema,
    hasAcceptedTerms: z.boolean(),
    followingCount: z.int(),
    followRequestCount: z.int(),
  }),
});

export const setProfilePhoto = defineRoute({
  method: 'PUT',
  path: '/me/photo',
  summary: "Replace or remove the caller's profile photo",
  body: z.object({ mediaId: idSchema.nullable() }),
  response: emptyResponseSchema,
});

const FOLLOW_LISTS = ['followers', 'following', 'requests'] as const;
export type FollowList = (typeof FOLLOW_LISTS)[number];

export const listFollows = defineRoute({
  method: 'GET',
  path: '/people/:id/follows/:list',
  summary:
    "List a person's followers or the people they follow, or the caller's follow requests",
  params: idParamsSchema.extend({ list: z.enum(FOLLOW_LISTS) }),
  query: pageQuerySchema,
  response: personPageSchema,
});

export const followPerson = defineRoute({
  method: 'PUT',
  path: '/me/following/:id',
  summary: 'Follow an open account, or ask to follow a private one',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const unfollowPerson = defineRoute({
  method: 'DELETE',
  path: '/me/following/:id',
  summary: 'Stop following a person, or withdraw the request',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const approveFollower = defineRoute({
  method: 'PUT',
  path: '/me/followers/:id',
  summary: "Approve a person's request to follow the caller",
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const removeFollower = defineRoute({
  method: 'DELETE',
  path: '/me/followers/:id',
  summary: 'Remove a follower, or decline their request',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const listBlockedPeople = defineRoute({
  method: 'GET',
  path: '/me/blocks',
  summary: 'List the people whom the caller has blocked',
  query: pageQuerySchema,
  response: personPageSchema,
});

export const blockPerson = defineRoute({
  method: 'PUT',
  path: '/me/blocks/:id',
  summary: 'Block a person, which also ends following in both directions',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const unblockPerson = defineRoute({
  method: 'DELETE',
  path: '/me/blocks/:id',
  summary: 'Unblock a person',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
