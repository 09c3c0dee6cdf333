import type { UseQueryResult } from '@tanstack/react-query';
import { listMyClubs, type Club } from '../../contract/clubs';
import type { RouteResponse } from '../../contract/route';
import { useApiQuery } from '../useApiQuery';

export function useMyClubs(): UseQueryResult<
  RouteResponse<typeof listMyClubs>
> {
  return useApiQuery(listMyClubs, {});
}

/** Undefined while loading, and if the user is not a member. */
export function useClub(clubId: string): Club | undefined {
  return useMyClubs().data?.clubs.find(club => club.id === clubId);
}
