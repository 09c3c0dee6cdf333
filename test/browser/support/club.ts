import { readFile } from 'node:fs/promises';
import type { AccountClient } from '../../../dev/server/apiClient';
import { setUpClub, type ClubSetup } from '../../../dev/server/clubSetup';
import { expect, test as base } from './fixtures';
import type { Phone, PhoneOptions } from './phone';

interface ClubFixtures {
  /** Ashdown Bowmen, whose only member is its owner, Helen Marsh. */
  club: ClubSetup & { owner: AccountClient; params: { clubId: string } };
  openClubTab(
    account: { identityToken: string },
    options?: PhoneOptions,
  ): Promise<Phone>;
}

export const test = base.extend<ClubFixtures>({
  async club({ createAccount }, provideFixture) {
    const owner = await createAccount({ displayName: 'Helen Marsh' });
    const club = await setUpClub(owner);
    await provideFixture({ ...club, owner, params: { clubId: club.clubId } });
  },

  openClubTab: ({ openPhone }, provideFixture) =>
    provideFixture(async (account, options) => {
      const phone = await openPhone(account, options);
      await phone.openTab('Club');
      return phone;
    }),
});

export async function tapMenuAction(phone: Phone, label: string) {
  await phone.tapButton('More actions');
  await phone.tapButton(label);
}

export async function expectFigures(
  phone: Phone,
  figures: Record<string, string>,
) {
  for (const [label, value] of Object.entries(figures)) {
    await expect(phone.getByRole('group', `${label}: ${value}`)).toBeVisible();
  }
}

/** Resolves to the text that `share` hands to the share sheet. */
export async function readSharedText(phone: Phone, share: () => Promise<void>) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    share(),
  ]);
  return readFile(await download.path(), 'utf8');
}

export { expect };
