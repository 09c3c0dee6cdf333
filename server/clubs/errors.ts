import type { ErrorDetail } from '../../src/contract/common';
import { ApiError } from '../http/apiError';

/** A 409 for a permitted request that the club's state rules out. `name` is a key of `club.errors`. */
export function createClubError(
  name: string,
  message: string,
  values?: ErrorDetail['values'],
): ApiError {
  return new ApiError(409, `club.errors.${name}`, message, { values });
}

export function requireWithinLimit(
  name: 'tooManyClubs' | 'tooManyMembers' | 'tooManyTeams' | 'tooManyEvents',
  count: number,
  limit: number,
): void {
  if (count > limit) {
    throw createClubError(name, `Count ${count} exceeds limit ${limit}`, {
      limit,
    });
  }
}
