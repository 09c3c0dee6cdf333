import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../services/permissions';
import { useServices } from '../services/services';
import { Banner } from './Banner';

interface Props {
  name: PermissionName;
}

export function PermissionBanner({ name }: Props): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Banner
      tone="warning"
      message={t(`common.permissions.${name}`)}
      action={{
        label: t('common.permissions.enable'),
        onPress: () => permissions.openSettings(),
      }}
    />
  );
}
