import { useNavigation } from '@react-navigation/native';
import type { SessionSummary } from '../../archery/sessionSummary';
import { useAccount } from '../useAccount';

/** Returns the function that opens one of the user's sessions on the screen that its state needs. */
export function useOpenSession(): (
  summary: Pick<SessionSummary, 'id' | 'finishedAt'>,
) => void {
  const navigation = useNavigation();
  const { sessions } = useAccount();
  return ({ id, finishedAt }) => {
    if (sessions.getSyncState(id) === 'conflict') {
      navigation.navigate('Conflict', { sessionId: id });
    } else if (finishedAt === null) {
      navigation.navigate('Scoring', { sessionId: id });
    } else {
      navigation.navigate('SessionDetail', { sessionId: id });
    }
  };
}
