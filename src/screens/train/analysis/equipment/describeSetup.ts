import type { TFunction } from 'i18next';
import type { BowSetup } from '../../../../archery/equipment';
import { joinDetails } from '../../../../i18n/archeryLabels';

/** For example "Recurve · 5.5 mm shafts · 90 cm eye to sight". */
export function describeSetup(
  t: TFunction,
  { bowType, shaftMm, eyeToSightCm }: BowSetup,
): string {
  return joinDetails(
    t(`common.bows.${bowType}`),
    shaftMm !== null && t('equipment.shaftSummary', { value: shaftMm }),
    eyeToSightCm !== null &&
      t('equipment.eyeToSightSummary', { value: eyeToSightCm }),
  );
}
