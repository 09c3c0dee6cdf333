import type { Locator } from '@playwright/test';
import { drawRange } from '../../../dev/demo/pictures/landscapes';
import { renderJpeg } from '../../../dev/demo/pictures/svg';
import {
  createSocialClient,
  type SocialClient,
} from '../../../dev/server/socialClient';
import type { Profile } from '../../../src/contract/users';
import { test as base, expect } from './fixtures';
import type { Phone } from './phone';

interface SocialFixtures {
  /** Creates an account that has accepted the community terms. */
  createArcher(
    displayName: string,
    profile?: Partial<Profile>,
  ): Promise<SocialClient>;
  openFeed(account: { identityToken: string }): Promise<Phone>;
}

export const test = base.extend<SocialFixtures>({
  createArcher: ({ server, createAccount }, provideFixture) =>
    provideFixture(async (displayName, profile) =>
      createSocialClient(
        server.url,
        await createAccount({ displayName, ...profile }),
      ),
    ),

  openFeed: ({ openPhone }, provideFixture) =>
    provideFixture(async account => {
      const phone = await openPhone(account);
      await phone.openTab('Feed');
      return phone;
    }),
});

export async function createPhotoFile() {
  return {
    name: 'range.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderJpeg(drawRange('day')),
  };
}

/** Taps the button, grants the first-use permission and answers the picker. */
export function chooseFile(
  phone: Phone,
  buttonName: string | RegExp,
  file: Parameters<Phone['pickFile']>[0],
) {
  return phone.pickFile(file, async () => {
    await phone.tapButton(buttonName);
    await phone.answerDialog('Allow');
  });
}

/** Opens the last "More actions" menu on the screen and taps an action. */
export async function selectMenuAction(phone: Phone, actionName: string) {
  await phone.getButton('More actions').last().click();
  await phone.tapButton(actionName);
}

export async function openSettingsRow(phone: Phone, rowName: string) {
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
  await phone.tapButton(rowName);
}

export function expectLoadedImage(image: Locator, width: number) {
  return expect(image).toHaveJSProperty('naturalWidth', width);
}

export { expect };
