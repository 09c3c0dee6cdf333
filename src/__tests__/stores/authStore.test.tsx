import axios, { type AxiosAdapter } from 'axios';
import { createResponseError } from '../../../test/errorResponse';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../../../test/inMemoryServer';
import { buildFinishedSession } from '../../../test/sessionFactory';
import { createTestServices } from '../../../test/testServices';
import { revokeToken } from '../../contract/auth';
import type { AppStores } from '../../stores/appStores';
import { startApp } from './startApp';

const SESSION = buildFinishedSession('portsmouth', '9');

let server: InMemoryServer;
let device: ReturnType<typeof createTestServices>;
let auth: AppStores['auth'];

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  server = createInMemoryServer();
  axios.defaults.adapter = server.adapter;
  device = createTestServices();
  await restartApp();
});

async function restartApp() {
  ({ auth } = await startApp(device.services));
  return auth.getState().account;
}

async function signIn(identityToken = 'archer') {
  await auth.getState().signIn({ provider: 'google', identityToken });
  return auth.getState().account!;
}

/** Call before `signIn`. */
function failProfileEdits(status: number) {
  const adapter: AxiosAdapter = request =>
    request.method === 'patch'
      ? Promise.reject(createResponseError(request, status))
      : server.adapter(request);
  axios.defaults.adapter = adapter;
}

describe('start-up', () => {
  test('with an unreadable keychain leads to Sign-in', async () => {
    await signIn();
    jest
      .spyOn(device.services.tokenStore, 'loadToken')
      .mockRejectedValue(new Error('Keystore failure'));

    expect(await restartApp()).toBeNull();
  });

  test('with an unreadable storage erases nothing', async () => {
    const account = await signIn();
    account.sessions.saveSession(SESSION);
    await account.close();
    jest
      .spyOn(device.storages[`account-${account.userId}`]!, 'getAllKeys')
      .mockRejectedValueOnce(new Error('database is locked'));
    await restartApp();

    const restoredAccount = await restartApp();

    expect(await restoredAccount!.sessions.readSession(SESSION.id)).toEqual(
      SESSION,
    );
  });

  test('opens the account when every record but the user is truncated', async () => {
    const account = await signIn();
    account.sessions.saveSession(SESSION);
    account.counter.getState().addArrows(6);
    account.equipmentStore.getState().saveSetup(SESSION.id, {
      name: 'Outdoor',
      bowType: 'recurve',
      shaftMm: null,
      eyeToSightCm: null,
    });
    account.seenStoriesStore
      .getState()
      .markSeen({ id: 'story', expiresAt: SESSION.startedAt });
    account.competitionCards
      .getState()
      .saveDraft('card', { endIndex: 0, stageIndex: 0, arrows: [] });
    account.drafts.addDraft({
      id: 'draft',
      createdAtMs: 0,
      destination: 'post',
      caption: '',
      durationH: 24,
      attachment: { kind: 'session', sessionId: SESSION.id },
      error: null,
    });
    await account.close();
    await device.storages.device!.setMany({ preferences: '{}', timer: '{}' });
    for (const { values } of Object.values(device.storages)) {
      for (const [key, json] of values) {
        values.set(key, key.startsWith('user:') ? json : json.slice(0, -1));
      }
    }

    expect(await restartApp()).toMatchObject({ userId: account.userId });
  });
});

describe('sign-out', () => {
  test('keeps unsynced sessions from the next account', async () => {
    (await signIn()).sessions.saveSession(SESSION);
    await auth.getState().signOut();

    const otherAccount = await signIn('other archer');

    expect(otherAccount.sessions.index.listEntries()).toEqual([]);
  });

  test('with a full storage keeps an unsaved session for the next sign-in', async () => {
    const account = await signIn();
    device.storages[`account-${account.userId}`]!.isFull = true;
    account.sessions.saveSession(SESSION);
    await auth.getState().signOut();

    const { sessions } = await signIn();

    expect(await sessions.readSession(SESSION.id)).toEqual(SESSION);
    expect(sessions.getSyncState(SESSION.id)).toBe('local');
  });

  test('ends a sync in progress, even if the token is not revoked', async () => {
    const adapter: AxiosAdapter = async request => {
      if (request.method === 'put') {
        await auth.getState().signOut();
      } else if (request.url === revokeToken.path) {
        throw new Error('Network Error');
      }
      return server.adapter(request);
    };
    axios.defaults.adapter = adapter;
    const { sessions, scheduler, userId } = await signIn();
    sessions.saveSession(SESSION);
    sessions.saveSession(buildFinishedSession('portsmouth', '8'));

    scheduler.setEnabled(true);
    await scheduler.runAll();

    expect(server.listSessions(userId)).toMatchObject([{ id: SESSION.id }]);
  });

  test('removes the cached responses', async () => {
    const { queryClient, userId } = await signIn();
    await queryClient.fetchQuery({
      queryKey: ['roster'],
      queryFn: () => ['Kenji'],
    });
    await jest.advanceTimersByTimeAsync(10);
    const { values } = device.storages[`cache-${userId}`]!;
    expect(values.size).toBe(1);

    await auth.getState().signOut();

    expect(values.size).toBe(0);
  });
});

describe('a queued profile edit', () => {
  test('that completes the profile survives a refresh of the user', async () => {
    failProfileEdits(503);
    const { userStore, scheduler } = await signIn();
    userStore.getState().editProfile({ displayName: 'Maya' });

    scheduler.setEnabled(true);
    await scheduler.runAll();

    expect(userStore.getState().user).toMatchObject({
      displayName: 'Maya',
      isProfileComplete: true,
    });
  });

  test('still shows after the next sign-in', async () => {
    (await signIn()).userStore.getState().editProfile({ displayName: 'Maya' });
    await auth.getState().signOut();

    const { userStore } = await signIn();

    expect(userStore.getState().user).toMatchObject({
      displayName: 'Maya',
      isProfileComplete: true,
    });
  });

  test('no longer shows once the server rejects it', async () => {
    failProfileEdits(400);
    const { userStore, scheduler } = await signIn();
    userStore.getState().editProfile({ isPrivate: true });

    scheduler.setEnabled(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(userStore.getState().user.isPrivate).toBe(false);
  });
});
