import type { SocialClient } from '../../../dev/server/socialClient';
import { listNearbyPeople } from '../../../src/contract/discover';
import {
  updateProfile,
  USER_ROLES,
  type Profile,
  type UserRole,
} from '../../../src/contract/users';
import { setUpSocialServer } from './support';

const { server, signUp } = setUpSocialServer();

beforeEach(() =>
  server.db
    .updateTable('users')
    .set({ latitude: null, longitude: null })
    .execute(),
);

function signUpAt(
  [lat, lon]: readonly [number, number],
  profile?: Partial<Profile>,
) {
  return signUp({ locationGeo: { lat, lon }, ...profile });
}

async function listNearby(viewer: SocialClient, role?: UserRole) {
  return (await viewer.call(listNearbyPeople, { query: { role } })).people;
}

// One degree of a great circle is 111.195 km.
test.each([
  ['at one place', [52.2, 0.12], [52.2, 0.12], 0],
  ['along a meridian', [52, 0], [53, 0], 111],
  ['across the date line on the equator', [0, 179.95], [0, -179.95], 11],
  ['across the date line at 60° north', [60, -179.9], [60, 179.7], 22],
  ['on the date line from both sides', [-16.8, 180], [-16.8, -180], 0],
  ['across the North Pole', [89.9, 10], [89.9, -170], 22],
  ['a quarter turn around the South Pole', [-89.9, 0], [-89.9, 90], 16],
  ['from the pole itself', [90, 0], [89, 123], 111],
] as const)(
  'the distance %s is right',
  async (_name, origin, destination, expectedKm) => {
    const viewer = await signUpAt(origin);
    await signUpAt(destination);

    expect(await listNearby(viewer)).toMatchObject([
      { distanceKm: expectedKm },
    ]);
  },
);

test('people on both sides of the date line are ordered by distance', async () => {
  const viewer = await signUpAt([0, 179.9]);
  for (const longitude of [178.9, -179.6, 179.6, -179.9]) {
    await signUpAt([0, longitude]);
  }

  expect(
    (await listNearby(viewer)).map(({ distanceKm }) => distanceKm),
  ).toEqual([22, 33, 56, 111]);
});

test('nobody beyond 500 km is listed', async () => {
  const viewer = await signUpAt([0, 0]);
  await signUpAt([4.4, 0]);
  await signUpAt([4.6, 0]);

  expect(await listNearby(viewer)).toMatchObject([{ distanceKm: 489 }]);
});

test('the referee filter lists only referees', async () => {
  const viewer = await signUpAt([52, 0]);
  await Promise.all(USER_ROLES.map(role => signUpAt([52.1, 0], { role })));

  expect(await listNearby(viewer, 'referee')).toMatchObject([
    { person: { role: 'referee' } },
  ]);
});

test('a junior is not listed, even with an open account and a location', async () => {
  const viewer = await signUpAt([52, 0]);
  await signUpAt([52, 0], { isMinor: true, isPrivate: false });

  expect(await listNearby(viewer)).toEqual([]);
});

test('a person who opts out is no longer listed', async () => {
  const [viewer, neighbor] = [await signUpAt([52, 0]), await signUpAt([52, 0])];

  await neighbor.call(updateProfile, { body: { locationGeo: null } });

  expect(await listNearby(viewer)).toEqual([]);
});

test('a caller without a saved location cannot supply one in the request', async () => {
  const { error } = await (
    await signUp()
  ).send(listNearbyPeople, { query: { lat: 52, lon: 0 } });

  expect(error?.key).toBe('profile.errors.discoverOptInRequired');
});

test.each([
  [[52.2, 0.14], { lat: 52.225, lon: 0.125 }],
  [[52.24, 0.1], { lat: 52.225, lon: 0.125 }],
  [[-0.01, -180], { lat: -0.025, lon: -179.975 }],
  [[90, 180], { lat: 89.975, lon: 179.975 }],
] as const)(
  'the map area of %j is the center of its grid cell',
  async (location, expectedArea) => {
    const viewer = await signUpAt(location);
    await signUpAt(location);

    expect(await listNearby(viewer)).toMatchObject([{ area: expectedArea }]);
  },
);
