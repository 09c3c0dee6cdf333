import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SessionRow } from '../../components/scoring/SessionRow';
import type { SharedSummary } from '../../contract/sharedSessions';

export function SharedSessionRow({
  summary,
}: {
  summary: SharedSummary;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <SessionRow
      summary={summary}
      onPress={() =>
        navigation.navigate('SharedSession', { sessionId: summary.id })
      }
    />
  );
}
