import { acceptTerms, createReport } from '../../src/contract/moderation';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { moderationCommands } from './commands';
import { insertReport } from './reports';

export const moderationModule: ServerModule = {
  routes: [
    bindRoute(createReport, async ({ body, caller, writeOnce }, { now }) => {
      await writeOnce(transaction =>
        insertReport(transaction, caller.userId, body, now()),
      );
      return {};
    }),

    bindRoute(acceptTerms, async ({ caller }, { db, now }) => {
      await db
        .insertInto('termsAcceptances')
        .values({ userId: caller.userId, acceptedAt: now().toISOString() })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      return {};
    }),
  ],
  operatorCommands: moderationCommands,
};
