import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ProBenefits } from './ProBenefits';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('pro.title')}>
      <ProBenefits />
    </Screen>
  );
}
