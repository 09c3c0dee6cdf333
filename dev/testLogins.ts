import type { Profile } from '../src/contract/users';

interface TestLogin extends Pick<Profile, 'displayName' | 'role' | 'bowType'> {
  description: string;
}

/** Demo accounts by identity token. The development server takes the token as the subject. */
export const TEST_LOGINS = {
  athlete: {
    displayName: 'Maya Okafor',
    role: 'athlete',
    bowType: 'recurve',
    description: 'Athlete with a season of scores, Pro',
  },
  beginner: {
    displayName: 'Tom Lindqvist',
    role: 'athlete',
    bowType: 'barebow',
    description: 'Athlete on the free tier',
  },
  coach: {
    displayName: 'Seo-yeon Han',
    role: 'coach',
    bowType: 'recurve',
    description: 'Club coach',
  },
  referee: {
    displayName: 'Emre Kaya',
    role: 'referee',
    bowType: 'traditional',
    description: 'Referee',
  },
  admin: {
    displayName: 'Helen Marsh',
    role: 'club',
    bowType: 'compound',
    description: 'Club admin',
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;
