import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { Pencil } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getTargetNumber,
  SLOTS_PER_TARGET,
} from '../../../../archery/competition/draw';
import {
  ENTRY_STATUSES,
  type EntryStatus,
} from '../../../../archery/competition/entry';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { ChipGroup } from '../../../../components/ChipGroup';
import { IconButton } from '../../../../components/IconButton';
import type { PickerOption } from '../../../../components/PickerSheet';
import { Screen } from '../../../../components/Screen';
import { SelectField } from '../../../../components/SelectField';
import {
  moveEntry,
  removeEntry,
  setEntryStatus,
} from '../../../../contract/competitionEntries';
import {
  COMPETITION_LIMITS,
  type Entry,
} from '../../../../contract/competitions';
import { useConfirmedMutation } from '../../../../hooks/useConfirmedMutation';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import {
  getArcherLabel,
  getCategoryLabel,
  getPersonName,
} from '../../../../i18n/competitionLabels';
import { withEntry, type EntryScreenProps } from './withEntry';

/** Every slot of the targets in use, and of one more. */
function listSlotOptions(
  t: TFunction,
  entries: Entry[],
): PickerOption<number>[] {
  const entriesBySlot = new Map(entries.map(entry => [entry.slotIndex, entry]));
  const targetCount = getTargetNumber(Math.max(...entriesBySlot.keys())) + 1;
  const slotCount = Math.min(
    targetCount * SLOTS_PER_TARGET,
    COMPETITION_LIMITS.maxEntries,
  );
  return Array.from({ length: slotCount }, (_, slotIndex) => ({
    value: slotIndex,
    label: getArcherLabel(
      t,
      entriesBySlot.get(slotIndex) ?? {
        slotIndex,
        name: t('competition.entries.freeSlot'),
      },
    ),
  }));
}

function EntryDetails({ board, entry }: EntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const move = useApiMutation(moveEntry);
  const statusChange = useApiMutation(setEntryStatus);
  const confirmDisqualification = useConfirmedMutation(setEntryStatus);
  const confirmRemoval = useConfirmedMutation(removeEntry, () =>
    navigation.goBack(),
  );
  const params = { competitionId: board.id, entryId: entry.id };
  const name = getPersonName(t, entry.name);

  function changeStatus(status: EntryStatus): void {
    const input = { params, body: { status } };
    if (status !== 'disqualified') {
      statusChange.mutate(input);
      return;
    }
    void confirmDisqualification(input, {
      title: t('competition.entries.disqualifyTitle', { name }),
      message: t('competition.entries.statusHint'),
      confirmLabel: t('competition.entries.disqualify'),
    });
  }

  function requestRemoval(): void {
    void confirmRemoval(
      { params },
      {
        title: t('competition.entries.removeTitle', { name }),
        message: t('competition.entries.removeMessage'),
        confirmLabel: t('competition.entries.remove'),
      },
    );
  }

  return (
    <Screen
      title={name}
      subtitle={getCategoryLabel(t, entry)}
      actions={
        board.isOrganizer && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditCompetitionEntry', params)}
          />
        )
      }
      footer={
        board.isOrganizer &&
        entry.result.endCount === 0 && (
          <Button
            variant="danger"
            label={t('competition.entries.remove')}
            onPress={requestRemoval}
          />
        )
      }
    >
      {board.isOrganizer && (
        <SelectField
          label={t('competition.entries.slot')}
          hint={t('competition.entries.slotHint')}
          options={listSlotOptions(t, board.entries)}
          value={entry.slotIndex}
          onChange={slotIndex => move.mutate({ params, body: { slotIndex } })}
        />
      )}
      <ChipGroup
        label={t('competition.entries.status')}
        layout="grid"
        options={ENTRY_STATUSES}
        getOptionLabel={status => t(`competition.entryStatuses.${status}`)}
        value={entry.status}
        onChange={changeStatus}
      />
      <AppText variant="caption" tone="muted">
        {t('competition.entries.statusHint')}
      </AppText>
    </Screen>
  );
}

export const EntryScreen = withEntry(EntryDetails);
