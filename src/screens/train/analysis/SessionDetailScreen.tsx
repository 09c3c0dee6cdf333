import type { StaticScreenProps } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../archery/session';
import { summarizeSession } from '../../../archery/sessionSummary';
import { Banner } from '../../../components/Banner';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { ProSection } from '../../../components/pro/ProSection';
import { ScoreSheet } from '../../../components/scoring/ScoreSheet';
import { TotalsBar } from '../../../components/scoring/TotalsBar';
import { Screen } from '../../../components/Screen';
import { SessionStanding } from '../../../components/SessionStanding';
import { useFormat } from '../../../hooks/useFormat';
import { getSessionTitle, joinDetails } from '../../../i18n/archeryLabels';
import { SessionLoader } from '../SessionLoader';
import { SessionMenu } from '../SessionMenu';
import { AdviceActions } from './advice/AdviceActions';
import { GroupSection } from './detail/GroupSection';
import { NotesField } from './detail/NotesField';
import { DistributionChart, EndCharts } from './detail/ScoreCharts';
import { SessionStatistics } from './detail/SessionStatistics';

interface Props {
  session: Session;
}

function haveSameArrows(previous: Props, next: Props): boolean {
  return previous.session.ends === next.session.ends;
}

/** Memoized, so that typing a note does not redraw the canvases. */
const ArrowAnalysis = memo(function ArrowAnalysis({
  session,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CollapsibleCard title={t('analysis.heatmap.title')}>
        <GroupSection session={session} />
      </CollapsibleCard>
      <CollapsibleCard title={t('analysis.ends.title')}>
        <ProSection>
          <EndCharts session={session} />
        </ProSection>
      </CollapsibleCard>
      <CollapsibleCard title={t('analysis.distribution.title')} startsCollapsed>
        <ProSection>
          <DistributionChart session={session} />
        </ProSection>
      </CollapsibleCard>
      <CollapsibleCard title={t('analysis.statistics.title')} startsCollapsed>
        <SessionStatistics session={session} />
      </CollapsibleCard>
    </>
  );
}, haveSameArrows);

function SessionDetail({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const summary = summarizeSession(session);
  const hasScoringArrows = summary.targets.length > 0;

  return (
    <Screen
      title={getSessionTitle(t, session)}
      subtitle={joinDetails(
        formatRelativeDay(session.shotDate),
        t(`common.bows.${session.bowType}`),
        session.origin !== 'scored' &&
          t(`analysis.origins.${session.origin}`, { name: summary.guestName }),
      )}
      actions={<SessionMenu session={session} />}
      footer={hasScoringArrows && <AdviceActions session={session} />}
    >
      <TotalsBar session={session} />
      <SessionStanding summary={summary} />
      {session.declaredScore && <Banner message={t('analysis.totalOnly')} />}
      {hasScoringArrows && <ArrowAnalysis session={session} />}
      <NotesField session={session} />
      {session.ends.length > 0 && (
        <CollapsibleCard title={t('analysis.scoreSheet')}>
          <ScoreSheet session={session} />
        </CollapsibleCard>
      )}
    </Screen>
  );
}

export function SessionDetailScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {session => <SessionDetail key={session.id} session={session} />}
    </SessionLoader>
  );
}
