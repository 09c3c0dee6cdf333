import {
  ChevronLeft,
  ChevronRight,
  CircleCheck,
  CloudUpload,
} from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { useScreenSize } from '../../../components/useScreenSize';
import {
  DUES_FILTERS,
  listDues,
  type DuesFilter,
  type DuesSummary,
} from '../../../contract/clubDues';
import type { Club } from '../../../contract/clubs';
import { useDueChanges } from '../../../hooks/club/useDueChanges';
import { useSearch } from '../../../hooks/club/useSearch';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { NoMembers } from '../NoMembers';
import { useTeamHints } from '../useTeamHints';
import { BalanceCard } from './BalanceCard';
import { DuesTableHeader, DuesTableRow } from './DuesTableRows';

interface Props {
  club: Club;
  teamId: string | null;
  /** Has at least one period. */
  summary: DuesSummary;
  refetchSummary(): Promise<unknown>;
}

export function DuesTable({
  club,
  teamId,
  summary,
  refetchSummary,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { searchField, search } = useSearch();
  const [filter, setFilter] = useState<DuesFilter>('all');
  const [hiddenLaterCount, setHiddenLaterCount] = useState(0);
  const columnCount = useScreenSize().isNarrow ? 2 : 3;
  const firstIndex = Math.max(
    summary.periods.length - columnCount - hiddenLaterCount,
    0,
  );
  const periods = summary.periods.slice(firstIndex, firstIndex + columnCount);
  const range = {
    from: periods[0]?.period ?? '',
    to: periods.at(-1)?.period ?? '',
  };

  const query = usePagedQuery(listDues, {
    params: { clubId: club.id },
    query: {
      ...range,
      teamId: teamId ?? undefined,
      filter,
      search,
    },
  });
  const changes = useDueChanges(club, query.dataUpdatedAt, range);
  const teamHints = useTeamHints(club);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([query.refetch(), refetchSummary()]),
  );

  return (
    <PagedList
      query={query}
      keyExtractor={member => member.id}
      {...refreshProps}
      header={
        <>
          {!isOnline && changes.pendingCount > 0 && (
            <Banner
              icon={CloudUpload}
              message={t('club.dues.pending', { count: changes.pendingCount })}
            />
          )}
          <BalanceCard
            balances={summary.periods}
            arrearsAmount={summary.arrearsAmount}
            currency={club.currency}
          />
          <SearchField {...searchField} />
          <ChipGroup
            label={t('club.dues.show')}
            isLabelHidden
            layout="equal"
            options={DUES_FILTERS}
            value={filter}
            getOptionLabel={option => t(`club.dues.filters.${option}`)}
            onChange={option => setFilter(option)}
          />
          <DuesTableHeader club={club} periods={periods}>
            {summary.periods.length > columnCount && (
              <>
                <IconButton
                  icon={ChevronLeft}
                  label={t('club.dues.earlier')}
                  disabled={firstIndex === 0}
                  onPress={() => setHiddenLaterCount(hiddenLaterCount + 1)}
                />
                <IconButton
                  icon={ChevronRight}
                  label={t('club.dues.later')}
                  disabled={hiddenLaterCount === 0}
                  onPress={() => setHiddenLaterCount(hiddenLaterCount - 1)}
                />
              </>
            )}
          </DuesTableHeader>
        </>
      }
      emptyState={
        filter === 'all' || search ? (
          <NoMembers isSearch={search !== undefined} />
        ) : (
          <EmptyState
            icon={CircleCheck}
            title={t(`club.dues.empty.${filter}`)}
          />
        )
      }
      renderItem={({ item }) => (
        <DuesTableRow
          club={club}
          periods={periods}
          member={changes.applyPendingChanges(item)}
          teamHint={teamHints.get(item.id)}
          changes={changes}
        />
      )}
    />
  );
}
