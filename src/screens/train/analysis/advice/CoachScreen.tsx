import type { StaticScreenProps } from '@react-navigation/native';
import { CircleCheck, SearchX } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../../../archery/coach/finding';
import { MIN_ARROW_COUNT } from '../../../../archery/coach/historyFindings';
import type { Comparison, Review } from '../../../../archery/coach/review';
import {
  isCorrection,
  type SightCorrection,
  type TargetAdvice,
} from '../../../../archery/sightAdvice';
import { isSameTarget } from '../../../../archery/targets';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { FigureRow } from '../../../../components/FigureRow';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import type { CoachReply } from '../../../../contract/coach';
import { useCoachReplies } from '../../../../hooks/analysis/useCoachReplies';
import { useFormat } from '../../../../hooks/useFormat';
import { getSessionTitle, joinDetails } from '../../../../i18n/archeryLabels';
import { SessionLoader } from '../../SessionLoader';
import { FindingCard } from './FindingCard';

function findCorrection(
  { kind, target }: Finding,
  sightAdvice: TargetAdvice[],
): SightCorrection | undefined {
  if (kind !== 'offCenter' || !target) {
    return undefined;
  }
  const advice = sightAdvice.find(item =>
    isSameTarget(item.target, target),
  )?.advice;
  return advice && isCorrection(advice) ? advice : undefined;
}

function ComparisonCard({
  average,
  usualAverage,
  sessionCount,
}: Comparison): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  // Rounded first, so that the three figures on screen agree.
  const current = Math.round(average * 100) / 100;
  const usual = Math.round(usualAverage * 100) / 100;
  return (
    <Card>
      <FigureRow
        figures={[
          {
            label: t('coach.comparison.average'),
            value: formatNumber(current, 2),
          },
          { label: t('coach.comparison.usual'), value: formatNumber(usual, 2) },
          {
            label: t('coach.comparison.difference'),
            value:
              (current > usual ? '+' : '') + formatNumber(current - usual, 2),
          },
        ]}
      />
      <AppText variant="caption" tone="muted">
        {t('coach.comparison.caption', { count: sessionCount })}
      </AppText>
    </Card>
  );
}

/** Says what the review could not examine, and stands in for the findings when there are none. */
function ReviewConclusion({ basis, findings }: Review): ReactElement {
  const { t } = useTranslation();
  const limitation =
    basis === 'positions'
      ? undefined
      : t(`coach.basis.${basis}`, { minimum: MIN_ARROW_COUNT });
  const wereArrowsTested = basis === 'positions' || basis === 'values';
  if (findings.length === 0 && !wereArrowsTested) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('coach.tooLittleDataTitle')}
        message={limitation}
      />
    );
  }
  return (
    <>
      {findings.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('coach.noFaultTitle')}
          message={t('coach.noFaultMessage')}
        />
      )}
      {limitation !== undefined && <Banner message={limitation} />}
    </>
  );
}

function CoachReplies({
  replies,
}: {
  replies: CoachReply[];
}): ReactElement | null {
  const review = replies.find(reply => reply.kind === 'coach')?.content;
  const sightAdvice = replies.find(reply => reply.kind === 'sight')?.content;
  if (!review || !sightAdvice) {
    return null;
  }
  return (
    <>
      {review.comparison && <ComparisonCard {...review.comparison} />}
      {review.findings.map((finding, index) => (
        <FindingCard
          key={index}
          finding={finding}
          correction={findCorrection(finding, sightAdvice)}
        />
      ))}
      <ReviewConclusion {...review} />
    </>
  );
}

export function CoachScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const query = useCoachReplies(sessionId);
  return (
    <SessionLoader sessionId={sessionId}>
      {session => (
        <Screen
          title={t('coach.title')}
          subtitle={joinDetails(
            getSessionTitle(t, session),
            formatRelativeDay(session.shotDate),
          )}
        >
          <QueryView query={query}>
            {replies => <CoachReplies replies={replies} />}
          </QueryView>
        </Screen>
      )}
    </SessionLoader>
  );
}
