import { act, renderHook, waitFor } from '@testing-library/react-native';
import { buildFinishedSession } from '../../../test/sessionFactory';
import { updateProfile } from '../../contract/users';
import { useSyncCounts } from '../../hooks/account/useSyncCounts';
import { usePendingWrites } from '../../hooks/usePendingWrites';
import { useStartup } from '../../hooks/useStartup';
import { openTestAccount } from './testAccount';

test('unsent counter taps count as one unsynced change', async () => {
  const { account, renderAccountHook } = await openTestAccount();
  account.counter.getState().addArrows(6);
  account.counter.getState().addArrows(3);

  expect(renderAccountHook(useSyncCounts).current.unsyncedCount).toBe(1);
});

describe('a write that was acknowledged before the screen opened', () => {
  const input = { body: { displayName: 'Maya' } };

  async function listPendingWrites(dataUpdatedAt: number) {
    const { account, renderAccountHook } = await openTestAccount();
    account.outbox.enqueueWrite(updateProfile, input, 'sync.writes.profile');
    await account.outbox.sendPendingWrites(account.api);
    return renderAccountHook(() =>
      usePendingWrites(updateProfile, dataUpdatedAt),
    ).current;
  }

  test('is applied to an older response', async () => {
    expect(await listPendingWrites(Date.now() - 60_000)).toEqual([input]);
  });

  test('is not applied to a newer response', async () => {
    expect(await listPendingWrites(Date.now() + 60_000)).toEqual([]);
  });
});

test('a pull that outlives its App does not overwrite the storage', async () => {
  const { services, account } = await openTestAccount();
  const session = buildFinishedSession('portsmouth', '9');
  const startup = renderHook(() => useStartup(services));
  await waitFor(() => expect(startup.result.current).not.toBeNull());
  const unmountedAccount = startup.result.current!.auth.getState().account!;
  await act(async () => startup.unmount());
  account.sessions.saveSession(session);
  await account.database.flush();

  unmountedAccount.sessions.applyRemoteVersion({
    id: session.id,
    session: { ...session, ends: [] },
    updatedAt: session.startedAt,
    deviceName: 'Test phone',
  });
  await unmountedAccount.database.flush();

  expect(await account.sessions.readSession(session.id)).toEqual(session);
});
