import { UserPlus } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { faceByCode } from '../../../archery/faces';
import { isCourseSession } from '../../../archery/sessionProgress';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { getFaceName, joinDetails } from '../../../i18n/archeryLabels';
import { MAX_GUEST_COUNT, type GuestSetup } from '../../../transfer/guestCards';
import { GuestSheet } from './GuestSheet';

interface Props {
  /** Null for a practice. */
  roundCode: string | null;
  value: GuestSetup[];
  onChange(guests: GuestSetup[]): void;
}

/** The friends whose cards are scored beside the archer's own. */
export function GuestsField({
  roundCode,
  value: guests,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  // A course sets a face for each target.
  const canChooseFace = !isCourseSession({ roundCode });

  function replaceGuest(index: number, replacement: GuestSetup[]): void {
    onChange([
      ...guests.slice(0, index),
      ...replacement,
      ...guests.slice(index + 1),
    ]);
    setEditedIndex(null);
  }

  return (
    <>
      {guests.map(({ name, bowType, faceCode }, index) => (
        <ListRow
          key={index}
          leading={<Avatar name={name} size={32} />}
          title={name}
          subtitle={joinDetails(
            t(`common.bows.${bowType}`),
            canChooseFace &&
              faceCode !== null &&
              getFaceName(t, faceByCode(faceCode)),
          )}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      {guests.length < MAX_GUEST_COUNT && (
        <ListRow
          icon={UserPlus}
          title={t('transfer.guests.add')}
          subtitle={t('transfer.guests.hint')}
          trailing={null}
          onPress={() => setEditedIndex(guests.length)}
        />
      )}
      {editedIndex !== null && (
        <GuestSheet
          guest={guests[editedIndex]}
          canChooseFace={canChooseFace}
          onSave={guest => replaceGuest(editedIndex, [guest])}
          onRemove={() => replaceGuest(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
