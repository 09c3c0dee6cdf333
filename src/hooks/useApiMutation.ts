import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Route, RouteInput, RouteResponse } from '../contract/route';
import { useAccount } from './useAccount';
import { useToast } from './useToast';

/** A write that needs the server's answer now. A failure shows a toast; a success refreshes the visible queries. */
export function useApiMutation<R extends Route>(
  route: R,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  const { api, queryClient } = useAccount();
  const { showError } = useToast();
  return useMutation({
    mutationFn: (input: RouteInput<R>) => api.call(route, input),
    onSuccess: () => {
      void queryClient.invalidateQueries();
    },
    onError: (error: Error) => showError(error),
  });
}
