import { useNavigation } from '@react-navigation/native';
import { SearchX, ShieldCheck, Users } from '../../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBySlot } from '../../../../archery/competition/draw';
import { Badge } from '../../../../components/Badge';
import { EmptyState } from '../../../../components/EmptyState';
import { List } from '../../../../components/List';
import { ListRow } from '../../../../components/ListRow';
import { SearchField } from '../../../../components/SearchField';
import { SectionTitle } from '../../../../components/SectionTitle';
import type { Board, Entry } from '../../../../contract/competitions';
import { joinDetails } from '../../../../i18n/archeryLabels';
import {
  getCategoryLabel,
  getPersonName,
} from '../../../../i18n/competitionLabels';
import { matchesSearch } from '../../../../i18n/textSearch';
import { SlotTag } from '../SlotTag';

const MAX_COUNT_WITHOUT_SEARCH = 12;

function EntryRow({
  board,
  entry,
}: {
  board: Board;
  entry: Entry;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEntry = (): void =>
    navigation.navigate('CompetitionEntry', {
      competitionId: board.id,
      entryId: entry.id,
    });
  return (
    <ListRow
      leading={<SlotTag slotIndex={entry.slotIndex} />}
      title={getPersonName(t, entry.name)}
      subtitle={joinDetails(
        getCategoryLabel(t, entry),
        entry.memberId === null && t('competition.entries.guest'),
      )}
      trailing={
        entry.status === 'active' ? undefined : (
          <Badge
            tone="error"
            label={t(`competition.entryStatuses.${entry.status}`)}
          />
        )
      }
      onPress={board.isOrganizer || board.isReferee ? openEntry : undefined}
    />
  );
}

export function EntryList({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const entries = sortBySlot(board.entries);
  const refereeNames = board.referees.map(({ name }) => getPersonName(t, name));

  return (
    <List
      data={
        searchText
          ? entries.filter(({ name }) => matchesSearch(name ?? '', searchText))
          : entries
      }
      keyExtractor={entry => entry.id}
      header={
        <>
          <ListRow
            icon={ShieldCheck}
            title={t('competition.referees.title')}
            subtitle={
              joinDetails(...refereeNames) || t('competition.referees.none')
            }
            onPress={() =>
              navigation.navigate('CompetitionReferees', {
                competitionId: board.id,
              })
            }
          />
          {entries.length > MAX_COUNT_WITHOUT_SEARCH && (
            <SearchField value={searchText} onChangeText={setSearchText} />
          )}
          {entries.length > 0 && (
            <SectionTitle
              title={t('competition.archerCount', { count: entries.length })}
            />
          )}
        </>
      }
      emptyState={
        entries.length > 0 ? (
          <EmptyState icon={SearchX} title={t('common.noMatches')} />
        ) : (
          <EmptyState
            icon={Users}
            title={t('competition.entries.emptyTitle')}
            message={t('competition.entries.emptyMessage')}
          />
        )
      }
      renderItem={({ item }) => <EntryRow board={board} entry={item} />}
    />
  );
}
