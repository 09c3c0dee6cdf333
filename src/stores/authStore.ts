import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '../api/apiClient';
import {
  createNonce,
  revokeToken,
  signInWithApple,
  signInWithGoogle,
} from '../contract/auth';
import type { User } from '../contract/users';
import type { Services } from '../services/services';
import type { Credential } from '../services/signIn';
import type { KeyValueStorage } from '../services/storage';
import { LocalDatabase } from '../sync/localDatabase';
import { openAccount, type Account } from './account';
import { readStoredUser } from './userStore';

export interface AuthState {
  account: Account | null;
  /** True when the last account was closed because the server refused its token. */
  wasTokenRefused: boolean;
  restoreAccount(): Promise<void>;
  fetchNonce(): Promise<string>;
  signIn(credential: Credential): Promise<User>;
  /** Keeps the account's own data, so unsynced work uploads after the next sign-in. */
  signOut(): Promise<void>;
  /** Signs out and clears the account's storage. For use after the server has deleted the account. */
  eraseLocalAccount(): Promise<void>;
}

export function createAuthStore(services: Services): StoreApi<AuthState> {
  const publicApi = createApiClient({ baseUrl: services.apiUrl });

  /** By user id. They hold changes in memory that a full storage refused. */
  const unsavedDatabases = new Map<string, LocalDatabase>();

  function openAccountStorage(userId: string): KeyValueStorage {
    return services.openStorage(`account-${userId}`);
  }

  function openDatabase(userId: string): Promise<LocalDatabase> {
    return LocalDatabase.open(
      openAccountStorage(userId),
      unsavedDatabases.get(userId),
    );
  }

  return createStore<AuthState>((setState, getState) => {
    async function activateAccount(
      database: LocalDatabase,
      token: string,
      user: User,
    ): Promise<Account> {
      function onTokenRefused(): void {
        // A late response must not close the account that signed in afterwards.
        if (getState().account?.token === token) {
          void closeAccount(true);
        }
      }
      const account = await openAccount({
        services,
        database,
        token,
        user,
        onTokenRefused,
      });
      unsavedDatabases.delete(user.id);
      setState({ account, wasTokenRefused: false });
      return account;
    }

    /** Never rejects, so that no step keeps the later ones from running. */
    async function closeAccount(wasTokenRefused: boolean): Promise<void> {
      const { account } = getState();
      if (!account) {
        return;
      }
      setState({ account: null, wasTokenRefused });
      // Screens unmount and save their last input during this call.
      await services.tokenStore.clearToken().catch(console.warn);
      await account
        .close()
        .catch(() => unsavedDatabases.set(account.userId, account.database));
      await account.responseCache.clearResponses().catch(console.warn);
    }

    return {
      account: null,
      wasTokenRefused: false,

      async restoreAccount() {
        const [userId, token] =
          (await services.tokenStore.loadToken())?.split(' ') ?? [];
        if (!userId || !token) {
          return;
        }
        const database = await openDatabase(userId);
        // The iOS keychain outlives a reinstall; the stored user does not.
        const user = await readStoredUser(database);
        if (user) {
          await activateAccount(database, token, user);
        }
      },

      fetchNonce: async () => (await publicApi.call(createNonce, {})).nonce,

      async signIn(credential) {
        const { token, user } =
          credential.provider === 'apple'
            ? await publicApi.call(signInWithApple, { body: credential })
            : await publicApi.call(signInWithGoogle, { body: credential });
        // One keychain item holds both, so a token is never paired with another user's storage.
        await services.tokenStore.saveToken(`${user.id} ${token}`);
        const account = await activateAccount(
          await openDatabase(user.id),
          token,
          user,
        );
        return account.userStore.getState().user;
      },

      async signOut() {
        // Its own client outlives the account's. Revocation fails offline; the token is discarded either way.
        createApiClient({
          baseUrl: services.apiUrl,
          token: getState().account?.token,
        })
          .call(revokeToken, {})
          .catch(() => undefined);
        await closeAccount(false);
        await services.signIn.signOut();
      },

      async eraseLocalAccount() {
        const { account } = getState();
        await closeAccount(false);
        if (account) {
          unsavedDatabases.delete(account.userId);
          await openAccountStorage(account.userId).clear();
        }
        await services.signIn.signOut();
      },
    };
  });
}
