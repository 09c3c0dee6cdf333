import type { RemoteSession } from '../../src/contract/sessions';
import { ApiError, createForbiddenError } from '../http/apiError';

export function createSessionOwnerError(): ApiError {
  return createForbiddenError('The session id belongs to another account');
}

export function createSessionConflictError(current: RemoteSession): ApiError {
  return new ApiError(
    409,
    'errors.conflict',
    'The session was written after baseUpdatedAt',
    { extraBody: { current } },
  );
}
