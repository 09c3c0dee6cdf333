import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';

export function TimerScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('train.timer')}>{null}</Screen>;
}
