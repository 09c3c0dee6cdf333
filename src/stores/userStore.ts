import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getCurrentUser,
  updateProfile,
  type Profile,
  type User,
} from '../contract/users';
import type { Collection, LocalDatabase } from '../sync/localDatabase';
import type { AccountCore } from './accountCore';

const USER_RECORD_ID = 'current';
const REFRESH_INTERVAL_MS = 5 * 60_000;

export interface UserState {
  user: User;
  editProfile(changes: Partial<Profile>): void;
  refreshUser(): Promise<void>;
}

function getUserRecords(database: LocalDatabase): Collection<User> {
  return database.getCollection('user');
}

export function readStoredUser(database: LocalDatabase): Promise<User | null> {
  return getUserRecords(database).read(USER_RECORD_ID);
}

export function createUserStore(
  { api, database, outbox, scheduler }: AccountCore,
  initialUser: User,
): StoreApi<UserState> {
  const records = getUserRecords(database);
  records.set(USER_RECORD_ID, initialUser);

  return createStore<UserState>((setState, getState) => {
    function saveUser(user: User): void {
      records.set(USER_RECORD_ID, user);
      setState({ user });
    }

    async function pullUser(): Promise<void> {
      const userBeforeRequest = getState().user;
      const unsentChanges = outbox
        .listPendingInputs(updateProfile)
        .map(input => input.body);
      const remoteUser = await api.call(getCurrentUser, {});
      if (getState().user !== userBeforeRequest) {
        // The response may predate an edit made during the request.
        return pullUser();
      }
      saveUser(Object.assign(remoteUser, ...unsentChanges));
    }

    const loop = scheduler.addLoop(pullUser, REFRESH_INTERVAL_MS);
    return {
      user: initialUser,
      editProfile(changes) {
        outbox.enqueueWrite(
          updateProfile,
          { body: changes },
          'sync.writes.profile',
        );
        const { user } = getState();
        saveUser({
          ...user,
          ...changes,
          isProfileComplete:
            user.isProfileComplete || changes.displayName !== undefined,
        });
      },
      refreshUser: () => loop.runNow(),
    };
  });
}
