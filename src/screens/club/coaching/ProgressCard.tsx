import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssignmentStatus } from '../../../archery/club/assignment';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { TitleBlock } from '../../../components/TitleBlock';
import { Touchable } from '../../../components/Touchable';

const STATUS_TONES = {
  open: 'link',
  done: 'success',
  overdue: 'error',
} as const;

export interface Progress {
  label: string;
  fraction: number;
}

interface Props {
  title: string;
  subtitle?: string;
  status: AssignmentStatus;
  progress: Progress;
  onPress(): void;
}

export function ProgressCard({
  title,
  subtitle,
  status,
  progress,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const tone = STATUS_TONES[status];
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        <Row>
          <TitleBlock title={title} subtitle={subtitle} />
          <Badge tone={tone} label={t(`club.assignments.statuses.${status}`)} />
        </Row>
        <View aria-hidden>
          <ProgressBar tone={tone} {...progress} />
        </View>
        <AppText variant="caption" tone="muted">
          {progress.label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
