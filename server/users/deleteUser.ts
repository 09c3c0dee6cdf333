import type { ServerContext } from '../context';
import { getUserRoom } from '../realtime/rooms';

/** Runs every module's `onAccountDelete` and deletes the user, with all cascades, in one transaction. */
export async function deleteUser(
  context: ServerContext,
  userId: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    // The lock blocks concurrent inserts that reference the user, which the hooks would miss.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forUpdate()
      .execute();
    for (const serverModule of context.modules) {
      await serverModule.onAccountDelete?.(transaction, userId, context);
    }
    // The cascade subtracts the user's rows from stored counts, which a suspension has already done.
    await transaction
      .updateTable('users')
      .set({ suspendedAt: null })
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
  context.io.in(getUserRoom(userId)).disconnectSockets(true);
}
