import { LogOut } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useProfileSetup } from '../../hooks/account/useProfileSetup';
import { useSignOut } from '../../hooks/account/useSignOut';
import { LanguageField } from './LanguageField';
import { ProfileFields } from './ProfileFields';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const setup = useProfileSetup();
  const requestSignOut = useSignOut();
  const isAgeMissing =
    setup.form.formState.isSubmitted && setup.isMinor === undefined;

  return (
    <Screen
      title={t('account.setupTitle')}
      actions={
        <IconButton
          icon={LogOut}
          label={t('account.signOut')}
          onPress={requestSignOut}
        />
      }
      footer={
        <>
          {isAgeMissing && (
            <Banner tone="error" message={t('account.ageRequired')} />
          )}
          <Button
            label={t('account.finishSetup')}
            onPress={setup.submitProfile}
          />
        </>
      }
    >
      <ProfileFields form={setup.form} />
      <LanguageField />
      <ChipGroup
        label={t('account.age')}
        layout="equal"
        options={[false, true]}
        getOptionLabel={isMinor =>
          t(isMinor ? 'account.minor' : 'account.adult')
        }
        value={setup.isMinor}
        onChange={setup.setIsMinor}
      />
      {setup.isMinor && <Banner message={t('account.minorNotice')} />}
      {setup.isMinor === false && (
        <SwitchRow
          title={t('account.discoverable')}
          subtitle={t('account.discoverableHint')}
          value={setup.isDiscoverable}
          onChange={setup.setIsDiscoverable}
        />
      )}
      {setup.isLocationDenied && <PermissionBanner name="location" />}
    </Screen>
  );
}
