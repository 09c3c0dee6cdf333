import type { TFunction } from 'i18next';
import {
  BatteryLow,
  CalendarArrowUp,
  Crosshair,
  MoveDiagonal,
  MoveHorizontal,
  MoveVertical,
  Split,
  Sunrise,
  TrendingDown,
  TrendingUp,
  type LucideIcon,
} from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Finding } from '../../../../archery/coach/finding';
import type { SightCorrection } from '../../../../archery/sightAdvice';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Row } from '../../../../components/Row';
import { useFormat } from '../../../../hooks/useFormat';
import { getDistanceLabel, joinDetails } from '../../../../i18n/archeryLabels';
import type { Formatters } from '../../../../i18n/formatters';
import { formatOffset } from '../../../../i18n/offsetLabels';
import { createThemedStyles, RADII, useTheme } from '../../../../theme';
import { CorrectionSteps } from './CorrectionSteps';

const FINDING_ICONS: Record<Finding['kind'], LucideIcon> = {
  offCenter: Crosshair,
  verticalSpread: MoveVertical,
  horizontalSpread: MoveHorizontal,
  fade: BatteryLow,
  slowStart: Sunrise,
  strays: Split,
  drift: MoveDiagonal,
  improving: TrendingUp,
  declining: TrendingDown,
  volumeJump: CalendarArrowUp,
};

function describeEvidence(
  t: TFunction,
  formatNumber: Formatters['formatNumber'],
  finding: Finding,
): string {
  switch (finding.kind) {
    case 'offCenter':
      return t('coach.findings.offCenter.evidence', {
        offset: formatOffset(t, formatNumber, finding.offsetCm, 'positionCm'),
      });
    case 'verticalSpread':
    case 'horizontalSpread':
      return t(`coach.findings.${finding.kind}.evidence`, {
        ratio: formatNumber(finding.spreadRatio, 1),
      });
    case 'fade':
    case 'slowStart':
      return t(`coach.findings.${finding.kind}.evidence`, {
        count: finding.endCount,
        phaseAverage: formatNumber(finding.phaseAverage, 2),
        otherAverage: formatNumber(finding.otherAverage, 2),
      });
    case 'strays':
      return t('coach.findings.strays.evidence', {
        count: finding.strayCount,
        strayAverage: formatNumber(finding.strayAverage, 2),
        otherAverage: formatNumber(finding.otherAverage, 2),
      });
    case 'drift':
      return t('coach.findings.drift.evidence', {
        offset: formatOffset(t, formatNumber, finding.driftCm, 'moveCm'),
      });
    case 'improving':
    case 'declining':
      return t(`coach.findings.${finding.kind}.evidence`, {
        count: finding.sessionCount,
        change: formatNumber(finding.averageChange, 2),
      });
    case 'volumeJump':
      return t('coach.findings.volumeJump.evidence', {
        week: finding.weekArrowCount,
        usual: finding.usualArrowCount,
      });
  }
}

interface Props {
  finding: Finding;
  /** The sight advice that answers an off-center group. */
  correction: SightCorrection | undefined;
}

export function FindingCard({ finding, correction }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const { kind, target } = finding;
  const Icon = FINDING_ICONS[kind];
  const pointsLost = Math.round(finding.pointsLost);
  const subtitle = joinDetails(
    pointsLost > 0 && t('coach.cost', { count: pointsLost }),
    target && target.distance !== null && getDistanceLabel(t, target),
  );

  return (
    <Card testID="finding">
      <Row style={styles.header}>
        <Icon
          size={26}
          color={kind === 'improving' ? colors.success : colors.link}
        />
        <View style={styles.heading}>
          <AppText role="heading" variant="heading">
            {t(`coach.findings.${kind}.title`)}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="caption" tone="warning">
              {subtitle}
            </AppText>
          )}
        </View>
      </Row>
      <AppText>{describeEvidence(t, formatNumber, finding)}</AppText>
      {correction && <CorrectionSteps correction={correction} />}
      <View style={styles.drill}>
        <AppText variant="caption" tone="muted">
          {t('coach.drill')}
        </AppText>
        <AppText>{t(`coach.findings.${kind}.drill`)}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: { gap: 12 },
    heading: { flex: 1 },
    drill: {
      gap: 2,
      padding: 12,
      borderRadius: RADII.chip,
      backgroundColor: colors.background,
    },
  }),
);
