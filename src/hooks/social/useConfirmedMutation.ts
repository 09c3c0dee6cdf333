import type { Route, RouteInput } from '../../contract/route';
import { useApiMutation } from '../useApiMutation';
import { useConfirmation } from '../useConfirmation';

type ConfirmationOptions = Parameters<ReturnType<typeof useConfirmation>>[0];

/** Returns the function that asks with `confirmation` and then calls `route`. */
export function useConfirmedMutation<R extends Route>(
  route: R,
  input: RouteInput<R>,
  confirmation: ConfirmationOptions,
): () => Promise<void> {
  const requestConfirmation = useConfirmation();
  const { mutate } = useApiMutation(route);
  return async () => {
    if (await requestConfirmation(confirmation)) {
      mutate(input);
    }
  };
}
