import { addWeeks } from 'date-fns/addWeeks';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ASSIGNMENT_KINDS } from '../../../archery/club/assignment';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { DateField } from '../../../components/DateField';
import { FormNumberField, FormTextField } from '../../../components/FormFields';
import { RoundField } from '../../../components/scoring/RoundField';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import {
  assignmentDetailsSchema,
  createAssignment,
} from '../../../contract/clubCoaching';
import { getRoster } from '../../../contract/clubMembers';
import type { Club } from '../../../contract/clubs';
import { useFormExit } from '../../../hooks/club/useFormExit';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getTeamName } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';

interface AssigneeFieldProps {
  club: Club;
  /** The id of a team or of a member. */
  value: string | undefined;
  error?: string;
  onChange(id: string): void;
}

function AssigneeField({
  club,
  ...fieldProps
}: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation();
  const members =
    useApiQuery(getRoster, { params: { clubId: club.id } }).data?.members ?? [];
  const teamSection = t('club.teams.title');
  const memberSection = t('club.members.title');
  const options = [
    ...club.teams.map(({ id, name }) => ({
      value: id,
      label: t('club.assignments.wholeTeam', { team: name }),
      section: teamSection,
    })),
    ...members
      .filter(({ userId }) => userId !== null)
      .map(({ id, name, teamId }) => ({
        value: id,
        label: name,
        description: getTeamName(club, teamId),
        section: memberSection,
      })),
  ];
  return (
    <SelectField
      label={t('club.assignments.assignee')}
      hint={t('club.assignments.accountsOnly')}
      options={options}
      {...fieldProps}
    />
  );
}

export function AssignmentFormScreen({
  club,
  params,
}: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(assignmentDetailsSchema, {
    memberId: null,
    teamId: null,
    kind: 'arrowCount',
    target: undefined,
    roundCode: null,
    note: '',
    startsAt: startOfDay(new Date()).toISOString(),
    dueAt: endOfDay(addWeeks(new Date(), 1)).toISOString(),
  });
  const { mutate, isPending } = useApiMutation(createAssignment);
  const { errors, isDirty, isSubmitted } = form.formState;
  const exitOptions = useFormExit(isDirty);
  const values = form.watch();
  const editOptions = { shouldDirty: true, shouldValidate: isSubmitted };
  const saveAssignment = form.handleSubmit(body =>
    mutate({ params, body }, exitOptions),
  );

  function selectAssignee(id: string): void {
    const isTeam = club.teams.some(team => team.id === id);
    form.setValue('teamId', isTeam ? id : null, editOptions);
    form.setValue('memberId', isTeam ? null : id, editOptions);
  }

  return (
    <Screen
      title={t('club.assignments.new')}
      footer={
        <Button
          label={t('club.assignments.set')}
          isLoading={isPending}
          onPress={saveAssignment}
        />
      }
    >
      <AssigneeField
        club={club}
        value={values.teamId ?? values.memberId ?? undefined}
        error={errors.memberId?.message}
        onChange={selectAssignee}
      />
      <ChipGroup
        label={t('club.assignments.kind')}
        layout="equal"
        options={ASSIGNMENT_KINDS}
        value={values.kind}
        getOptionLabel={kind => t(`club.assignments.kinds.${kind}`)}
        onChange={kind => {
          form.setValue('kind', kind);
          form.setValue('roundCode', null);
        }}
      />
      {values.kind === 'roundScore' && (
        <RoundField
          value={values.roundCode ?? undefined}
          error={errors.roundCode?.message}
          onChange={code => form.setValue('roundCode', code, editOptions)}
        />
      )}
      <FormNumberField
        control={form.control}
        name="target"
        label={t(`club.assignments.targets.${values.kind}`)}
        inputMode="numeric"
      />
      <DateField
        mode="date"
        label={t('club.assignments.startDate')}
        value={parseISO(values.startsAt)}
        onChange={date =>
          form.setValue('startsAt', startOfDay(date).toISOString(), editOptions)
        }
      />
      <DateField
        mode="date"
        label={t('club.assignments.dueDate')}
        value={parseISO(values.dueAt)}
        minimumDate={parseISO(values.startsAt)}
        error={errors.dueAt?.message}
        onChange={date =>
          form.setValue('dueAt', endOfDay(date).toISOString(), editOptions)
        }
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('club.assignments.note')}
        multiline
      />
    </Screen>
  );
}
