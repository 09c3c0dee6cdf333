import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/apiError';
import { errorDetailSchema } from '../contract/common';

/** Returns a function that translates a thrown error or a stored ErrorDetail. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const detail =
        error instanceof ApiError
          ? error.detail
          : errorDetailSchema.safeParse(error).data;
      // A newer server can send a key that this release lacks.
      const defaultValue = t('errors.internal');
      return detail
        ? t(detail.key, { ...detail.values, defaultValue })
        : defaultValue;
    },
    [t],
  );
}
