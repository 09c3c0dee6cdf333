import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { createPreparingPool } from './preparedQuery';
import type { Database, Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Rows use the contract's representations: ISO timestamps, YYYY-MM-DD dates and plain numbers. */
function createTypeParsers(): TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = types.builtins;
  const parseTimestamp: (text: string) => Date =
    types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) =>
    parseTimestamp(text).toISOString(),
  );
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  return parsers;
}

export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  onConnectionError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // Without both listeners, a dropped connection terminates the process.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  return pool;
}

/** Identifiers are camelCase in TypeScript and snake_case in SQL; keys inside JSON values are unchanged. */
export function createQueryBuilder(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
