import type { UseQueryResult } from '@tanstack/react-query';
import { listMyClubs } from '../../contract/clubs';
import type { RouteResponse } from '../../contract/route';
import { useApiQuery } from '../useApiQuery';

export function useMyClubs(): UseQueryResult<
  RouteResponse<typeof listMyClubs>
> {
  return useApiQuery(listMyClubs, {});
}
