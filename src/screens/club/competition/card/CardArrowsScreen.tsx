import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { ScrollText } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RuledEnd } from '../../../../archery/competition/card';
import type { Stage } from '../../../../archery/session';
import { getStage } from '../../../../archery/stages';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { IconButton } from '../../../../components/IconButton';
import { List } from '../../../../components/List';
import { OpenEndRow } from '../../../../components/scoring/OpenEndRow';
import { Screen } from '../../../../components/Screen';
import { SectionTitle } from '../../../../components/SectionTitle';
import { useArrowReview } from '../../../../hooks/competition/useArrowReview';
import {
  useTargetCards,
  type LocalTarget,
} from '../../../../hooks/competition/useTargetCards';
import { getArcherLabel } from '../../../../i18n/competitionLabels';
import type { LocalCard } from '../../../../stores/localCard';
import { CardRulingSheet } from '../referee/RulingSheet';
import { MissingScreen, ScreenLoader } from '../ScreenLoader';

const TONE_BY_STATUS = {
  disputed: 'warning',
  approved: 'success',
  changed: 'link',
} as const;

interface EndProps {
  end: RuledEnd;
  endIndex: number;
  stage: Stage;
  onSelect(arrowIndex: number): void;
}

function ReviewedEnd({
  end,
  endIndex,
  stage,
  onSelect,
}: EndProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID={`end-${endIndex + 1}`} style={styles.end}>
      <SectionTitle title={t('archery.end', { number: endIndex + 1 })} />
      <OpenEndRow
        end={{ ...end, isSighter: false }}
        stage={stage}
        selectedIndex={null}
        onSelect={arrowIndex => arrowIndex !== null && onSelect(arrowIndex)}
      />
      {end.arrows.map(
        ({ refereeStatus }, arrowIndex) =>
          refereeStatus !== 'none' && (
            <AppText
              key={arrowIndex}
              variant="caption"
              tone={TONE_BY_STATUS[refereeStatus]}
            >
              {t(`competition.arrows.statuses.${refereeStatus}`, {
                number: arrowIndex + 1,
              })}
            </AppText>
          ),
      )}
    </View>
  );
}

function CardArrows({
  target,
  card,
}: {
  target: LocalTarget;
  card: LocalCard;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const review = useArrowReview(target, card);
  const competitionId = target.competition.id;
  const newestFirst = card.ends
    .map((end, endIndex) => ({ end, endIndex }))
    .reverse();

  return (
    <Screen
      title={t('competition.rulings.title')}
      subtitle={getArcherLabel(t, card)}
      actions={
        <IconButton
          icon={ScrollText}
          label={t('competition.views.log')}
          onPress={() =>
            navigation.navigate('CompetitionRulings', {
              competitionId,
              viewName: 'log',
            })
          }
        />
      }
      isScrollable={false}
    >
      {review.action && (
        <Banner message={t(`competition.arrows.hints.${review.action}`)} />
      )}
      <List
        data={newestFirst}
        keyExtractor={({ endIndex }) => String(endIndex)}
        renderItem={({ item: { end, endIndex } }) => (
          <ReviewedEnd
            end={end}
            endIndex={endIndex}
            stage={getStage(review, end.stageIndex)}
            onSelect={arrowIndex =>
              review.selectArrow({ endIndex, arrowIndex })
            }
          />
        )}
      />
      {review.reviewedArrow && (
        <CardRulingSheet
          competitionId={competitionId}
          arrow={review.reviewedArrow}
          onClose={review.closeReview}
        />
      )}
    </Screen>
  );
}

/** One card's arrows, for an archer to dispute or a referee to rule on. */
export function CardArrowsScreen({
  route: { params },
}: StaticScreenProps<{
  competitionId: string;
  entryId: string;
}>): ReactElement {
  return (
    <ScreenLoader query={useTargetCards(params.competitionId, params.entryId)}>
      {target => {
        const card = target.cards.find(({ id }) => id === params.entryId);
        return card ? (
          <CardArrows target={target} card={card} />
        ) : (
          <MissingScreen />
        );
      }}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  end: { gap: 6 },
});
