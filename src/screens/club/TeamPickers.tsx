import { ListFilter } from '../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { PickerSheet, type PickerOption } from '../../components/PickerSheet';
import { SelectField } from '../../components/SelectField';
import type { Club } from '../../contract/clubs';

interface Props {
  club: Club;
  value: string | null;
  onChange(teamId: string | null): void;
}

export function getTeamName(
  club: Club,
  teamId: string | null,
): string | undefined {
  return club.teams.find(team => team.id === teamId)?.name;
}

function createTeamOptions(
  club: Club,
  nullLabel: string,
): PickerOption<string | null>[] {
  return [
    { value: null, label: nullLabel },
    ...club.teams.map(team => ({ value: team.id, label: team.name })),
  ];
}

export function TeamField({
  club,
  nullLabel,
  ...fieldProps
}: Props & { nullLabel: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('club.fields.teamName')}
      options={createTeamOptions(club, nullLabel)}
      {...fieldProps}
    />
  );
}

/** A header button that narrows a list to one team. */
export function TeamFilter({
  club,
  value,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (club.teams.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={ListFilter}
        label={t('club.teams.filter')}
        tone={value === null ? 'text' : 'link'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('club.teams.filter')}
          options={createTeamOptions(club, t('club.teams.wholeClub'))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
