import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ScoreSheet } from '../../../components/scoring/ScoreSheet';
import { TotalsBar } from '../../../components/scoring/TotalsBar';
import { Screen } from '../../../components/Screen';
import { useFormat } from '../../../hooks/useFormat';
import { getSessionTitle, joinDetails } from '../../../i18n/archeryLabels';
import { SessionLoader } from '../SessionLoader';
import { SessionMenu } from '../SessionMenu';

export function SessionDetailScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {session => (
        <Screen
          title={getSessionTitle(t, session)}
          subtitle={joinDetails(
            formatRelativeDay(session.shotDate),
            t(`common.bows.${session.bowType}`),
          )}
          actions={<SessionMenu session={session} />}
        >
          <TotalsBar session={session} />
          <Card>
            <ScoreSheet session={session} />
          </Card>
        </Screen>
      )}
    </SessionLoader>
  );
}
