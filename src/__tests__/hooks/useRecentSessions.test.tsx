import { waitFor } from '@testing-library/react-native';
import { buildRoundSession } from '../../../test/sessionFactory';
import { useRecentSessions } from '../../hooks/train/useRecentSessions';
import { openTestAccount } from './testAccount';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect: () => void) =>
    jest.requireActual('react').useEffect(effect, [effect]),
}));

test('a competition card, whose bow the organizer chose, sets no default for a new session', async () => {
  const { account, renderAccountHook } = await openTestAccount();
  account.sessions.saveSession(
    buildRoundSession('portsmouth', { bowType: 'barebow' }),
  );
  account.sessions.saveSession(
    buildRoundSession('portsmouth', {
      bowType: 'recurve',
      origin: 'competition',
    }),
  );

  const recentSessions = renderAccountHook(useRecentSessions);

  await waitFor(() =>
    expect(recentSessions.current).toMatchObject([{ bowType: 'barebow' }]),
  );
});
