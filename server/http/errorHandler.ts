import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type {
  ConnectionError,
  FastifyBaseLogger,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import {
  isForeignKeyViolation,
  isTransientError,
  isUniqueViolation,
} from '../database/errors';
import {
  ApiError,
  createInvalidRequestError,
  createNotFoundError,
} from './apiError';

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;
const URL_ERROR_CODES = ['FST_ERR_BAD_URL', 'FST_ERR_MAX_PARAM_LENGTH'];

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {
    statusCode = 500,
    code = '',
    message,
  }: Partial<FastifyError> = Object(error);
  if (statusCode >= 400 && statusCode < 500) {
    const key =
      statusCode === 413 ? 'errors.tooLarge' : 'errors.invalidRequest';
    const field = URL_ERROR_CODES.includes(code) ? 'url' : 'body';
    return new ApiError(statusCode, key, `${field}: ${message}`, { field });
  }
  if (isTransientError(error)) {
    return new ApiError(
      503,
      'errors.unavailable',
      'A dependency is unavailable',
    );
  }
  // Handlers check first; these two remain possible when requests race.
  if (isForeignKeyViolation(error)) {
    return createNotFoundError('Referenced resource');
  }
  if (isUniqueViolation(error)) {
    return new ApiError(409, 'errors.conflict', 'The resource already exists');
  }
  return new ApiError(500, 'errors.internal', 'Internal server error');
}

/** Returns what the client may see of `error`, and logs it if the fault is the server's. */
export function reportError(error: unknown, log: FastifyBaseLogger): ApiError {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) {
    log.error({ err: error }, apiError.message);
  }
  return apiError;
}

export function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = reportError(error, request.log);
  const retryAfterSeconds =
    apiError.status === 503
      ? UNAVAILABLE_RETRY_AFTER_SECONDS
      : apiError.retryAfterSeconds;
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply
    .status(apiError.status)
    .type('application/json')
    .send(JSON.stringify(apiError.toResponseBody()));
}

/** Answers a request that Node's HTTP parser rejected before Fastify saw it. */
export function sendParserError(error: ConnectionError, socket: Socket): void {
  if (socket.writable && error.code?.startsWith('HPE_')) {
    const apiError =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? new ApiError(
            431,
            'errors.tooLarge',
            `headers: exceed ${maxHeaderSize} bytes`,
            { field: 'headers' },
          )
        : createInvalidRequestError('headers', 'malformed HTTP request');
    const body = JSON.stringify(apiError.toResponseBody());
    socket.write(
      [
        `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
