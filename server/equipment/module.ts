import {
  deleteBowSetup,
  deleteSightMark,
  listBowSetups,
  putBowSetup,
  putSightMark,
} from '../../src/contract/equipment';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { listSetups, saveSetup, saveSightMark } from './setups';

export const equipmentModule: ServerModule = {
  routes: [
    bindRoute(listBowSetups, async ({ caller }, { db }) => ({
      setups: await listSetups(db, caller.userId),
    })),

    bindRoute(putBowSetup, async ({ params, body, caller, writeOnce }) => {
      await writeOnce(transaction =>
        saveSetup(transaction, caller.userId, params.id, body),
      );
      return {};
    }),

    bindRoute(deleteBowSetup, async ({ params, caller, writeOnce }) => {
      await writeOnce(transaction =>
        transaction
          .deleteFrom('bowSetups')
          .where('userId', '=', caller.userId)
          .where('id', '=', params.id)
          .execute(),
      );
      return {};
    }),

    bindRoute(putSightMark, async ({ params, body, caller, writeOnce }) => {
      await writeOnce(transaction =>
        saveSightMark(transaction, caller.userId, params.id, body),
      );
      return {};
    }),

    bindRoute(deleteSightMark, async ({ params, body, caller, writeOnce }) => {
      await writeOnce(transaction =>
        transaction
          .deleteFrom('sightMarks')
          .where('userId', '=', caller.userId)
          .where('setupId', '=', params.id)
          .where('distance', '=', body.distance)
          .where('unit', '=', body.unit)
          .execute(),
      );
      return {};
    }),
  ],
};
