import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { FormTextField } from '../../../components/FormFields';
import { RoundField } from '../../../components/scoring/RoundField';
import { Screen } from '../../../components/Screen';
import {
  competitionDetailsSchema,
  createCompetition,
  updateCompetition,
  type CompetitionDetails,
} from '../../../contract/competitions';
import { useFormExit } from '../../../hooks/club/useFormExit';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { toCalendarDate } from '../../../i18n/formatters';
import { withBoard, type BoardScreenProps } from './withBoard';

interface FieldsProps {
  control: Control<CompetitionDetails>;
  isRoundEditable: boolean;
}

function CompetitionFields({
  control,
  isRoundEditable,
}: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const date = useController({ control, name: 'date' });
  const round = useController({ control, name: 'roundCode' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('competition.name')}
        autoCapitalize="words"
      />
      <DateField
        label={t('train.setup.date')}
        mode="date"
        value={parseISO(date.field.value)}
        error={date.fieldState.error?.message}
        onChange={value => date.field.onChange(toCalendarDate(value))}
      />
      {isRoundEditable && (
        <RoundField
          value={round.field.value}
          error={round.fieldState.error?.message}
          onChange={round.field.onChange}
        />
      )}
    </>
  );
}

export function NewCompetitionScreen({
  route: { params },
}: StaticScreenProps<{ clubId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(competitionDetailsSchema, {
    name: '',
    date: toCalendarDate(new Date()),
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const creation = useApiMutation(createCompetition);

  function openCompetition({ id }: { id: string }): void {
    disableGuard();
    navigation.dispatch(
      StackActions.replace('Competition', { competitionId: id }),
    );
  }
  const submitForm = form.handleSubmit(body =>
    creation.mutate({ params, body }, { onSuccess: openCompetition }),
  );

  return (
    <Screen
      title={t('competition.form.newTitle')}
      footer={
        <Button
          label={t('competition.form.create')}
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }
    >
      <CompetitionFields control={form.control} isRoundEditable />
    </Screen>
  );
}

function EditCompetition({ board, params }: BoardScreenProps): ReactElement {
  const { t } = useTranslation();
  const { name, date, roundCode } = board;
  const form = useSchemaForm(competitionDetailsSchema, {
    name,
    date,
    roundCode,
  });
  const exitOptions = useFormExit(form.formState.isDirty);
  const update = useApiMutation(updateCompetition);
  const submitForm = form.handleSubmit(body =>
    update.mutate({ params, body }, exitOptions),
  );

  return (
    <Screen
      title={t('competition.form.editTitle')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={update.isPending}
          onPress={submitForm}
        />
      }
    >
      <CompetitionFields
        control={form.control}
        isRoundEditable={board.status === 'draft'}
      />
    </Screen>
  );
}

export const EditCompetitionScreen = withBoard(EditCompetition);
