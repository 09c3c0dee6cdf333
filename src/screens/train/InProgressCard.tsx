import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SessionSummary } from '../../archery/sessionSummary';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useOpenSession } from '../../hooks/train/useOpenSession';
import { getSessionTitle, joinDetails } from '../../i18n/archeryLabels';
import { SyncIndicator } from './SyncIndicator';

export function InProgressCard({
  summary,
}: {
  summary: SessionSummary;
}): ReactElement {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const endNumber = Math.min(
    summary.confirmedEndCount + 1,
    summary.plannedEndCount,
  );
  return (
    <Card isHighlighted>
      <Row>
        <View style={styles.description}>
          <AppText variant="caption" tone="muted">
            {joinDetails(
              t('train.inProgress'),
              t('train.scoring.endOf', {
                number: endNumber,
                total: summary.plannedEndCount,
              }),
            )}
          </AppText>
          <AppText variant="figure">{getSessionTitle(t, summary)}</AppText>
        </View>
        <SyncIndicator sessionId={summary.id} />
        <AppText variant="display" style={styles.total}>
          {summary.total}
        </AppText>
      </Row>
      <Button
        label={t('train.continue')}
        onPress={() => openSession(summary)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: 2 },
  total: { fontSize: 28 },
});
