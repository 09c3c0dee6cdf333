import { useNavigation } from '@react-navigation/native';
import { Lock } from '../../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPro } from '../../hooks/pro/useIsPro';
import { Button } from '../Button';

/** Renders `children` for a Pro account; otherwise a button that opens the Paywall. */
export function ProSection({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useIsPro() ? (
    <>{children}</>
  ) : (
    <Button
      variant="secondary"
      icon={Lock}
      label={t('pro.unlock')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
