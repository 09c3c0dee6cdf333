import {
  CompiledQuery,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import type { Pool } from 'pg';
import type { Database } from './tables';

const statementNamesByText = new Map<string, string>();

/**
 * Defines, at module level, SQL that each connection parses and plans only once. For queries
 * on the hottest paths, where building and planning cost more than execution. Rows are camelCase.
 */
export function definePreparedQuery<Row>(
  text: string,
): (db: Database, values: unknown[]) => Promise<Row[]> {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `prepared_${statementNamesByText.size}`);
  }
  return async (db, values) =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** Kysely sends only unnamed statements; this adapter names those of `definePreparedQuery`. */
export function createPreparingPool(pool: Pool): PostgresPool {
  return {
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ text, values, name: statementNamesByText.get(text) });
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
