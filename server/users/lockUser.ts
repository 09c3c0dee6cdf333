import type { DatabaseTransaction } from '../database/tables';

/** Serializes the user's transactions that check before they write. */
export async function lockUser(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}
