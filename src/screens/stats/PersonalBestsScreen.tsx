import { useNavigation } from '@react-navigation/native';
import { Trophy } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategory } from '../../archery/category';
import { classification } from '../../archery/classification';
import { handicap } from '../../archery/handicap';
import type { RoundStatistics } from '../../archery/periodStatistics';
import { roundByCode } from '../../archery/rounds';
import { BOW_TYPES } from '../../archery/session';
import { getStage } from '../../archery/stages';
import { AppText } from '../../components/AppText';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { FaceIcon } from '../../components/scoring/FaceSvg';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { usePersonalBests } from '../../hooks/stats/usePersonalBests';
import { useUser } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/archeryLabels';

function PersonalBestRow({
  roundCode,
  bowType,
  best,
}: RoundStatistics): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormat();
  const { category } = useUser().user;
  const round = roundByCode(roundCode);
  const handicapValue = handicap(round, best.total);
  const classCode =
    category &&
    classification(round, best.total, getCategory(bowType, category));
  const details = joinDetails(
    formatRelativeDay(best.shotDate),
    handicapValue !== null &&
      t('stats.bests.handicap', { value: handicapValue }),
  );
  return (
    <ListRow
      title={round.name}
      subtitle={
        classCode ? `${details}\n${t(`stats.classes.${classCode}`)}` : details
      }
      leading={<FaceIcon faceCode={getStage(round, 0).faceCode} />}
      trailing={
        <AppText testID="personal-best" variant="figure">
          {best.total}
        </AppText>
      }
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: best.id })
      }
    />
  );
}

export function PersonalBestsScreen(): ReactElement {
  const { t } = useTranslation();
  const bests = usePersonalBests();
  const bestsByBow = BOW_TYPES.flatMap(
    bowType => bests?.filter(best => best.bowType === bowType) ?? [],
  );
  return (
    <Screen title={t('stats.bests.title')} isScrollable={false}>
      <List
        data={bestsByBow}
        keyExtractor={({ best }) => best.id}
        emptyState={
          bests ? (
            <EmptyState
              icon={Trophy}
              title={t('stats.bests.emptyTitle')}
              message={t('stats.bests.emptyMessage')}
            />
          ) : (
            <LoadingState />
          )
        }
        renderItem={({ item, index }) => (
          <>
            {bestsByBow[index - 1]?.bowType !== item.bowType && (
              <SectionTitle title={t(`common.bows.${item.bowType}`)} isInList />
            )}
            <PersonalBestRow {...item} />
          </>
        )}
      />
    </Screen>
  );
}
