import {
  StackActions,
  useFocusEffect,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useSession } from '../../../hooks/useSession';
import { markSessionActive } from '../../../stores/activeSession';
import { SessionLoader } from '../SessionLoader';
import { Scorecard } from './Scorecard';

export function ScoringScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { sessionId } = route.params;
  const navigation = useNavigation();
  const { database } = useAccount();
  const isFinished = Boolean(useSession(sessionId)?.finishedAt);
  useKeepAwake();
  useEffect(
    () => markSessionActive(database, sessionId),
    [database, sessionId],
  );

  // Another device can finish the session too.
  useFocusEffect(
    useCallback(() => {
      if (isFinished) {
        navigation.dispatch(
          StackActions.replace('SessionDetail', { sessionId }),
        );
      }
    }, [isFinished, navigation, sessionId]),
  );

  return (
    <SessionLoader sessionId={sessionId}>
      {session => <Scorecard session={session} />}
    </SessionLoader>
  );
}
