import type { Database, DatabaseTransaction } from '../database/tables';

/**
 * Runs `write` in a transaction that also records `key`. Returns undefined without
 * running it if the key is already recorded. A concurrent repeat waits on the primary key.
 */
export function runIdempotentWrite<Result>(
  db: Database,
  userId: string,
  key: string | undefined,
  write: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result | undefined> {
  return db.transaction().execute(async transaction => {
    if (key === undefined) {
      return write(transaction);
    }
    const insertedRow = await transaction
      .insertInto('idempotencyKeys')
      .values({ userId, key })
      .onConflict(conflict => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    return insertedRow ? write(transaction) : undefined;
  });
}
