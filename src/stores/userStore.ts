import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getCurrentUser,
  updateProfile,
  type Profile,
  type User,
} from '../contract/users';
import type { Collection, LocalDatabase } from '../sync/localDatabase';
import { selectInputs, type OutboxWrite } from '../sync/outbox';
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

function applyProfileChanges(user: User, changes: Partial<Profile>): User {
  return {
    ...user,
    ...changes,
    isProfileComplete:
      user.isProfileComplete || changes.displayName !== undefined,
  };
}

function selectUnsentChanges(writes: OutboxWrite[]): Partial<Profile>[] {
  return selectInputs(writes, updateProfile).map(input => input.body);
}

/** The server's version of the user, with the edits that are still in the outbox. */
export function createUserStore(
  { api, database, outbox, scheduler }: AccountCore,
  knownUser: User,
): StoreApi<UserState> {
  const records = getUserRecords(database);
  const initialUser = selectUnsentChanges(
    outbox.store.getState().writes,
  ).reduce(applyProfileChanges, knownUser);
  records.set(USER_RECORD_ID, initialUser);

  return createStore<UserState>((setState, getState) => {
    function saveUser(user: User): void {
      records.set(USER_RECORD_ID, user);
      setState({ user });
    }

    async function pullUser(): Promise<void> {
      const userBeforeRequest = getState().user;
      const unsentChanges = selectUnsentChanges(outbox.store.getState().writes);
      const remoteUser = await api.call(getCurrentUser, {});
      if (getState().user !== userBeforeRequest) {
        // The response may predate an edit made during the request.
        return pullUser();
      }
      saveUser(unsentChanges.reduce(applyProfileChanges, remoteUser));
    }

    const loop = scheduler.addLoop(pullUser, REFRESH_INTERVAL_MS);
    // The server may have rejected or adjusted an edit, and then its version must show.
    outbox.store.subscribe(({ writes }, previous) => {
      if (
        selectUnsentChanges(writes).length <
        selectUnsentChanges(previous.writes).length
      ) {
        loop.scheduleRun(0);
      }
    });

    return {
      user: initialUser,
      editProfile(changes) {
        outbox.enqueueWrite(
          updateProfile,
          { body: changes },
          'sync.writes.profile',
        );
        saveUser(applyProfileChanges(getState().user, changes));
      },
      refreshUser: () => loop.runNow(),
    };
  });
}
