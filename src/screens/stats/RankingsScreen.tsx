import { ListOrdered } from '../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BOW_TYPES } from '../../archery/session';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RoundField } from '../../components/scoring/RoundField';
import { Screen } from '../../components/Screen';
import { listMyClubs } from '../../contract/clubs';
import { listRanking, type RankingFilter } from '../../contract/rankings';
import { usePersonalBests } from '../../hooks/stats/usePersonalBests';
import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { OwnRank } from './OwnRank';
import { RankingRow } from './RankingRow';

const DEFAULT_ROUND_CODE = 'wa720_70';

interface FilterProps {
  filter: RankingFilter;
  onChange(filter: RankingFilter): void;
}

function RankingFilters({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const clubs = useApiQuery(listMyClubs, {}).data?.clubs ?? [];
  const scopeLabels: Record<string, string> = {
    everyone: t('stats.rankings.everyone'),
    following: t('stats.rankings.following'),
    ...Object.fromEntries(clubs.map(club => [club.id, club.name])),
  };
  return (
    <>
      <ChipGroup
        label={t('stats.rankings.scope')}
        isLabelHidden
        layout="scroll"
        options={Object.keys(scopeLabels)}
        getOptionLabel={scope => scopeLabels[scope] ?? ''}
        value={filter.scope}
        onChange={scope => onChange({ ...filter, scope })}
      />
      <ChipGroup
        label={t('common.bow')}
        isLabelHidden
        layout="scroll"
        options={[null, ...BOW_TYPES]}
        getOptionLabel={bowType =>
          bowType ? t(`common.bows.${bowType}`) : t('stats.rankings.allBows')
        }
        value={filter.bowType ?? null}
        onChange={bowType =>
          onChange({ ...filter, bowType: bowType ?? undefined })
        }
      />
    </>
  );
}

function Rankings({
  initialRoundCode,
}: {
  initialRoundCode: string;
}): ReactElement {
  const { t } = useTranslation();
  const [roundCode, setRoundCode] = useState(initialRoundCode);
  const [filter, setFilter] = useState<RankingFilter>({ scope: 'everyone' });
  const query = usePagedQuery(listRanking, {
    params: { roundCode },
    query: filter,
  });

  return (
    <Screen
      title={t('stats.rankings.title')}
      subtitle={t('stats.rankings.subtitle')}
      isScrollable={false}
      footer={<OwnRank roundCode={roundCode} filter={filter} />}
    >
      <PagedList
        query={query}
        keyExtractor={entry => entry.person.id}
        renderItem={({ item }) => <RankingRow entry={item} />}
        header={
          <>
            <RoundField value={roundCode} onChange={setRoundCode} />
            <RankingFilters filter={filter} onChange={setFilter} />
          </>
        }
        emptyState={
          <EmptyState
            icon={ListOrdered}
            title={t('stats.rankings.emptyTitle')}
            message={t('stats.rankings.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

/** Opens on the round that the archer shoots most. */
export function RankingsScreen(): ReactElement {
  const { t } = useTranslation();
  const bests = usePersonalBests();
  return bests ? (
    <Rankings initialRoundCode={bests[0]?.roundCode ?? DEFAULT_ROUND_CODE} />
  ) : (
    <Screen title={t('stats.rankings.title')}>
      <LoadingState />
    </Screen>
  );
}
