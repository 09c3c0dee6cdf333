import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { useAccountDeletion } from '../../hooks/social/useAccountDeletion';
import { useUser } from '../../hooks/useAccount';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useUser();
  const { isDeleting, requestDeletion } = useAccountDeletion();
  return (
    <Screen
      title={t('profile.deletion.title')}
      subtitle={user.displayName}
      footer={
        <Button
          variant="danger"
          label={t('profile.deletion.submit')}
          isLoading={isDeleting}
          onPress={requestDeletion}
        />
      }
    >
      <Card>
        <AppText role="heading" variant="heading">
          {t('profile.deletion.deletedTitle')}
        </AppText>
        <AppText>{t('profile.deletion.deleted')}</AppText>
      </Card>
      <Card>
        <AppText role="heading" variant="heading">
          {t('profile.deletion.keptTitle')}
        </AppText>
        <AppText>{t('profile.deletion.kept')}</AppText>
      </Card>
      <Banner message={t('profile.deletion.clubSuccession')} />
      {user.isPro && (
        <Banner tone="warning" message={t('profile.deletion.subscription')} />
      )}
    </Screen>
  );
}
