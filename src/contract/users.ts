import { z } from 'zod';
import { AGE_GROUPS, GENDERS } from '../archery/category';
import { BOW_TYPES } from '../archery/session';
import { createRequiredTextSchema, idSchema, timestampSchema } from './common';
import { defineRoute } from './route';

export const LANGUAGES = [
  'en',
  'tr',
  'ko',
  'ja',
  'zh',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'ru',
  'id',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const AUTH_PROVIDERS = ['apple', 'google'] as const;
export type AuthProvider = (typeof AUTH_PROVIDERS)[number];

/** A label on the profile; it grants no permission. */
export const USER_ROLES = ['athlete', 'coach', 'referee', 'club'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const categoryDetailsSchema = z.object({
  gender: z.enum(GENDERS),
  ageGroup: z.enum(AGE_GROUPS),
  isLongbow: z.boolean(),
});

/** The fields that a user may edit. */
export const profileSchema = z.object({
  displayName: createRequiredTextSchema(60),
  role: z.enum(USER_ROLES),
  bowType: z.enum(BOW_TYPES),
  language: z.enum(LANGUAGES),
  isMinor: z.boolean(),
  isPrivate: z.boolean(),
  /** Optional, for Archery GB classes. Only the owner sees it. */
  category: categoryDetailsSchema.nullable(),
  /** Rounded to 0.01°. Null opts out of Discover. */
  locationGeo: z
    .object({
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
    })
    .nullable(),
  permissionsAsked: z.object({
    camera: z.boolean(),
    photos: z.boolean(),
    mic: z.boolean(),
  }),
});
export type Profile = z.infer<typeof profileSchema>;

/** A user as their own account sees them. */
export const userSchema = profileSchema.extend({
  id: idSchema,
  /** Empty until profile setup when the provider sent no name. */
  displayName: z.string(),
  authProvider: z.enum(AUTH_PROVIDERS),
  /** Set by the first profile update that includes `displayName`. */
  isProfileComplete: z.boolean(),
  verified: z.boolean(),
  verifiedByClubId: idSchema.nullable(),
  isPro: z.boolean(),
  proExpiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const getCurrentUser = defineRoute({
  method: 'GET',
  path: '/me',
  summary: "Get the caller's account",
  response: userSchema,
});

export const updateProfile = defineRoute({
  method: 'PATCH',
  path: '/me',
  summary: "Update fields of the caller's profile",
  body: profileSchema.partial(),
  response: userSchema,
});
