import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { buildFinishedSession } from '../../../test/sessionFactory';
import { useSessionNotes } from '../../hooks/analysis/useSessionNotes';
import { openTestAccount } from './testAccount';

test('notes are saved at once when the app goes to the background', async () => {
  const { account, renderAccountHook } = await openTestAccount();
  const session = buildFinishedSession('portsmouth', '9');
  account.sessions.saveSession(session);
  await account.sessions.loadSession(session.id);
  const flow = renderAccountHook(() => useSessionNotes(session));

  act(() => {
    flow.current.changeNotes('Gusty');
    focusManager.setFocused(false);
  });

  expect(account.sessions.getLoadedSession(session.id)?.notes).toBe('Gusty');
});
