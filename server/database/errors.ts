import { DatabaseError } from 'pg';

/** SQLSTATE prefixes: connection, read-only standby, deadlock, resources, object state, shutdown. */
const TRANSIENT_SQLSTATE = /^(08|25006|25P03|40|53|55|57)/;

/** `pg` reports these conditions as plain errors without a code. */
const CONNECTION_FAILURE_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** Whether repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return TRANSIENT_SQLSTATE.test(error.code ?? '');
  }
  const { code, message, syscall }: Partial<NodeJS.ErrnoException> =
    Object(error);
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(code ?? '') ||
    CONNECTION_FAILURE_MESSAGE.test(message ?? '')
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === '23503';
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === '23505';
}
