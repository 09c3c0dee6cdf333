import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { EntryCategory } from '../../../../archery/competition/entry';
import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/FormFields';
import { Screen } from '../../../../components/Screen';
import {
  guestSchema,
  putGuest,
  setEntryCategory,
} from '../../../../contract/competitionEntries';
import { categorySchema } from '../../../../contract/competitions';
import { useFormExit } from '../../../../hooks/club/useFormExit';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { getPersonName } from '../../../../i18n/competitionLabels';
import { CategoryFields, DEFAULT_CATEGORY } from './CategoryFields';
import { withEntry, type EntryScreenProps } from './withEntry';

const guestNameSchema = guestSchema.pick({ name: true });

interface FormProps {
  title: string;
  params: { competitionId: string; entryId: string };
  initialCategory: EntryCategory;
}

function GuestForm({
  title,
  params,
  initialName,
  initialCategory,
}: FormProps & { initialName: string }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(guestNameSchema, { name: initialName });
  const [category, setCategory] = useState(initialCategory);
  const exitOptions = useFormExit(form.formState.isDirty);
  const mutation = useApiMutation(putGuest);
  const submitForm = form.handleSubmit(({ name }) =>
    mutation.mutate({ params, body: { ...category, name } }, exitOptions),
  );

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isLoading={mutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('club.fields.name')}
        hint={t('competition.entries.guestHint')}
        autoCapitalize="words"
      />
      <CategoryFields value={category} onChange={setCategory} />
    </Screen>
  );
}

function MemberForm({
  title,
  params,
  initialCategory,
}: FormProps): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState(initialCategory);
  const exitOptions = useFormExit(false);
  const mutation = useApiMutation(setEntryCategory);
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isLoading={mutation.isPending}
          onPress={() =>
            mutation.mutate({ params, body: category }, exitOptions)
          }
        />
      }
    >
      <CategoryFields value={category} onChange={setCategory} />
    </Screen>
  );
}

export function NewGuestScreen({
  route,
}: StaticScreenProps<{ competitionId: string }>): ReactElement {
  const { t } = useTranslation();
  // The id is fixed, so that saving again after a lost response adds no second guest.
  const [entryId] = useState(() => createUuid());
  return (
    <GuestForm
      title={t('competition.entries.addGuest')}
      params={{ ...route.params, entryId }}
      initialName=""
      initialCategory={DEFAULT_CATEGORY}
    />
  );
}

function EditEntry({ board, entry }: EntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const name = getPersonName(t, entry.name);
  const formProps = {
    title: name,
    params: { competitionId: board.id, entryId: entry.id },
    initialCategory: categorySchema.parse(entry),
  };
  return entry.memberId === null ? (
    <GuestForm {...formProps} initialName={name} />
  ) : (
    <MemberForm {...formProps} />
  );
}

export const EditEntryScreen = withEntry(EditEntry);
