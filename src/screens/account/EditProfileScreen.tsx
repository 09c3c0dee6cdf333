import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { ProfileFields } from './ProfileFields';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editProfile } = useUser();
  const form = useProfileForm();
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  const saveProfile = form.handleSubmit(values => {
    editProfile(values);
    disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('account.editProfile')}
      footer={<Button label={t('common.save')} onPress={saveProfile} />}
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
