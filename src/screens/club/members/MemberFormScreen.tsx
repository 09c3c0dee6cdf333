import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import {
  addMember,
  EMPTY_MEMBER_DETAILS,
  memberDetailsSchema,
  updateMember,
  type MemberRecord,
} from '../../../contract/clubMembers';
import { CLUB_ROLES } from '../../../contract/clubs';
import { useFormExit } from '../../../hooks/club/useFormExit';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { TeamField } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';

export function MemberFormScreen({
  club,
  params: { clubId, member },
}: ClubScreenProps<{ member?: MemberRecord }>): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(memberDetailsSchema, {
    ...EMPTY_MEMBER_DETAILS,
    ...member,
    ...member?.contact,
  });
  const creation = useApiMutation(addMember);
  const update = useApiMutation(updateMember);
  const exitOptions = useFormExit(form.formState.isDirty);
  const { control } = form;
  const { role, teamId } = form.watch();

  const saveMember = form.handleSubmit(body => {
    if (member) {
      update.mutate(
        { params: { clubId, memberId: member.id }, body },
        exitOptions,
      );
    } else {
      creation.mutate({ params: { clubId }, body }, exitOptions);
    }
  });

  return (
    <Screen
      title={t(member ? 'club.members.edit' : 'club.members.add')}
      subtitle={member ? undefined : t('club.members.addHint')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={creation.isPending || update.isPending}
          onPress={saveMember}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('club.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipGroup
        label={t('club.fields.role')}
        layout="grid"
        options={CLUB_ROLES}
        value={role}
        disabled={member?.isOwner}
        getOptionLabel={option => t(`club.roles.${option}`)}
        onChange={option =>
          form.setValue('role', option, { shouldDirty: true })
        }
      />
      <AppText variant="caption" tone="muted">
        {t(`club.roleHints.${role}`)}
      </AppText>
      <TeamField
        club={club}
        nullLabel={t('club.teams.none')}
        value={teamId}
        onChange={id => form.setValue('teamId', id, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('club.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('club.fields.phone')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="membershipNumber"
        label={t('club.fields.membershipNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
