import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppStores } from './useAppStores';
import { useErrorText } from './useErrorText';

interface ToastActions {
  showToast(message: string): void;
  showError(error: unknown): void;
}

export function useToast(): ToastActions {
  const { toast } = useAppStores();
  const getErrorText = useErrorText();
  return useMemo(() => {
    function showToast(message: string): void {
      toast.setState({ current: { message } });
      AccessibilityInfo.announceForAccessibility(message);
    }
    return { showToast, showError: error => showToast(getErrorText(error)) };
  }, [toast, getErrorText]);
}
