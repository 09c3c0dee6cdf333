import { CircleCheck } from '../../../../icons';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasSight } from '../../../../archery/equipment';
import type { Session } from '../../../../archery/session';
import {
  isCorrection,
  listSightAdvice,
  recordSightMove,
  type SightAdvice,
  type SightCorrection,
  type TargetAdvice,
} from '../../../../archery/sightAdvice';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Figure } from '../../../../components/Figure';
import { Row } from '../../../../components/Row';
import { Sheet } from '../../../../components/Sheet';
import { useBowSetup } from '../../../../hooks/analysis/useEquipment';
import type { SightAdviceSheetState } from '../../../../hooks/analysis/useSightAdviceSheet';
import { useAccount } from '../../../../hooks/useAccount';
import { useFormat } from '../../../../hooks/useFormat';
import { useToast } from '../../../../hooks/useToast';
import { getTargetLabel } from '../../../../i18n/archeryLabels';
import { formatOffset } from '../../../../i18n/offsetLabels';
import { useTheme } from '../../../../theme';
import { CorrectionSteps } from './CorrectionSteps';

type AdviceSubject = 'sight' | 'aim';

/** Corrections first. Targets without advice are left out, unless no target has any. */
function selectShownAdvice(items: TargetAdvice[]): TargetAdvice[] {
  const decidedItems = [
    ...items.filter(({ advice }) => isCorrection(advice)),
    ...items.filter(({ advice }) => advice.verdict === 'leave'),
  ];
  return decidedItems.length > 0 ? decidedItems : items.slice(0, 1);
}

function Correction({
  correction,
}: {
  correction: SightCorrection;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { arrowCount, offsetCm, pointsToGain, plannedArrowCount } = correction;
  return (
    <>
      <CorrectionSteps correction={correction} />
      <Figure
        label={t('coach.advice.gain', { count: plannedArrowCount })}
        value={`+${formatNumber(pointsToGain, pointsToGain < 1 ? 1 : 0)}`}
      />
      <AppText variant="caption" tone="muted">
        {t('coach.advice.evidence', {
          count: arrowCount,
          offset: formatOffset(t, formatNumber, offsetCm, 'positionCm'),
        })}
      </AppText>
    </>
  );
}

function Advice({
  advice,
  subject,
}: {
  advice: SightAdvice;
  subject: AdviceSubject;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isCorrection(advice)) {
    return <Correction correction={advice} />;
  }
  if (advice.verdict !== 'leave') {
    return <AppText>{t(`coach.advice.${advice.verdict}`)}</AppText>;
  }
  return (
    <>
      <Row>
        <CircleCheck size={24} color={colors.success} />
        <AppText variant="figure" style={styles.verdict}>
          {t(`coach.${subject}.leave`)}
        </AppText>
      </Row>
      <AppText tone="muted">
        {t('coach.advice.leave', { count: advice.arrowCount })}
      </AppText>
    </>
  );
}

interface Props {
  session: Session;
  sheet: SightAdviceSheetState;
}

/** Computed on the device, so it works between ends and offline. */
export function SightAdviceSheet({ session, sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useAccount();
  const { showToast } = useToast();
  const eyeToSightCm = useBowSetup(session.bowSetupId)?.eyeToSightCm ?? null;
  const items = useMemo(
    () => selectShownAdvice(listSightAdvice(session, eyeToSightCm)),
    [session, eyeToSightCm],
  );
  const subject = hasSight(session.bowType) ? 'sight' : 'aim';
  const [firstItem] = items;

  function recordAdjustment({ target }: TargetAdvice): void {
    sessions.editSession(session.id, current =>
      recordSightMove(current, target),
    );
    sheet.closeSheet();
    showToast(t('coach.advice.recorded'));
  }

  return (
    <Sheet
      title={sheet.title}
      onClose={sheet.closeSheet}
      footer={
        session.finishedAt === null &&
        firstItem &&
        firstItem.advice.arrowCount > 0 && (
          <Button
            variant={isCorrection(firstItem.advice) ? 'primary' : 'secondary'}
            label={t(`coach.${subject}.done`)}
            onPress={() => recordAdjustment(firstItem)}
          />
        )
      }
    >
      {items.map(({ target, advice }, index) => (
        <Card key={index}>
          <AppText variant="caption" tone="muted">
            {getTargetLabel(t, target)}
          </AppText>
          <Advice advice={advice} subject={subject} />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  verdict: { flex: 1 },
});
