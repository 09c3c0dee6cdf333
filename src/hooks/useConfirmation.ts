import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../services/dialogs';
import { useServices } from '../services/services';

export type ConfirmationOptions = Pick<
  Confirmation,
  'title' | 'message' | 'confirmLabel'
> &
  Partial<Confirmation>;

/** Returns a function that asks before an action, which is destructive unless stated otherwise. */
export function useConfirmation(): (
  options: ConfirmationOptions,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return useCallback(
    options =>
      dialogs.showConfirmation({
        cancelLabel: t('common.cancel'),
        isDestructive: true,
        ...options,
      }),
    [dialogs, t],
  );
}
