import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePreference } from '../../../hooks/useAppStores';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/services';

export function LockScreenOption(): ReactElement {
  const { t } = useTranslation();
  const { lockScreenCounter } = useServices();
  const { isDenied, ensureGranted } = usePermission('notifications');
  const [isEnabled, setIsEnabled] = usePreference('hasCounterNotification');

  if (lockScreenCounter.surface === 'widget') {
    return (
      <AppText variant="caption" tone="muted">
        {t('counter.widgetHint')}
      </AppText>
    );
  }
  return (
    <>
      <SwitchRow
        title={t('counter.notification')}
        subtitle={t('counter.notificationHint')}
        value={isEnabled}
        onChange={async value => setIsEnabled(value && (await ensureGranted()))}
      />
      {isDenied && <PermissionBanner name="notifications" />}
    </>
  );
}
