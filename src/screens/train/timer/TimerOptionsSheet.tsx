import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  MAX_SHOOT_SEC,
  MIN_SHOOT_SEC,
  type TimerSettings,
} from '../../../archery/timerPlan';
import { Button } from '../../../components/Button';
import { FormNumberField } from '../../../components/FormFields';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

interface Props {
  settings: TimerSettings;
  onSave(settings: TimerSettings): void;
  onClose(): void;
}

export function TimerOptionsSheet({
  settings,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const rangeError = t('timer.shootingTimeError', {
    minimum: MIN_SHOOT_SEC,
    maximum: MAX_SHOOT_SEC,
  });
  const { control, handleSubmit } = useSchemaForm(
    z.object({
      shootSec: z
        .int(rangeError)
        .min(MIN_SHOOT_SEC, rangeError)
        .max(MAX_SHOOT_SEC, rangeError),
      hasTwoDetails: z.boolean(),
    }),
    settings,
  );
  const { field: detailsField } = useController({
    control,
    name: 'hasTwoDetails',
  });

  return (
    <Sheet
      title={t('timer.options')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          onPress={handleSubmit(values => onSave(values))}
        />
      }
    >
      <FormNumberField
        control={control}
        name="shootSec"
        inputMode="numeric"
        label={t('timer.shootingTimeField')}
        hint={t('timer.shootingTimeHint')}
      />
      <SwitchRow
        title={t('timer.twoDetails')}
        subtitle={t('timer.twoDetailsHint')}
        value={detailsField.value}
        onChange={detailsField.onChange}
      />
    </Sheet>
  );
}
