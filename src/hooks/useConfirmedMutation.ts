import type { Route, RouteInput, RouteResponse } from '../contract/route';
import { useApiMutation } from './useApiMutation';
import { useConfirmation, type ConfirmationOptions } from './useConfirmation';

/** Returns a function that asks first, and calls `route` if the user confirms. */
export function useConfirmedMutation<R extends Route>(
  route: R,
  onSuccess?: (response: RouteResponse<R>) => void,
): (input: RouteInput<R>, confirmation: ConfirmationOptions) => Promise<void> {
  const requestConfirmation = useConfirmation();
  const { mutate } = useApiMutation(route);
  return async (input, confirmation) => {
    if (await requestConfirmation(confirmation)) {
      mutate(input, { onSuccess: response => onSuccess?.(response) });
    }
  };
}
