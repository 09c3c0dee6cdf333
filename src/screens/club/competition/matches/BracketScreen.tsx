import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { Trash2 } from '../../../../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveBracket } from '../../../../archery/competition/bracket';
import { IconButton } from '../../../../components/IconButton';
import { List } from '../../../../components/List';
import { StaleDataBanner } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Touchable } from '../../../../components/Touchable';
import {
  deleteBracket,
  type BracketDetail,
} from '../../../../contract/competitionBrackets';
import { useConfirmedMutation } from '../../../../hooks/useConfirmedMutation';
import { useBracket } from '../../../../hooks/competition/useBracket';
import {
  getCategoryLabel,
  getMatchTitle,
} from '../../../../i18n/competitionLabels';
import { ScreenLoader } from '../ScreenLoader';
import { MatchScore } from './MatchScore';

function BracketMatches({
  bracket,
  banner,
}: {
  bracket: BracketDetail;
  banner: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedMutation(deleteBracket, () =>
    navigation.goBack(),
  );
  const { competition } = bracket;
  const params = { competitionId: competition.id, bracketId: bracket.id };
  const rows = resolveBracket(bracket).map(match => ({
    match,
    title: getMatchTitle(t, match.matchNumber),
  }));

  function requestDeletion(): void {
    void confirmDeletion(
      { params },
      {
        title: t('competition.brackets.deleteTitle'),
        message: t('competition.brackets.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
    );
  }

  return (
    <Screen
      title={getCategoryLabel(t, bracket)}
      subtitle={competition.name}
      actions={
        competition.isOrganizer &&
        bracket.matches.length === 0 && (
          <IconButton
            icon={Trash2}
            label={t('common.delete')}
            onPress={requestDeletion}
          />
        )
      }
      isScrollable={false}
    >
      {banner}
      <List
        data={rows}
        keyExtractor={row => String(row.match.matchNumber)}
        renderItem={({ item: { match, title }, index }) => (
          <>
            {title !== rows[index - 1]?.title && (
              <SectionTitle title={title} isInList />
            )}
            {match.result ? (
              <Touchable
                onPress={() =>
                  navigation.navigate('Match', {
                    ...params,
                    matchNumber: match.matchNumber,
                  })
                }
              >
                <MatchScore bracket={bracket} match={match} />
              </Touchable>
            ) : (
              <MatchScore bracket={bracket} match={match} />
            )}
          </>
        )}
      />
    </Screen>
  );
}

export function BracketScreen({
  route: { params },
}: StaticScreenProps<{
  competitionId: string;
  bracketId: string;
}>): ReactElement {
  const query = useBracket(params.competitionId, params.bracketId);
  return (
    <ScreenLoader query={query}>
      {bracket => (
        <BracketMatches
          bracket={bracket}
          banner={<StaleDataBanner query={query} />}
        />
      )}
    </ScreenLoader>
  );
}
