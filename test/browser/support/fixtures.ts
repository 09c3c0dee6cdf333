import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  signInAccount,
  type AccountClient,
} from '../../../dev/server/apiClient';
import type { DevServer } from '../../../dev/server/startDevServer';
import type { Profile } from '../../../src/contract/users';
import { Phone, type PhoneOptions } from './phone';
import { runWithServer } from './testServer';

interface Fixtures {
  /** The server's clock runs in real time, plus this offset. */
  serverClock: { offsetMs: number };
  /** The real server on a database of its own. */
  server: DevServer;
  /** Creates an account with a complete profile and returns its API client. */
  createAccount(profile?: Partial<Profile>): Promise<AccountClient>;
  /** Launches the app on a new device, signed in to `account` if one is given. */
  openPhone(
    account?: { identityToken: string },
    options?: PhoneOptions,
  ): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
  serverClock: ({}, provideFixture) => provideFixture({ offsetMs: 0 }),

  server: ({ serverClock }, provideFixture) =>
    runWithServer(
      provideFixture,
      () => new Date(Date.now() + serverClock.offsetMs),
    ),

  createAccount: ({ server }, provideFixture) =>
    provideFixture(profile =>
      signInAccount(server.url, randomUUID(), {
        displayName: 'Test Archer',
        ...profile,
      }),
    ),

  async openPhone({ browser, server }, provideFixture) {
    const phones: Phone[] = [];
    await provideFixture(async (account, options) => {
      const phone = await Phone.create(
        browser,
        process.env.LINECUTTER_APP_URL!,
        server.url,
        options,
      );
      phones.push(phone);
      await phone.launchApp();
      if (account) {
        await phone.signIn(account.identityToken);
      }
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(phones.flatMap(phone => phone.pageErrors)).toEqual([]);
  },
});

export { expect };
