import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { BowSetup, BowSetupDetails } from '../../archery/equipment';
import { bowSetupDetailsSchema } from '../../contract/equipment';
import { useUser } from '../useAccount';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSchemaForm } from '../useSchemaForm';
import { useEquipment } from './useEquipment';

/** Edits `setup`, or creates a set-up and opens it. */
export function useBowSetupForm(setup: BowSetup | undefined): {
  form: UseFormReturn<BowSetupDetails>;
  submitForm(): Promise<void>;
} {
  const navigation = useNavigation();
  const { user } = useUser();
  const { saveSetup } = useEquipment();
  const form = useSchemaForm(bowSetupDetailsSchema, {
    name: setup?.name ?? '',
    bowType: setup?.bowType ?? user.bowType,
    shaftMm: setup?.shaftMm ?? null,
    eyeToSightCm: setup?.eyeToSightCm ?? null,
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(details => {
    const setupId = setup?.id ?? createUuid();
    saveSetup(setupId, details);
    disableDiscardGuard();
    navigation.dispatch(
      setup
        ? StackActions.pop()
        : StackActions.replace('BowSetup', { setupId }),
    );
  });
  return { form, submitForm };
}
