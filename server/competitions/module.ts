import { startProcessInterval } from '../jobs/processInterval';
import type { ServerModule } from '../serverModule';
import { bracketRoutes } from './bracketRoutes';
import { cardEvents, cardRoutes } from './cardRoutes';
import { competitionRoutes } from './competitionRoutes';
import { entryRoutes } from './entryRoutes';
import { matchRoutes } from './matchRoutes';
import { publishCardsJob } from './publishCards';
import {
  evictFormerMembers,
  EVICTION_INTERVAL_MS,
  joinRoomEvent,
} from './room';

export const competitionsModule: ServerModule = {
  routes: [
    ...competitionRoutes,
    ...entryRoutes,
    ...cardRoutes,
    ...bracketRoutes,
    ...matchRoutes,
  ],
  socketEvents: [joinRoomEvent, ...cardEvents],
  jobs: [publishCardsJob],
  async configureApp(app, context) {
    startProcessInterval(app, EVICTION_INTERVAL_MS, () =>
      evictFormerMembers(context),
    );
  },
};
