import type { ErrorDetail } from '../../src/contract/common';
import { ApiError } from '../http/apiError';

/** A 409 for a permitted request that the competition's state rules out. `name` is a key of `competition.errors`. */
export function createStateError(
  name: string,
  message: string,
  values?: ErrorDetail['values'],
): ApiError {
  return new ApiError(409, `competition.errors.${name}`, message, { values });
}

export function createPermissionError(name: string, message: string): ApiError {
  return new ApiError(403, `competition.errors.${name}`, message);
}

const END_REFUSAL_MESSAGES = {
  endAlreadyScored: 'is already stored with other scores',
  endOutOfOrder: 'is not the next end',
  endTooLate: 'arrived after the competition closed',
};

/** The error repeats `scores`, so that the scorer can still read a refused end. */
export function createEndError(
  name: keyof typeof END_REFUSAL_MESSAGES,
  endIndex: number,
  scores: string,
): ApiError {
  return createStateError(
    name,
    `endIndex ${endIndex} ${END_REFUSAL_MESSAGES[name]}`,
    { number: endIndex + 1, scores },
  );
}
