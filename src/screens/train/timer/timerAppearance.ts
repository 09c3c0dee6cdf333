import type { TFunction } from 'i18next';
import type { TimerReading } from '../../../archery/timer';
import { TIMER_PAINTS } from '../../../theme';

interface TimerAppearance {
  paint: { fill: string; text: string };
  status: string;
  seconds: number;
  /** For screen readers. */
  description: string;
}

function getStatusAppearance(
  t: TFunction,
  { status, phase }: TimerReading,
): Pick<TimerAppearance, 'paint' | 'status'> {
  if (status === 'idle') {
    return { paint: TIMER_PAINTS.waiting, status: t('timer.ready') };
  }
  if (status === 'paused') {
    return { paint: TIMER_PAINTS.waiting, status: t('timer.paused') };
  }
  const step = status === 'emergency' ? status : (phase?.kind ?? 'score');
  const mayShoot = step === 'shoot' || step === 'warning';
  return {
    paint: TIMER_PAINTS[mayShoot ? step : 'stop'],
    status: t(`timer.steps.${step}`),
  };
}

export function getTimerAppearance(
  t: TFunction,
  reading: TimerReading,
): TimerAppearance {
  const { paint, status } = getStatusAppearance(t, reading);
  const seconds = Math.ceil(reading.remainingMs / 1000);
  const description = t('timer.reading', { status, count: seconds });
  return { paint, status, seconds, description };
}
