import type { StoreApi } from 'zustand/vanilla';
import { createApiClient } from '../api/apiClient';
import {
  openRealtimeConnection,
  type RealtimeConnection,
} from '../api/realtimeConnection';
import type { User } from '../contract/users';
import type { Services } from '../services/services';
import type { LocalDatabase } from '../sync/localDatabase';
import { Outbox } from '../sync/outbox';
import { SessionRepository } from '../sync/sessionRepository';
import { syncSessions } from '../sync/sessionSync';
import { SyncScheduler } from '../sync/syncLoop';
import type { AccountCore } from './accountCore';
import { readActiveSessionId } from './activeSession';
import {
  openCompetitionCardStore,
  type CompetitionCardState,
} from './competitionCardStore';
import { DraftQueue } from './draftQueue';
import { openEquipmentStore, type EquipmentState } from './equipmentStore';
import { openCounterStore, type CounterState } from './counterStore';
import { startPurchaseSync } from './purchases';
import { createResponseCache, type ResponseCache } from './responseCache';
import {
  openSeenStoriesStore,
  type SeenStoriesState,
} from './seenStoriesStore';
import { createUserStore, type UserState } from './userStore';

const SESSION_POLL_INTERVAL_MS = 20_000;
/** Arrows entered within this time of each other share one push. */
const SESSION_PUSH_DEBOUNCE_MS = 3_000;

/** Everything that belongs to the signed-in user on this device. */
export interface Account extends AccountCore {
  userId: string;
  token: string;
  responseCache: ResponseCache;
  userStore: StoreApi<UserState>;
  sessions: SessionRepository;
  equipmentStore: StoreApi<EquipmentState>;
  counter: StoreApi<CounterState>;
  drafts: DraftQueue;
  seenStoriesStore: StoreApi<SeenStoriesState>;
  competitionCards: StoreApi<CompetitionCardState>;
  /** The caller closes the connection. */
  openConnection(): RealtimeConnection;
  /** The session that was on the Scoring screen when the process last ended. */
  interruptedSessionId: string | null;
  /** Ends all requests and storage writes. Rejects if the storage refuses the remaining changes. */
  close(): Promise<void>;
}

interface AccountOptions {
  services: Services;
  database: LocalDatabase;
  token: string;
  user: User;
  onTokenRefused(): void;
}

function startOutboxSync({
  api,
  outbox,
  scheduler,
  queryClient,
}: AccountCore): void {
  const loop = scheduler.addLoop(() => outbox.sendPendingWrites(api));
  outbox.store.subscribe(() => loop.scheduleRun(0));
  outbox.addAcknowledgmentListener(() => queryClient.invalidateQueries());
}

function startSessionSync(
  { api, database, scheduler }: AccountCore,
  services: Services,
): SessionRepository {
  const loop = scheduler.addLoop(
    async () => syncSessions(sessions, api, await services.device.getName()),
    SESSION_POLL_INTERVAL_MS,
  );
  const sessions: SessionRepository = new SessionRepository(
    database,
    session => {
      const isInProgress = session?.finishedAt === null;
      loop.scheduleRun(isInProgress ? SESSION_PUSH_DEBOUNCE_MS : 0);
    },
  );
  return sessions;
}

/** Nothing syncs until the caller enables `scheduler`. */
export async function openAccount({
  services,
  database,
  token,
  user,
  onTokenRefused,
}: AccountOptions): Promise<Account> {
  const serverOptions = { baseUrl: services.apiUrl, token, onTokenRefused };
  const requestController = new AbortController();
  const responseCache = createResponseCache(
    services.openStorage(`cache-${user.id}`),
  );
  const core: AccountCore = {
    api: createApiClient({
      ...serverOptions,
      signal: requestController.signal,
    }),
    database,
    outbox: await Outbox.open(database),
    scheduler: new SyncScheduler(),
    queryClient: responseCache.queryClient,
  };
  startOutboxSync(core);
  const userStore = createUserStore(core, user);
  startPurchaseSync(core, userStore, services.billing);
  const sessions = startSessionSync(core, services);
  const drafts = await DraftQueue.open(core, sessions, services.draftFiles);

  return {
    ...core,
    userId: user.id,
    token,
    responseCache,
    userStore,
    sessions,
    equipmentStore: await openEquipmentStore(core),
    counter: await openCounterStore(core, user.id),
    drafts,
    seenStoriesStore: await openSeenStoriesStore(database),
    competitionCards: await openCompetitionCardStore(core, user.id),
    openConnection: () => openRealtimeConnection(serverOptions),
    interruptedSessionId: await readActiveSessionId(database),
    close() {
      core.scheduler.setEnabled(false);
      requestController.abort();
      drafts.cancelUpload();
      return database.close();
    },
  };
}
