import type { FastifyLoggerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  /** Receives one JSON line for each entry. Defaults to standard output. */
  stream?: { write(line: string): void };
}

/** The serializers are allowlists: URLs carry signatures, and `pg` errors carry row values and credentials. */
export function createLoggerOptions(options: LogOptions): FastifyLoggerOptions {
  return {
    ...options,
    serializers: {
      req: request => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      err: error => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
        cause: error.cause === undefined ? undefined : String(error.cause),
      }),
    },
  };
}
