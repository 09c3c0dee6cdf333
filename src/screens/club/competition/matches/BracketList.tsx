import { useNavigation } from '@react-navigation/native';
import { Plus, Swords } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getCategoryKey,
  groupByCategory,
} from '../../../../archery/competition/entry';
import {
  listQualifiers,
  MIN_BRACKET_SIZE,
} from '../../../../archery/competition/seeding';
import { EmptyState } from '../../../../components/EmptyState';
import { List } from '../../../../components/List';
import { ListRow } from '../../../../components/ListRow';
import { QueryView } from '../../../../components/QueryView';
import { listBrackets } from '../../../../contract/competitionBrackets';
import type { Board } from '../../../../contract/competitions';
import { affectsBrackets } from '../../../../hooks/competition/useBracket';
import { useLiveRefetch } from '../../../../hooks/competition/useLiveView';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { getCategoryLabel } from '../../../../i18n/competitionLabels';

/** The categories that have a bracket and, for an organizer, those that can have one. */
export function BracketList({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const competitionId = board.id;
  const query = useApiQuery(listBrackets, { params: { competitionId } });
  useLiveRefetch(competitionId, listBrackets, affectsBrackets);

  const rows = groupByCategory(board.entries).flatMap(
    ({ category, entries }) => {
      const key = getCategoryKey(category);
      const bracket = query.data?.brackets.find(
        candidate => getCategoryKey(candidate) === key,
      );
      const canSeed =
        board.isOrganizer &&
        listQualifiers(entries, board.roundCode, category).length >=
          MIN_BRACKET_SIZE;
      return bracket || canSeed ? [{ key, category, bracket }] : [];
    },
  );

  return (
    <QueryView query={query}>
      {() => (
        <List
          data={rows}
          keyExtractor={row => row.key}
          emptyState={
            <EmptyState
              icon={Swords}
              title={t('competition.brackets.emptyTitle')}
              message={t('competition.brackets.emptyMessage')}
            />
          }
          renderItem={({ item: { category, bracket } }) =>
            bracket ? (
              <ListRow
                icon={Swords}
                title={getCategoryLabel(t, category)}
                subtitle={t('competition.archerCount', {
                  count: bracket.archerCount,
                })}
                onPress={() =>
                  navigation.navigate('Bracket', {
                    competitionId,
                    bracketId: bracket.id,
                  })
                }
              />
            ) : (
              <ListRow
                icon={Plus}
                title={getCategoryLabel(t, category)}
                subtitle={t('competition.brackets.create')}
                onPress={() =>
                  navigation.navigate('NewBracket', { competitionId, category })
                }
              />
            )
          }
        />
      )}
    </QueryView>
  );
}
