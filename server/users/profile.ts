import type { Profile, User } from '../../src/contract/users';
import { isProActive } from '../auth/caller';
import type { UserRow } from './tables';

export function convertUserRow(row: UserRow, now: Date): User {
  const { authSubject, suspendedAt, latitude, longitude, ...fields } = row;
  return {
    ...fields,
    locationGeo:
      latitude === null || longitude === null
        ? null
        : { lat: latitude, lon: longitude },
    verified: row.verifiedByClubId !== null,
    isPro: isProActive(row.proExpiresAt, now),
  };
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** The columns that a profile update sets. */
export function getProfileColumns(
  current: Pick<UserRow, 'isMinor' | 'isPrivate'>,
  { locationGeo, ...changes }: Partial<Profile>,
): Partial<UserRow> {
  const becomesMinor = changes.isMinor === true && !current.isMinor;
  return {
    ...changes,
    isPrivate: changes.isPrivate ?? (becomesMinor || current.isPrivate),
    ...(changes.displayName !== undefined && { isProfileComplete: true }),
    ...(locationGeo !== undefined && {
      latitude: locationGeo && roundCoordinate(locationGeo.lat),
      longitude: locationGeo && roundCoordinate(locationGeo.lon),
    }),
  };
}
