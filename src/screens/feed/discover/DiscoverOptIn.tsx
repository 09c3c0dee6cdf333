import { Eye, Lock, LocateOff, MapPinned } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDiscoverOptIn } from '../../../hooks/social/useDiscover';
import { useUser } from '../../../hooks/useAccount';
import { StatementList } from '../StatementList';
import { SearchButton } from './SearchButton';

export function DiscoverOptIn(): ReactElement {
  const { t } = useTranslation();
  const { user } = useUser();
  const { isLocating, isLocationDenied, saveLocation } = useDiscoverOptIn();
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);

  return (
    <Screen
      title={t('profile.discover.title')}
      actions={<SearchButton />}
      footer={
        <>
          {isLocationDenied && <PermissionBanner name="location" />}
          <SwitchRow
            title={t('profile.discover.confirmAge')}
            value={isAgeConfirmed}
            onChange={setIsAgeConfirmed}
          />
          <Button
            label={t('profile.discover.optIn')}
            disabled={!isAgeConfirmed}
            isLoading={isLocating}
            onPress={saveLocation}
          />
        </>
      }
    >
      <AppText role="heading" variant="title">
        {t('profile.discover.optInTitle')}
      </AppText>
      <StatementList
        statements={[
          { icon: Eye, text: t('profile.discover.facts.profile') },
          { icon: MapPinned, text: t('profile.discover.facts.distance') },
          { icon: LocateOff, text: t('profile.discover.facts.location') },
        ]}
      />
      {user.isPrivate && (
        <Banner icon={Lock} message={t('profile.discover.privateNotice')} />
      )}
    </Screen>
  );
}
