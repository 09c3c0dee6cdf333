import { useNavigation } from '@react-navigation/native';
import { Trophy } from '../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCategory } from '../archery/category';
import { classification, listClassThresholds } from '../archery/classification';
import { hasClassification } from '../archery/classificationRounds';
import { handicap } from '../archery/handicap';
import { isFinishedRound } from '../archery/periodStatistics';
import type { Round } from '../archery/round';
import { roundByCode } from '../archery/rounds';
import type { SessionSummary } from '../archery/sessionSummary';
import { useUser } from '../hooks/useAccount';
import { useFormat } from '../hooks/useFormat';
import { usePersonalBestIds } from '../hooks/stats/usePersonalBests';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Figure } from './Figure';
import { Row } from './Row';

interface Props {
  summary: SessionSummary;
}

function ScoreClass({
  summary,
  round,
}: Props & { round: Round }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = useUser().user.category;
  if (!details) {
    return (
      <Button
        variant="plain"
        label={t('stats.category.prompt')}
        onPress={() => navigation.navigate('Category')}
      />
    );
  }
  const category = getCategory(summary.bowType, details);
  const classCode = classification(round, summary.total, category) ?? 'UC';
  const nextClass = listClassThresholds(round, category).find(
    ({ minScore }) => minScore > summary.total,
  );
  return (
    <>
      <AppText variant="label">{t(`stats.classes.${classCode}`)}</AppText>
      {nextClass && (
        <AppText variant="caption" tone="muted">
          {t('stats.nextClass', {
            score: nextClass.minScore,
            className: t(`stats.classes.${nextClass.classCode}`),
          })}
        </AppText>
      )}
    </>
  );
}

/** The handicap, class and personal best of one of the user's sessions. Empty unless it is a finished, complete round. */
export function SessionStanding({ summary }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const isPersonalBest = usePersonalBestIds().has(summary.id);
  if (!isFinishedRound(summary)) {
    return null;
  }
  const round = roundByCode(summary.roundCode);
  const handicapValue = handicap(round, summary.total);
  if (handicapValue === null && !isPersonalBest) {
    return null;
  }
  // The profile's category is not the guest's.
  const showsClass = hasClassification(round) && summary.origin !== 'guest';

  return (
    <Card>
      {isPersonalBest && (
        <Row>
          <Trophy size={18} color={colors.warning} />
          <AppText variant="label" tone="warning">
            {t('stats.personalBest')}
          </AppText>
        </Row>
      )}
      {handicapValue !== null && (
        <Row style={styles.row}>
          <Figure
            label={t('stats.handicap')}
            value={formatNumber(handicapValue)}
          />
          <View style={styles.scoreClass}>
            {showsClass && <ScoreClass summary={summary} round={round} />}
          </View>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 24 },
  scoreClass: { flex: 1, gap: 2 },
});
