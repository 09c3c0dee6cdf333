import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { maxScore, roundByCode } from '../../../archery/rounds';
import { countPlannedArrows, countPlannedEnds } from '../../../archery/stages';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { getTargetLabel, joinDetails } from '../../../i18n/archeryLabels';

/** What a preset round consists of. */
export function RoundStages({
  roundCode,
}: {
  roundCode: string;
}): ReactElement {
  const { t } = useTranslation();
  const round = roundByCode(roundCode);
  return (
    <Card style={styles.card}>
      {round.isCourse ? (
        <AppText>
          {t('train.setup.course', { count: countPlannedEnds(round.stages) })}
        </AppText>
      ) : (
        round.stages.map((stage, stageIndex) => (
          <Row key={stageIndex}>
            <AppText style={styles.target}>{getTargetLabel(t, stage)}</AppText>
            <AppText variant="label">
              {stage.plannedEnds} × {stage.arrowsPerEnd}
            </AppText>
          </Row>
        ))
      )}
      <AppText variant="caption" tone="muted">
        {joinDetails(
          t('archery.arrowCount', { count: countPlannedArrows(round.stages) }),
          t('train.setup.maxScore', { score: maxScore(round) }),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  target: { flex: 1 },
});
