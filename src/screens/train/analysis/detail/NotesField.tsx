import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../../archery/session';
import { TextField } from '../../../../components/TextField';
import { SESSION_LIMITS } from '../../../../contract/sessionSchema';
import { useSessionNotes } from '../../../../hooks/analysis/useSessionNotes';

export function NotesField({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { notes, changeNotes, saveNotes } = useSessionNotes(session);
  return (
    <TextField
      label={t('analysis.notes')}
      placeholder={t('analysis.notesPlaceholder')}
      multiline
      maxLength={SESSION_LIMITS.maxNotesLength}
      value={notes}
      onChangeText={changeNotes}
      onBlur={saveNotes}
    />
  );
}
