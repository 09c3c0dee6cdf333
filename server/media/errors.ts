import { ApiError } from '../http/apiError';

const field = 'body.file';

export function createUnsupportedMediaError(reason: string): ApiError {
  return new ApiError(
    415,
    'feed.errors.unsupportedMedia',
    `${field}: ${reason}`,
    { field },
  );
}

export function createFileTooLargeError(megabytes: number): ApiError {
  return new ApiError(
    413,
    'feed.errors.fileTooLarge',
    `${field}: exceeds ${megabytes} MiB`,
    { field, values: { megabytes } },
  );
}

export function createVideoTooLongError(): ApiError {
  return new ApiError(
    422,
    'feed.errors.videoTooLong',
    'Video must be 60 s or shorter',
    { field },
  );
}

/** The multipart and video parsers report bad input as plain errors. A failed system call, as on a full disk, is not one. */
export function isParserError(error: unknown): boolean {
  return !(error instanceof ApiError) && !('syscall' in Object(error));
}
