import type { TFunction } from 'i18next';
import { ArrowDown, ArrowLeft, ArrowRight, ArrowUp } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SightCorrection } from '../../../../archery/sightAdvice';
import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Row';
import { useFormat } from '../../../../hooks/useFormat';
import type { Formatters } from '../../../../i18n/formatters';
import {
  getOffsetLabels,
  type OffsetLabel,
} from '../../../../i18n/offsetLabels';
import { useTheme } from '../../../../theme';

const DIRECTION_ICONS = {
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
};

/** A sight follows the arrows; a point of aim moves away from them. */
function describeCorrection(
  t: TFunction,
  formatNumber: Formatters['formatNumber'],
  { verdict, offsetCm, sightMove }: SightCorrection,
): { title: string; steps: OffsetLabel[] } {
  if (verdict === 'moveAim') {
    const aimMove = { x: -offsetCm.x, y: -offsetCm.y };
    return {
      title: t('coach.aim.move'),
      steps: getOffsetLabels(t, formatNumber, aimMove, 'moveCm'),
    };
  }
  if (sightMove) {
    return {
      title: t('coach.sight.move'),
      steps: getOffsetLabels(t, formatNumber, sightMove.moveMm, 'moveMm'),
    };
  }
  return {
    title: t('coach.sight.moveGroup'),
    steps: getOffsetLabels(t, formatNumber, offsetCm, 'side'),
  };
}

export function CorrectionSteps({
  correction,
}: {
  correction: SightCorrection;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { colors } = useTheme();
  const { title, steps } = describeCorrection(t, formatNumber, correction);
  const { sightMove } = correction;

  return (
    <View style={styles.container}>
      <AppText variant="label">{title}</AppText>
      <Row style={styles.steps}>
        {steps.map(({ direction, text }) => {
          const Icon = DIRECTION_ICONS[direction];
          return (
            <Row key={direction} style={styles.step}>
              <Icon size={24} strokeWidth={2.5} color={colors.link} />
              <AppText variant="figure">{text}</AppText>
            </Row>
          );
        })}
      </Row>
      {sightMove?.isEyeToSightAssumed && (
        <AppText variant="caption" tone="muted">
          {t('coach.sight.assumedLength', { value: sightMove.eyeToSightCm })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  steps: { flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  step: { gap: 4 },
});
