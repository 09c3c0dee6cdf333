import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { createQueryBuilder } from './connection';

const MIGRATION_DIRECTORY = path.join(__dirname, '../migrations');
const MIGRATION_LOCK_ID = 1;

async function listMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    migrations[path.basename(fileName, '.sql')] = {
      async up(db): Promise<void> {
        const filePath = path.join(MIGRATION_DIRECTORY, fileName);
        await sql.raw(await readFile(filePath, 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in file name order. An advisory lock serializes concurrent processes. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runJobQueueMigrations({ pgPool: pool });
    const { error } = await new Migrator({
      db: createQueryBuilder(pool),
      provider: { getMigrations: listMigrations },
      allowUnorderedMigrations: true,
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
