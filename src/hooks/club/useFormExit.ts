import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '../useDiscardGuard';

/** Guards a form's unsaved input, and returns the mutation options that leave the screen after a save. */
export function useFormExit(hasUnsavedInput: boolean): { onSuccess(): void } {
  const navigation = useNavigation();
  const disableGuard = useDiscardGuard(hasUnsavedInput);
  return {
    onSuccess() {
      disableGuard();
      navigation.goBack();
    },
  };
}
