import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import type { LocalDatabase } from '../sync/localDatabase';
import type { Outbox } from '../sync/outbox';
import type { SyncScheduler } from '../sync/syncLoop';

/** What every store of a signed-in account is built on. */
export interface AccountCore {
  api: ApiClient;
  database: LocalDatabase;
  outbox: Outbox;
  scheduler: SyncScheduler;
  queryClient: QueryClient;
}
