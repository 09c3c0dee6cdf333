import { useNavigation } from '@react-navigation/native';
import { isThisISOWeek } from 'date-fns/isThisISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { Target } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionSummary } from '../../archery/sessionSummary';
import { Banner } from '../../components/Banner';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { usePersonalBestIds } from '../../hooks/stats/usePersonalBests';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSessionList } from '../../hooks/train/useSessionList';
import { useSyncCounts } from '../../hooks/account/useSyncCounts';
import { LiveCardShortcuts } from '../club/competition/card/LiveCardShortcuts';
import { InProgressCard } from './InProgressCard';
import { OwnSessionRow } from './OwnSessionRow';
import { TrainTiles } from './TrainTiles';

function SyncProblemBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { problemCount } = useSyncCounts();
  if (problemCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('sync.problems', { count: problemCount })}
      action={{
        label: t('sync.review'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  );
}

export function TrainScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { scheduler } = useAccount();
  const { summaries, loadMore } = useSessionList();
  const personalBestIds = usePersonalBestIds();
  const refreshProps = usePullToRefresh(() => scheduler.runAll());
  const inProgress = summaries?.find(
    summary => summary.finishedAt === null && summary.origin === 'scored',
  );
  const listedSummaries =
    summaries?.filter(summary => summary !== inProgress) ?? [];

  function getSectionTitle({ shotDate }: SessionSummary): string {
    return isThisISOWeek(parseISO(shotDate))
      ? t('train.thisWeek')
      : formatMonth(shotDate);
  }

  function renderEmptyState(): ReactElement | undefined {
    if (!summaries) {
      return <LoadingState />;
    }
    return inProgress ? undefined : (
      <EmptyState
        icon={Target}
        title={t('train.emptyTitle')}
        message={t('train.emptyMessage')}
      />
    );
  }

  return (
    <Screen title={t('common.tabs.Train')} isScrollable={false}>
      <List
        data={listedSummaries}
        keyExtractor={summary => summary.id}
        onEndReached={loadMore}
        {...refreshProps}
        emptyState={renderEmptyState()}
        header={
          <>
            <SyncProblemBanner />
            <LiveCardShortcuts />
            {inProgress && <InProgressCard summary={inProgress} />}
            <TrainTiles />
          </>
        }
        renderItem={({ item, index }) => {
          const previous = listedSummaries[index - 1];
          const sectionTitle = getSectionTitle(item);
          return (
            <>
              {(!previous || getSectionTitle(previous) !== sectionTitle) && (
                <SectionTitle title={sectionTitle} isInList />
              )}
              <OwnSessionRow
                summary={item}
                isPersonalBest={personalBestIds.has(item.id)}
              />
            </>
          );
        }}
      />
    </Screen>
  );
}
