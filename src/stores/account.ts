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
import { createQueryClient } from './queryClient';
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
}

interface AccountOptions {
  services: Services;
  database: LocalDatabase;
  token: string;
  user: User;
  onTokenRefused(): void;
}

export function getStorageNames(userId: string): {
  data: string;
  cache: string;
} {
  return { data: `account-${userId}`, cache: `cache-${userId}` };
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
  const core: AccountCore = {
    api: createApiClient(serverOptions),
    database,
    outbox: await Outbox.open(database),
    scheduler: new SyncScheduler(),
    queryClient: createQueryClient(
      services.openStorage(getStorageNames(user.id).cache),
    ),
  };
  startOutboxSync(core);
  const userStore = createUserStore(core, user);
  startPurchaseSync(core, userStore, services.billing);
  const sessions = startSessionSync(core, services);

  return {
    ...core,
    userId: user.id,
    token,
    userStore,
    sessions,
    equipmentStore: await openEquipmentStore(core),
    counter: await openCounterStore(core, user.id),
    drafts: await DraftQueue.open(core, sessions, services.draftFiles),
    seenStoriesStore: await openSeenStoriesStore(database),
    competitionCards: await openCompetitionCardStore(core, user.id),
    openConnection: () => openRealtimeConnection(serverOptions),
    interruptedSessionId: await readActiveSessionId(database),
  };
}
