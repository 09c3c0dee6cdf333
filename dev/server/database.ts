import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEV_DATABASE_NAME = 'linecutter_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE_SQLSTATE = '42P04';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Prefers the Unix socket, as psql does: a default installation asks for a password only over TCP. */
function getLocalServerUrl(): string {
  const { PGHOST, PGPORT, PGUSER } = process.env;
  const port = PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const host = encodeURIComponent(PGHOST || socketDirectory || 'localhost');
  const user = encodeURIComponent(PGUSER || userInfo().username);
  return `postgresql://${user}@${host}:${port}`;
}

/** `URL` cannot parse PostgreSQL's form with a user and no host (`postgresql://me@/name`). */
function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** The URL of database `name` on the server at DATABASE_URL, or on the local server. */
function getDatabaseUrl(name: string): string {
  return replaceDatabaseName(
    process.env.DATABASE_URL || getLocalServerUrl(),
    name,
  );
}

export async function runMaintenanceStatement(
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect().catch((cause: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL to postgresql://user:password@host:5432 for a role that can create databases.`,
        { cause },
      );
    });
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/**
 * Creates database `name` unless it exists, and returns its URL. The database that
 * DATABASE_URL names is never used, so demo data cannot reach a real one.
 */
export async function createDatabase(
  name = DEV_DATABASE_NAME,
): Promise<string> {
  try {
    await runMaintenanceStatement(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    const isDuplicate =
      error instanceof DatabaseError &&
      error.code === DUPLICATE_DATABASE_SQLSTATE;
    if (!isDuplicate) {
      throw error;
    }
  }
  return getDatabaseUrl(name);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `linecutter_test_${randomBytes(8).toString('hex')}`;
  return {
    name,
    url: await createDatabase(name),
    drop: () =>
      runMaintenanceStatement(
        `drop database if exists ${escapeIdentifier(name)} with (force)`,
      ),
  };
}
