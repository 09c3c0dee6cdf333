import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPositionedArrows,
  MIN_GROUP_ARROW_COUNT,
} from '../../archery/groups';
import { CollapsibleCard } from '../../components/CollapsibleCard';
import {
  getVisibleData,
  QueryPlaceholder,
  StaleDataBanner,
} from '../../components/QueryView';
import { ScoreSheet } from '../../components/scoring/ScoreSheet';
import { TotalsBar } from '../../components/scoring/TotalsBar';
import { Screen } from '../../components/Screen';
import { getSharedSession } from '../../contract/sharedSessions';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormat } from '../../hooks/useFormat';
import { getSessionTitle, joinDetails } from '../../i18n/archeryLabels';
import { GroupSection } from '../train/analysis/detail/GroupSection';

/** A session as other people see it: read-only and without notes. */
export function SharedSessionScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const query = useApiQuery(getSharedSession, {
    params: { id: route.params.sessionId },
  });
  const data = getVisibleData(query);

  if (!data) {
    return (
      <Screen title={t('profile.session')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  const session = { ...data.session, notes: '', bowSetupId: null };
  return (
    <Screen
      title={getSessionTitle(t, session)}
      subtitle={joinDetails(
        data.owner.displayName,
        formatRelativeDay(session.shotDate),
        t(`common.bows.${session.bowType}`),
      )}
    >
      <StaleDataBanner query={query} />
      <TotalsBar session={session} />
      {getPositionedArrows(session.ends).length >= MIN_GROUP_ARROW_COUNT && (
        <CollapsibleCard title={t('analysis.heatmap.title')}>
          <GroupSection session={session} />
        </CollapsibleCard>
      )}
      {session.ends.length > 0 && (
        <CollapsibleCard title={t('analysis.scoreSheet')}>
          <ScoreSheet session={session} />
        </CollapsibleCard>
      )}
    </Screen>
  );
}
