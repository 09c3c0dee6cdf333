import { askCoach, listCoachReplies } from '../../src/contract/coach';
import { requirePro } from '../auth/caller';
import { getCaller } from '../http/accessControl';
import { bindRoute } from '../http/bindRoute';
import { createRateLimit } from '../http/rateLimit';
import type { ServerModule } from '../serverModule';
import { listReplies, storeReplies } from './replies';

/** For each account. A review costs far more CPU time than other requests. */
const MAX_REQUESTS_PER_MINUTE = 60;

export const coachModule: ServerModule = {
  async configureApp(app) {
    const countRequest = createRateLimit(MAX_REQUESTS_PER_MINUTE);
    app.addHook('preHandler', request =>
      countRequest(getCaller(request).userId),
    );
  },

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
