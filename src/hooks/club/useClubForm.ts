import type { UseFormReturn } from 'react-hook-form';
import {
  clubDetailsSchema,
  createClub,
  updateClub,
  type Club,
  type ClubDetails,
} from '../../contract/clubs';
import { useApiMutation } from '../useApiMutation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSchemaForm } from '../useSchemaForm';
import { useOpenClub } from './useOpenClub';

interface ClubForm {
  form: UseFormReturn<ClubDetails>;
  /** The club's and this device's. */
  timeZones: string[];
  isSaving: boolean;
  saveClub(): void;
}

/** Edits `club`, or creates a club if there is none. */
export function useClubForm(club?: Club): ClubForm {
  const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const timeZone = club?.timeZone ?? deviceTimeZone;
  const form = useSchemaForm(clubDetailsSchema, {
    name: club?.name ?? '',
    currency: club?.currency,
    timeZone,
  });
  const creation = useApiMutation(createClub);
  const update = useApiMutation(updateClub);
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const openClub = useOpenClub();

  function leaveForm(clubId: string): void {
    disableGuard();
    openClub(clubId);
  }

  return {
    form,
    timeZones: [...new Set([timeZone, deviceTimeZone])],
    isSaving: creation.isPending || update.isPending,
    saveClub: form.handleSubmit(body => {
      if (club) {
        update.mutate(
          { params: { clubId: club.id }, body },
          { onSuccess: () => leaveForm(club.id) },
        );
      } else {
        creation.mutate({ body }, { onSuccess: ({ id }) => leaveForm(id) });
      }
    }),
  };
}
