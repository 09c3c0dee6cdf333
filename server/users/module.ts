import { deleteAccount } from '../../src/contract/accountDeletion';
import {
  getCurrentUser,
  updateProfile,
  type User,
} from '../../src/contract/users';
import type { ServerContext } from '../context';
import { createUnauthorizedError } from '../http/apiError';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { deleteUser } from './deleteUser';
import { convertUserRow, getProfileColumns } from './profile';

async function getUser(
  { db, now }: ServerContext,
  userId: string,
): Promise<User> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createUnauthorizedError());
  return convertUserRow(row, now());
}

export const usersModule: ServerModule = {
  routes: [
    bindRoute(getCurrentUser, ({ caller }, context) =>
      getUser(context, caller.userId),
    ),

    bindRoute(updateProfile, async ({ body, caller, writeOnce }, context) => {
      await writeOnce(async transaction => {
        const current = await transaction
          .selectFrom('users')
          .select(['isMinor', 'isPrivate'])
          .where('id', '=', caller.userId)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow(() => createUnauthorizedError());
        await transaction
          .updateTable('users')
          .set(getProfileColumns(current, body))
          .where('id', '=', caller.userId)
          .execute();
      });
      return getUser(context, caller.userId);
    }),

    bindRoute(deleteAccount, async ({ caller }, context) => {
      await deleteUser(context, caller.userId);
      return {};
    }),
  ],
};
