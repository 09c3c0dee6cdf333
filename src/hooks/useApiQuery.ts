import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import type { Page } from '../contract/common';
import type { Route, RouteInput, RouteResponse } from '../contract/route';
import { useAccount } from './useAccount';

type PagedRoute = Route & { response: z.ZodType<Page<unknown>> };
type PageItem<R extends PagedRoute> = RouteResponse<R>['items'][number];
type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData' | 'refetchInterval'
>;

export function getQueryKey<R extends Route>(
  route: R,
  input: RouteInput<R>,
): QueryKey {
  return [route.path, input];
}

/** Reads a route. The last response is available offline, and returning to the screen refetches it. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: QueryOptions<RouteResponse<R>>,
): UseQueryResult<RouteResponse<R>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getQueryKey(route, input),
    queryFn: ({ signal }) => api.call(route, input, { signal }),
    subscribed: useIsFocused(),
    ...options,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** Like useApiQuery for a route that takes `cursor`. `data` holds the items of all loaded pages. */
export function usePagedQuery<R extends PagedRoute>(
  route: R,
  input: RouteInput<R>,
  options?: { enabled?: boolean },
): UseInfiniteQueryResult<PageItem<R>[]> {
  const { api } = useAccount();
  const { query } = input as { query?: object };
  return useInfiniteQuery({
    queryKey: [...getQueryKey(route, input), 'pages'],
    queryFn: ({ pageParam, signal }): Promise<Page<PageItem<R>>> =>
      api.call(
        route,
        { ...input, query: { ...query, cursor: pageParam ?? undefined } },
        { signal },
      ),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<PageItem<R>>,
    subscribed: useIsFocused(),
    ...options,
  });
}
