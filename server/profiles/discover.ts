import { sql } from 'kysely';
import {
  DISCOVER_RADIUS_KM,
  type NearbyPerson,
} from '../../src/contract/discover';
import type { UserRole } from '../../src/contract/users';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { ApiError } from '../http/apiError';
import { attachPeople } from './people';
import { canSeeAccount } from './visibility';

const MAX_RESULT_COUNT = 100;
const EARTH_RADIUS_KM = 6371.0088;
/** The side of a map area, in the hundredths of a degree that locations are saved in. */
const AREA_SIDE_HUNDREDTHS = 5;

interface Coordinates {
  latitude: number;
  longitude: number;
}

/** `chordLength` is the straight-line distance between two points of the unit sphere. */
function convertChordToKm(chordLength: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chordLength / 2));
}

/** `maxDegrees` itself belongs to the last cell, so that the center is a valid coordinate. */
function getAreaCenter(degrees: number, maxDegrees: number): number {
  const hundredths = Math.min(Math.round(degrees * 100), maxDegrees * 100 - 1);
  const cellIndex = Math.floor(hundredths / AREA_SIDE_HUNDREDTHS);
  return ((cellIndex + 0.5) * AREA_SIDE_HUNDREDTHS) / 100;
}

function requireSavedLocation(
  db: Database,
  userId: string,
): Promise<Coordinates> {
  return db
    .selectFrom('users')
    .select(['latitude', 'longitude'])
    .where('id', '=', userId)
    .where('latitude', 'is not', null)
    .where('isMinor', '=', false)
    .$narrowType<Coordinates>()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          403,
          'profile.errors.discoverOptInRequired',
          'Discover requires an adult caller with a saved location',
        ),
    );
}

export async function findNearbyPeople(
  context: ServerContext,
  viewerId: string,
  role: UserRole | undefined,
): Promise<NearbyPerson[]> {
  const origin = await requireSavedLocation(context.db, viewerId);
  const chordLength = sql<number>`to_unit_vector(latitude, longitude) <-> to_unit_vector(${origin.latitude}, ${origin.longitude})`;
  const rows = await context.db
    .selectFrom('users')
    .select([
      'id as userId',
      'latitude',
      'longitude',
      chordLength.as('chordLength'),
    ])
    .where('latitude', 'is not', null)
    .where('isMinor', '=', false)
    .where('isProfileComplete', '=', true)
    .where('id', '<>', viewerId)
    .where(canSeeAccount(viewerId))
    .where(eb => eb.and({ role }))
    .orderBy('chordLength')
    .limit(MAX_RESULT_COUNT)
    .$narrowType<Coordinates>()
    .execute();
  return (await attachPeople(context, viewerId, rows))
    .map(row => ({
      person: row.person,
      distanceKm: Math.round(convertChordToKm(row.chordLength)),
      area: {
        lat: getAreaCenter(row.latitude, 90),
        lon: getAreaCenter(row.longitude, 180),
      },
    }))
    .filter(({ distanceKm }) => distanceKm <= DISCOVER_RADIUS_KM);
}
