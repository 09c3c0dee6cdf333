import type { ErrorDetail } from '../../src/contract/common';

interface ApiErrorOptions {
  values?: ErrorDetail['values'];
  field?: string;
  /** Properties of the response body beside `error`. */
  extraBody?: Record<string, unknown>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal that a client can act on. `key` is a translation key; `message` is technical English. */
export class ApiError extends Error {
  readonly status: number;
  readonly detail: ErrorDetail;
  readonly extraBody?: Record<string, unknown>;
  readonly retryAfterSeconds?: number;

  constructor(
    status: number,
    key: string,
    message: string,
    {
      values,
      field,
      extraBody,
      retryAfterSeconds,
      cause,
    }: ApiErrorOptions = {},
  ) {
    super(message, { cause });
    this.status = status;
    this.detail = { key, values, field, message };
    this.extraBody = extraBody;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toResponseBody(): { error: ErrorDetail } {
    return { ...this.extraBody, error: this.detail };
  }
}

/** `field` is a path such as `body.session.notes`. */
export function createInvalidRequestError(
  field: string,
  reason: string,
): ApiError {
  return new ApiError(400, 'errors.invalidRequest', `${field}: ${reason}`, {
    field,
  });
}

export function createTooLargeError(field: string, reason: string): ApiError {
  return new ApiError(413, 'errors.tooLarge', `${field}: ${reason}`, { field });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(
    401,
    'errors.unauthorized',
    'The session token is missing, unknown or revoked',
  );
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'errors.forbidden', message);
}

export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, 'errors.notFound', `${resourceName} not found`);
}

export function createRateLimitError(retryAfterSeconds: number): ApiError {
  return new ApiError(
    429,
    'errors.rateLimited',
    `Rate limit exceeded; retry in ${retryAfterSeconds} s`,
    { values: { seconds: retryAfterSeconds }, retryAfterSeconds },
  );
}
