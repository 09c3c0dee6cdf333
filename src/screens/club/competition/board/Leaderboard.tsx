import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryKey } from '../../../../archery/competition/entry';
import { computeStandings } from '../../../../archery/competition/standings';
import { ChipGroup } from '../../../../components/ChipGroup';
import { List } from '../../../../components/List';
import { SectionTitle } from '../../../../components/SectionTitle';
import type { Board } from '../../../../contract/competitions';
import {
  getCategoryLabel,
  getTieBreakLabel,
} from '../../../../i18n/competitionLabels';
import { StandingRow } from './StandingRow';

export function Leaderboard({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const [chosenKey, chooseCategory] = useState<string | null>(null);
  const groups = computeStandings(board.entries, board.roundCode).map(
    group => ({ ...group, key: getCategoryKey(group.category) }),
  );
  const selectedGroup = groups.find(group => group.key === chosenKey);
  const rows = (selectedGroup ? [selectedGroup] : groups).flatMap(group =>
    group.standings.map(standing => ({ group, standing })),
  );

  function getFilterLabel(key: string | null): string {
    const group = groups.find(candidate => candidate.key === key);
    return group
      ? getCategoryLabel(t, group.category)
      : t('competition.board.allCategories');
  }

  return (
    <List
      data={rows}
      keyExtractor={row => row.standing.entry.id}
      header={
        groups.length > 1 && (
          <ChipGroup<string | null>
            label={t('competition.entries.category')}
            isLabelHidden
            layout="scroll"
            options={[null, ...groups.map(group => group.key)]}
            getOptionLabel={getFilterLabel}
            value={selectedGroup?.key ?? null}
            onChange={chooseCategory}
          />
        )
      }
      renderItem={({ item: { group, standing } }) => (
        <>
          {standing === group.standings[0] && (
            <SectionTitle
              title={getCategoryLabel(t, group.category)}
              isInList
            />
          )}
          <StandingRow
            {...standing}
            competitionId={board.id}
            tieBreakLabel={getTieBreakLabel(
              t,
              group.tieBreaks,
              standing.entry.result,
            )}
          />
        </>
      )}
    />
  );
}
