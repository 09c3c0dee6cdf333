import { isAxiosError } from 'axios';
import { errorResponseSchema, type ErrorDetail } from '../contract/common';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A failed request. `status` is null when no response came from the Linecutter server. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly detail: ErrorDetail;
  readonly responseBody: unknown;

  constructor(
    status: number | null,
    detail: ErrorDetail,
    responseBody?: unknown,
  ) {
    super(detail.message);
    this.status = status;
    this.detail = detail;
    this.responseBody = responseBody;
  }
}

/** A response without the contract's error body is from a proxy or captive portal. */
export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = errorResponseSchema.safeParse(response?.data);
  if (response && body.success) {
    return new ApiError(response.status, body.data.error, response.data);
  }
  return new ApiError(null, { key: 'errors.network', message: String(error) });
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** True when the server is running but failed on this request, so that others may still succeed. */
export function isInternalError(
  error: unknown,
): error is ApiError & { status: 500 } {
  return error instanceof ApiError && error.status === 500;
}

/** True when the server would refuse the same request again. */
export function isPermanentError(
  error: unknown,
): error is ApiError & { status: number } {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
