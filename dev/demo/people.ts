import { followPerson } from '../../src/contract/people';
import { updateProfile } from '../../src/contract/users';
import { signInAccount } from '../server/apiClient';
import { createSocialClient, type SocialClient } from '../server/socialClient';
import type { Demo } from './demoAccounts';
import { DEMO_LOCATION } from './location';
import { drawPortrait, type Appearance } from './pictures/portraits';
import { renderJpeg } from './pictures/svg';

const APPEARANCES = {
  athlete: ['dark', 'black', 'bun'],
  beginner: ['light', 'blond', 'short'],
  coach: ['light', 'black', 'bob'],
  referee: ['tan', 'black', 'short'],
  admin: ['light', 'gray', 'bob'],
  'archer-1': ['tan', 'brown', 'long'],
  'archer-2': ['light', 'black', 'short'],
  'archer-3': ['dark', 'black', 'long'],
  'archer-4': ['light', 'red', 'short'],
  'archer-5': ['light', 'blond', 'bun'],
  'archer-6': ['tan', 'brown', 'short'],
  'archer-7': ['light', 'blond', 'long'],
  'archer-8': ['dark', 'black', 'short'],
  'archer-9': ['light', 'red', 'long'],
  'archer-10': ['light', 'gray', 'short'],
} satisfies Record<string, Appearance>;

export type DemoLogin = keyof typeof APPEARANCES;
export type DemoPeople = Record<DemoLogin, SocialClient>;

/** Spreads both hues and bearings evenly for any number of people. */
const GOLDEN_ANGLE_DEGREES = 137.5;

async function seedProfile(
  serverUrl: string,
  login: string,
  appearance: Appearance,
  index: number,
): Promise<SocialClient> {
  const person = await createSocialClient(
    serverUrl,
    await signInAccount(serverUrl, login),
  );
  const degrees = (index * GOLDEN_ANGLE_DEGREES + 210) % 360;
  await person.setPhoto(await renderJpeg(drawPortrait(appearance, degrees)));
  const radians = (degrees * Math.PI) / 180;
  const locationGeo = {
    lat: DEMO_LOCATION.lat + index * 0.014 * Math.cos(radians),
    lon: DEMO_LOCATION.lon + index * 0.024 * Math.sin(radians),
  };
  if (login !== 'beginner') {
    await person.call(updateProfile, { body: { locationGeo } });
  }
  return person;
}

/** Gives the demo accounts photos, locations and follows. The beginner follows nobody and is not in Discover. */
export async function seedPeople({ server }: Demo): Promise<DemoPeople> {
  const everyone = await Promise.all(
    Object.entries(APPEARANCES).map(([login, appearance], index) =>
      seedProfile(server.url, login, appearance, index),
    ),
  );
  for (const [followerIndex, follower] of everyone.entries()) {
    const followees = everyone.filter(
      (_, index) =>
        index !== followerIndex && (index + followerIndex) % 11 !== 10,
    );
    if (follower.identityToken !== 'beginner') {
      await Promise.all(
        followees.map(({ userId }) =>
          follower.call(followPerson, { params: { id: userId } }),
        ),
      );
    }
  }
  return Object.fromEntries(
    everyone.map(person => [person.identityToken, person]),
  ) as DemoPeople;
}
