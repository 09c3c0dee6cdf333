import { deleteAccount } from '../../src/contract/accountDeletion';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { deleteUser } from '../users/deleteUser';

export const accountsModule: ServerModule = {
  routes: [
    bindRoute(deleteAccount, async ({ caller }, context) => {
      await deleteUser(context, caller.userId);
      return {};
    }),
  ],
};
