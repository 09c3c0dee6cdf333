import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSight } from '../../../../archery/equipment';
import type { BowType } from '../../../../archery/session';
import { BowTypeField } from '../../../../components/BowTypeField';
import { Button } from '../../../../components/Button';
import {
  FormNumberField,
  FormTextField,
} from '../../../../components/FormFields';
import { Screen } from '../../../../components/Screen';
import { useBowSetupForm } from '../../../../hooks/analysis/useBowSetupForm';
import { useBowSetup } from '../../../../hooks/analysis/useEquipment';

/** A null `setupId` creates a set-up. */
export function EditBowSetupScreen({
  route,
}: StaticScreenProps<{ setupId: string | null }>): ReactElement {
  const { t } = useTranslation();
  const setup = useBowSetup(route.params.setupId);
  const { form, submitForm } = useBowSetupForm(setup);
  const bowType = form.watch('bowType');

  function selectBowType(selectedType: BowType): void {
    form.setValue('bowType', selectedType, { shouldDirty: true });
    if (!hasSight(selectedType)) {
      form.setValue('eyeToSightCm', null);
    }
  }

  return (
    <Screen
      title={t(setup ? 'equipment.edit' : 'equipment.newTitle')}
      footer={
        <Button
          label={t('common.save')}
          disabled={form.formState.isSubmitSuccessful}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('equipment.name')}
        placeholder={t('equipment.namePlaceholder')}
      />
      <BowTypeField value={bowType} onChange={selectBowType} />
      <FormNumberField
        control={form.control}
        name="shaftMm"
        label={t('equipment.shaft')}
        hint={t('equipment.shaftHint')}
      />
      {hasSight(bowType) && (
        <FormNumberField
          control={form.control}
          name="eyeToSightCm"
          label={t('equipment.eyeToSight')}
          hint={t('equipment.eyeToSightHint')}
        />
      )}
    </Screen>
  );
}
