import { act, renderHook } from '@testing-library/react-native';
import { buildRoundSession } from '../../../test/sessionFactory';
import { getOpenEnd } from '../../archery/sessionProgress';
import { useVoiceEntry } from '../../hooks/train/useVoiceEntry';
import { ServicesContext, type Services } from '../../services/services';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect: () => void) =>
    jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: String, i18n: { language: 'en' } }),
}));
jest.mock('../../hooks/usePermission', () => ({
  usePermission: () => ({ ensureGranted: async () => true }),
}));
jest.mock('../../hooks/useToast', () => ({
  useToast: () => ({ showToast: jest.fn() }),
}));

const openEnd = getOpenEnd(buildRoundSession('wa720_70'))!;

/** The recognizer reports "nine" once it is stopped. */
async function startListening() {
  const enterArrows = jest.fn(() => true);
  let resolvePhrase: (transcript: string) => void;
  const speech: Services['speech'] = {
    recognizePhrase: () => new Promise(resolve => (resolvePhrase = resolve)),
    stopListening: () => resolvePhrase('nine'),
  };
  const hook = renderHook(
    ({ sessionId, endIndex }: { sessionId: string; endIndex: number }) =>
      useVoiceEntry(sessionId, { ...openEnd, endIndex }, enterArrows),
    {
      initialProps: { sessionId: 'owner', endIndex: 0 },
      wrapper: ({ children }) => (
        <ServicesContext value={{ speech } as Services}>
          {children}
        </ServicesContext>
      ),
    },
  );
  await act(async () => void hook.result.current.toggleListening());
  return { ...hook, enterArrows };
}

test('a second tap stops listening and enters what was heard', async () => {
  const { result, enterArrows } = await startListening();

  await act(() => result.current.toggleListening());

  expect(enterArrows).toHaveBeenCalledWith([
    expect.objectContaining({ value: 9, source: 'voice' }),
  ]);
});

test.each([
  ['end', { sessionId: 'owner', endIndex: 1 }],
  ['card', { sessionId: 'guest', endIndex: 0 }],
])(
  'a change of %s closes the microphone and discards the phrase',
  async (_, props) => {
    const { result, rerender, enterArrows } = await startListening();

    await act(async () => rerender(props));

    expect(result.current.isListening).toBe(false);
    expect(enterArrows).not.toHaveBeenCalled();
  },
);
