import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormFields';
import { Sheet } from '../../../components/Sheet';
import {
  createTeam,
  renameTeam,
  teamDetailsSchema,
  type Team,
} from '../../../contract/clubs';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

interface Props {
  clubId: string;
  /** Absent for a new team. */
  team?: Team;
  onClose(): void;
}

export function TeamNameSheet({ clubId, team, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(teamDetailsSchema, { name: team?.name ?? '' });
  const creation = useApiMutation(createTeam);
  const renaming = useApiMutation(renameTeam);

  const saveTeam = form.handleSubmit(body => {
    if (team) {
      renaming.mutate(
        { params: { clubId, teamId: team.id }, body },
        { onSuccess: onClose },
      );
    } else {
      creation.mutate({ params: { clubId }, body }, { onSuccess: onClose });
    }
  });

  return (
    <Sheet
      title={t(team ? 'club.teams.rename' : 'club.teams.new')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={creation.isPending || renaming.isPending}
          onPress={saveTeam}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('club.teams.name')}
        autoCapitalize="words"
        autoFocus
      />
    </Sheet>
  );
}
