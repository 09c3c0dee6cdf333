import { askCoach, listCoachReplies } from '../../src/contract/coach';
import { requirePro } from '../auth/caller';
import { getCaller } from '../http/accessControl';
import { createRateLimitError } from '../http/apiError';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { listReplies, storeReplies } from './replies';

/** For each account. A review costs far more CPU time than other requests. */
const MAX_REQUESTS_PER_MINUTE = 60;

export const coachModule: ServerModule = {
  async configureApp(app) {
    const enforceRateLimit = app.rateLimit({
      max: MAX_REQUESTS_PER_MINUTE,
      keyGenerator: request => getCaller(request).userId,
      errorResponseBuilder: (_, { ttl }) =>
        createRateLimitError(Math.ceil(ttl / 1000)),
    });
    app.addHook('preHandler', enforceRateLimit);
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
