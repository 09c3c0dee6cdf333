import type { Profile } from '../../src/contract/users';
import { signInAccount, type AccountClient } from '../server/apiClient';
import type { DevServer } from '../server/startDevServer';
import { TEST_LOGINS, type TestLoginName } from '../testLogins';

type DemoProfile = Pick<Profile, 'displayName' | 'role' | 'bowType'>;
export type DemoAccount = AccountClient & DemoProfile;

/** What each subject's demo data is built from. */
export interface Demo {
  server: DevServer;
  logins: Record<TestLoginName, DemoAccount>;
  /** Athletes who are not in the sign-in list; their logins are archer-1, archer-2 and so on. */
  archers: DemoAccount[];
}

const ARCHERS: [string, Profile['bowType']][] = [
  ['Lucía Ferrer', 'recurve'],
  ['Kenji Watanabe', 'recurve'],
  ['Priya Raman', 'compound'],
  ['Oliver Pryce', 'recurve'],
  ['Anneke de Wit', 'barebow'],
  ['Marco Bellini', 'compound'],
  ['Zofia Nowak', 'recurve'],
  ['Dimas Saputra', 'recurve'],
  ['Fiona MacLeod', 'traditional'],
  ['Jonas Weber', 'barebow'],
];

export async function createDemoAccounts(server: DevServer): Promise<Demo> {
  async function createAccount(
    identityToken: string,
    profile: DemoProfile,
  ): Promise<DemoAccount> {
    return {
      ...(await signInAccount(server.url, identityToken, profile)),
      ...profile,
    };
  }

  const loginEntries = await Promise.all(
    Object.entries(TEST_LOGINS).map(async ([name, profile]) => [
      name,
      await createAccount(name, profile),
    ]),
  );
  const archers = await Promise.all(
    ARCHERS.map(([displayName, bowType], index) =>
      createAccount(`archer-${index + 1}`, {
        displayName,
        bowType,
        role: 'athlete',
      }),
    ),
  );
  return { server, logins: Object.fromEntries(loginEntries), archers };
}
