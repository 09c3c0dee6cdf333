import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import type { Route, RouteInput, RouteResponse } from '../contract/route';
import { useAccount } from './useAccount';
import { useToast } from './useToast';

/**
 * A write that needs the server's answer now. A failure shows a toast; a success refreshes the
 * visible queries. `mutate` ignores an input whose request is in flight, as after a double tap.
 */
export function useApiMutation<R extends Route>(
  route: R,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  const { api, queryClient } = useAccount();
  const { showError } = useToast();
  const pendingInputs = useRef(new Set<string>());
  const lastAttempt = useRef<{ inputJson: string; key: string }>(null);

  /** A retry keeps its key, so that a POST whose response was lost creates nothing twice. */
  function getIdempotencyKey(input: RouteInput<R>): string {
    const inputJson = JSON.stringify(input);
    if (lastAttempt.current?.inputJson !== inputJson) {
      lastAttempt.current = { inputJson, key: createUuid() };
    }
    return lastAttempt.current.key;
  }

  const mutation = useMutation({
    mutationFn: (input: RouteInput<R>) =>
      route.method === 'POST'
        ? api.call(route, input, {
            headers: { 'Idempotency-Key': getIdempotencyKey(input) },
          })
        : api.call(route, input),
    onSuccess: () => {
      lastAttempt.current = null;
      void queryClient.invalidateQueries();
    },
    onError: (error: Error) => showError(error),
    onSettled: (_response, _error, input) =>
      pendingInputs.current.delete(JSON.stringify(input)),
  });

  return {
    ...mutation,
    mutate(...parameters) {
      const [input] = parameters;
      const json = JSON.stringify(input);
      if (!pendingInputs.current.has(json)) {
        pendingInputs.current.add(json);
        mutation.mutate(...parameters);
      }
    },
  };
}
