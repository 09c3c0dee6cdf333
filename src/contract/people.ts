import { z } from 'zod';
import { idSchema } from './common';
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
