import {
  deleteSession,
  getSession,
  listSessionChanges,
  putSession,
} from '../../src/contract/sessions';
import { createNotFoundError } from '../http/apiError';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { listChanges } from './changes';
import { createSessionDetail } from './sessionDetail';
import { validateSession } from './validateSession';
import { writeSession } from './writeSession';

export const sessionsModule: ServerModule = {
  routes: [
    bindRoute(putSession, async ({ params, body, caller }, context) => {
      validateSession(params.id, body.session);
      return writeSession(context, {
        ...body,
        userId: caller.userId,
        sessionId: params.id,
      });
    }),

    bindRoute(deleteSession, ({ params, body, caller }, context) =>
      writeSession(context, {
        ...body,
        userId: caller.userId,
        sessionId: params.id,
        session: null,
      }),
    ),

    bindRoute(getSession, async ({ params, caller }, { db }) => {
      const row = await db
        .selectFrom('sessions')
        .innerJoin('sessionVersions', 'sessionVersions.id', 'sessions.id')
        .selectAll('sessions')
        .select('updatedAt')
        .where('sessions.id', '=', params.id)
        .where('sessions.userId', '=', caller.userId)
        .executeTakeFirstOrThrow(() => createNotFoundError('Session'));
      return createSessionDetail(row);
    }),

    bindRoute(listSessionChanges, ({ query, caller }, { db }) =>
      listChanges(db, caller.userId, query.cursor),
    ),
  ],
};
