import type { TFunction } from 'i18next';
import type { TimerState } from '../archery/timer';
import {
  getDetailOrder,
  type TimerPhase,
  type TimerSignal,
} from '../archery/timerPlan';
import { joinDetails } from './archeryLabels';

/** Such as "End 3 · AB then CD". */
export function getTimerTitle(
  t: TFunction,
  { settings, endNumber }: TimerState,
): string {
  const [first, second] = getDetailOrder(settings, endNumber);
  return joinDetails(
    t('timer.end', { number: endNumber }),
    settings.hasTwoDetails && t('timer.detailOrder', { first, second }),
  );
}

/** Such as "CD · To the line". */
export function getTimerStepLabel(
  t: TFunction,
  { kind, detail }: TimerPhase | TimerSignal,
): string {
  return joinDetails(detail ?? false, t(`timer.steps.${kind}`));
}
