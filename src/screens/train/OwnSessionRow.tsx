import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionSummary } from '../../archery/sessionSummary';
import { PersonalBestIcon } from '../../components/PersonalBestIcon';
import { SessionRow } from '../../components/scoring/SessionRow';
import { useOpenSession } from '../../hooks/train/useOpenSession';
import { joinDetails } from '../../i18n/archeryLabels';
import { SyncIndicator } from './SyncIndicator';

export function OwnSessionRow({
  summary,
  isPersonalBest,
}: {
  summary: SessionSummary;
  isPersonalBest?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const isShortRound = summary.roundCode !== null && !summary.isCompleteRound;
  return (
    <SessionRow
      summary={summary}
      note={joinDetails(
        summary.guestName,
        summary.finishedAt === null
          ? t('train.inProgress')
          : isShortRound && t('train.incomplete'),
      )}
      indicators={
        <>
          <SyncIndicator sessionId={summary.id} />
          {isPersonalBest && <PersonalBestIcon />}
        </>
      }
      onPress={() => openSession(summary)}
    />
  );
}
