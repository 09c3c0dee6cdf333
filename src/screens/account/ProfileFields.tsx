import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BowTypeField } from '../../components/BowTypeField';
import { ChipGroup } from '../../components/ChipGroup';
import { FormTextField } from '../../components/FormFields';
import { USER_ROLES, type UserRole } from '../../contract/users';
import type { ProfileForm } from '../../hooks/account/useProfileForm';

interface Props {
  form: ProfileForm;
}

export function ProfileFields({ form: { control } }: Props): ReactElement {
  const { t } = useTranslation();
  const role = useController({ control, name: 'role' }).field;
  const bowType = useController({ control, name: 'bowType' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ChipGroup<UserRole>
        label={t('account.role')}
        layout="grid"
        options={USER_ROLES}
        getOptionLabel={option => t(`common.roles.${option}`)}
        value={role.value}
        onChange={role.onChange}
      />
      <BowTypeField value={bowType.value} onChange={bowType.onChange} />
    </>
  );
}
