import { askCoach, listCoachReplies } from '../../src/contract/coach';
import { requirePro } from '../auth/caller';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { listReplies, storeReplies } from './replies';

export const coachModule: ServerModule = {
  routes: [
    bindRoute(askCoach, async ({ params, caller, writeOnce }, { db, now }) => {
      requirePro(caller);
      await writeOnce(transaction =>
        storeReplies(transaction, caller.userId, params.id, now()),
      );
      return { replies: await listReplies(db, caller.userId, params.id) };
    }),

    bindRoute(listCoachReplies, async ({ params, caller }, { db }) => ({
      replies: await listReplies(db, caller.userId, params.id),
    })),
  ],
};
