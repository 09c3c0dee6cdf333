import { syncCounter } from '../../src/contract/counter';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { lockUser } from '../users/lockUser';
import { addTaps, listChangedDays, restoreDays } from './counterDays';

export const counterModule: ServerModule = {
  routes: [
    bindRoute(syncCounter, ({ body, caller: { userId } }, { db }) => {
      const { restoredDays, taps, cursor } = body;
      const dates = [...restoredDays, ...taps].map(({ date }) => date);
      if (dates.length === 0) {
        return listChangedDays(db, userId, cursor, []);
      }
      return db.transaction().execute(async transaction => {
        // The lock makes an account's change numbers follow commit order, so no cursor skips a day.
        await lockUser(transaction, userId);
        await restoreDays(transaction, userId, restoredDays);
        await addTaps(transaction, userId, taps);
        return listChangedDays(transaction, userId, cursor, dates);
      });
    }),
  ],
};
