import { act, waitFor } from '@testing-library/react-native';
import { updateProfile } from '../../contract/users';
import { useBowSetupForm } from '../../hooks/analysis/useBowSetupForm';
import { useNewSession } from '../../hooks/train/useNewSession';
import { usePaperScore } from '../../hooks/transfer/usePaperScore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { openTestAccount } from './testAccount';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ dispatch: jest.fn() }),
  usePreventRemove: jest.fn(),
}));

async function submitTwice(submitForm: () => Promise<void>) {
  await act(() => Promise.all([submitForm(), submitForm()]));
}

test('a paper score submitted twice is saved once', async () => {
  const { account, renderAccountHook } = await openTestAccount();
  const flow = renderAccountHook(usePaperScore);
  await act(async () => {
    flow.current.form.setValue('roundCode', 'portsmouth');
    flow.current.form.setValue('total', 540);
  });

  await submitTwice(flow.current.saveScore);

  expect(account.sessions.index.listEntries()).toHaveLength(1);
});

test('a session with a guest started twice has two cards', async () => {
  const { account, renderAccountHook } = await openTestAccount();
  const flow = renderAccountHook(() => useNewSession([]));
  await act(async () =>
    flow.current.form.setValue('guests', [
      { name: 'Kenji', bowType: 'recurve', faceCode: null },
    ]),
  );

  await submitTwice(flow.current.startSession);

  expect(account.sessions.index.listEntries()).toHaveLength(2);
});

test('a new set-up submitted twice is saved once', async () => {
  const { account, renderAccountHook } = await openTestAccount();
  const flow = renderAccountHook(() => useBowSetupForm(undefined));
  await act(async () => flow.current.form.setValue('name', 'Outdoor'));

  await submitTwice(flow.current.submitForm);

  expect(account.equipmentStore.getState().setups).toHaveLength(1);
});

test('a mutation is not sent again while the same one is in flight', async () => {
  const { account, renderAccountHook } = await openTestAccount();
  const call = jest.spyOn(account.api, 'call');
  const mutation = renderAccountHook(() => useApiMutation(updateProfile));

  act(() => {
    for (const displayName of ['Maya', 'Maya', 'Kenji']) {
      mutation.current.mutate({ body: { displayName } });
    }
  });
  await waitFor(() => expect(mutation.current.isSuccess).toBe(true));

  expect(call.mock.calls.map(([, input]) => input)).toEqual([
    { body: { displayName: 'Maya' } },
    { body: { displayName: 'Kenji' } },
  ]);
});
