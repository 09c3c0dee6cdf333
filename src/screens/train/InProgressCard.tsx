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
import { createThemedStyles } from '../../theme';
import { SyncIndicator } from './SyncIndicator';

export function InProgressCard({
  summary,
}: {
  summary: SessionSummary;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSession = useOpenSession();
  const endNumber = Math.min(
    summary.confirmedEndCount + 1,
    summary.plannedEndCount,
  );
  return (
    <Card style={styles.card}>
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

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { borderWidth: 1, borderColor: colors.action },
    description: { flex: 1, gap: 2 },
    total: { fontSize: 28 },
  }),
);
