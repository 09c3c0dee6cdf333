import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  isSameDistance,
  type BowSetup,
  type SightMark,
} from '../../archery/equipment';
import type { ResolvedSightMark } from '../../archery/sightMarks';
import { EQUIPMENT_LIMITS, sightMarkSchema } from '../../contract/equipment';
import { getDistanceLabel } from '../../i18n/archeryLabels';
import { useConfirmation } from '../useConfirmation';
import { useSchemaForm } from '../useSchemaForm';
import { useEquipment } from './useEquipment';

interface SightMarkForm {
  form: UseFormReturn<SightMark>;
  submitForm(): Promise<void>;
  requestDeletion(savedMark: SightMark): Promise<void>;
}

/** Sets the reading for the distance of `mark`, or for any distance when `mark` is null. */
export function useSightMarkForm(
  setup: BowSetup,
  mark: ResolvedSightMark | null,
  onDone: () => void,
): SightMarkForm {
  const { t } = useTranslation();
  const { saveSightMark, removeSightMark } = useEquipment();
  const requestConfirmation = useConfirmation();
  const form = useSchemaForm(sightMarkSchema, {
    distance: mark?.distance,
    unit: mark?.unit ?? setup.sightMarks.at(-1)?.unit ?? 'm',
    // Saving an estimate unchanged would present it as measured.
    reading: mark?.isEstimate ? undefined : mark?.reading,
  });

  const submitForm = form.handleSubmit(values => {
    const maximum = EQUIPMENT_LIMITS.maxSightMarks;
    const otherMarks = setup.sightMarks.filter(
      other => !isSameDistance(other, values),
    );
    if (otherMarks.length >= maximum) {
      form.setError('reading', {
        message: t('equipment.errors.tooManyMarks', { maximum }),
      });
      return;
    }
    saveSightMark(setup.id, values);
    onDone();
  });

  async function requestDeletion({ distance, unit }: SightMark): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('equipment.marks.deleteTitle', {
        distance: getDistanceLabel(t, { distance, unit }),
      }),
      message: t('equipment.marks.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      removeSightMark(setup.id, { distance, unit });
      onDone();
    }
  }

  return { form, submitForm, requestDeletion };
}
