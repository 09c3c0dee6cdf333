import type { Generated, Selectable } from 'kysely';
import type { BowType } from '../../src/archery/session';
import type {
  AuthProvider,
  Language,
  Profile,
  UserRole,
} from '../../src/contract/users';

export interface UsersTables {
  users: {
    id: Generated<string>;
    authProvider: AuthProvider;
    authSubject: string;
    displayName: Generated<string>;
    role: Generated<UserRole>;
    bowType: Generated<BowType>;
    language: Generated<Language>;
    isMinor: Generated<boolean>;
    isPrivate: Generated<boolean>;
    category: Profile['category'];
    isProfileComplete: Generated<boolean>;
    /** Degrees, rounded to 0.01. Both are null or neither is. */
    latitude: number | null;
    longitude: number | null;
    permissionsAsked: Generated<Profile['permissionsAsked']>;
    /** The user is verified while this is set. */
    verifiedByClubId: string | null;
    proExpiresAt: string | null;
    suspendedAt: string | null;
    createdAt: string;
  };
}

export type UserRow = Selectable<UsersTables['users']>;
