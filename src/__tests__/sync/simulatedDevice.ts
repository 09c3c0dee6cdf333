import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { InMemoryServer } from '../../../test/inMemoryServer';
import { MemoryStorage } from '../../../test/memoryStorage';
import { createApiClient } from '../../api/apiClient';
import { isNetworkError } from '../../api/apiError';
import { LocalDatabase } from '../../sync/localDatabase';
import { SessionRepository } from '../../sync/sessionRepository';
import { syncSessions } from '../../sync/sessionSync';

export const NETWORK_FAULTS = [
  'none',
  'dropRequest',
  'dropResponse',
  'repeatRequest',
] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** One account's sync client on one device. Opening the same `storage` again is a restart. */
export async function openSimulatedDevice(
  server: InMemoryServer,
  subject = 'archer',
  storage = new MemoryStorage(),
) {
  const { token, user } = server.signIn(subject);
  const database = await LocalDatabase.open(storage);
  const repository = new SessionRepository(database, () => {});
  const sentRequests: InternalAxiosRequestConfig[] = [];

  /** Applies `faults` to successive requests; `onRequest` runs while each one is in flight. */
  async function runSync(
    faults: NetworkFault[] = [],
    onRequest = async () => {},
  ) {
    const remainingFaults = [...faults];
    const adapter: AxiosAdapter = async request => {
      const fault = remainingFaults.shift() ?? 'none';
      sentRequests.push(request);
      await onRequest();
      if (fault === 'dropResponse' || fault === 'repeatRequest') {
        await Promise.allSettled([server.adapter(request)]);
      }
      if (fault === 'dropRequest' || fault === 'dropResponse') {
        throw new Error('Network Error');
      }
      return server.adapter(request);
    };
    await syncSessions(
      repository,
      createApiClient({ baseUrl: '', token, adapter }),
      'Test phone',
    ).catch(error => {
      if (!isNetworkError(error)) {
        throw error;
      }
    });
  }

  async function listSessions() {
    const ids = repository.index.listEntries().map(entry => entry.id);
    return (await repository.records.sessions.readMany(ids)).map(
      session => session!,
    );
  }

  async function restartApp() {
    await database.close();
    return openSimulatedDevice(server, subject, storage);
  }

  return {
    userId: user.id,
    storage,
    database,
    repository,
    sentRequests,
    runSync,
    listSessions,
    restartApp,
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof openSimulatedDevice>>;
