import { createInstance } from 'i18next';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { seedDemoData } from '../../../../dev/demo/seedDemoData';
import { signInAccount } from '../../../../dev/server/apiClient';
import type { DevServer } from '../../../../dev/server/startDevServer';
import { LANGUAGES } from '../../../../src/contract/users';
import english from '../../../../src/i18n/locales/en';
import { expect, test as base } from '../../support/fixtures';
import { runWithServer } from '../../support/testServer';
import { SMALL_VIEWPORT, Tour } from './tour';

/** When set, the tour runs in this language and saves each screen at both sizes in both themes. */
const screenshotLanguage = z
  .enum(LANGUAGES)
  .optional()
  .parse(process.env.TOUR_LANGUAGE);
const language = screenshotLanguage ?? 'en';

/** Playwright cannot run the dynamic imports with which the app loads a translation. */
async function loadTranslation() {
  const translation =
    language === 'en'
      ? english
      : JSON.parse(await readFile(`src/i18n/locales/${language}.json`, 'utf8'));
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    resources: { [language]: { translation } },
  });
  return i18n;
}

export async function signIn(tour: Tour, identityToken: string) {
  await tour.tapControl('account.signInWithApple');
  await tour.phone.fillField('Other login', identityToken);
  await tour.phone.tapButton('Use this login');
}

export async function openSettings(tour: Tour) {
  await tour.openTab('Profile');
  await tour.tapControl('account.settings');
}

async function followSystemTheme(tour: Tour) {
  await openSettings(tour);
  await tour.selectChip('account.appearances.system');
  await tour.goBack();
  await tour.openTab('Train');
}

/** A test fails at its end with the faults of every screen that it inspected. */
export const test = base.extend<{
  startTour(identityToken: string): Promise<Tour>;
}>({
  async startTour({ server, openPhone }, provideFixture) {
    const tours: Tour[] = [];
    await provideFixture(async identityToken => {
      await signInAccount(server.url, identityToken, { language });
      const phone = await openPhone(undefined, {
        viewport: SMALL_VIEWPORT,
        colorScheme: 'dark',
        ...(language !== 'en' && { locale: language }),
      });
      const savesScreenshots = screenshotLanguage !== undefined;
      const tour = new Tour(phone, await loadTranslation(), savesScreenshots);
      tours.push(tour);
      await signIn(tour, identityToken);
      if (savesScreenshots) {
        await followSystemTheme(tour);
      }
      await tour.getControl('button', 'train.newSession').waitFor();
      return tour;
    });

    expect(tours.flatMap(tour => [...tour.faults])).toEqual([]);
  },
});

/** A worker's tests share one server with the demo data, so none may depend on another's writes. */
export const demoTest = test.extend<object, { demoServer: DevServer }>({
  demoServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    ({}, provideFixture) =>
      runWithServer(async server => {
        await seedDemoData(server);
        await provideFixture(server);
      }),
    { scope: 'worker' },
  ],
  server: ({ demoServer }, provideFixture) => provideFixture(demoServer),
});
