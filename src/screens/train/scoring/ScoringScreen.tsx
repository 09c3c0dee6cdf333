import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useScoringGroup } from '../../../hooks/train/useScoringGroup';
import { markSessionActive } from '../../../stores/activeSession';
import { SessionLoader } from '../SessionLoader';
import { Scorecard } from './Scorecard';

export function ScoringScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { sessionId } = route.params;
  const { database } = useAccount();
  const group = useScoringGroup(sessionId);
  useKeepAwake();
  useEffect(
    () => markSessionActive(database, sessionId),
    [database, sessionId],
  );

  return (
    <SessionLoader sessionId={sessionId}>
      {session => <Scorecard session={session} group={group} />}
    </SessionLoader>
  );
}
