import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Session } from '../../archery/session';
import { useAccount } from '../useAccount';

/** Keystrokes within this time share one write and one push. */
const SAVE_INTERVAL_MS = 400;

interface SessionNotes {
  notes: string;
  changeNotes(notes: string): void;
  saveNotes(): void;
}

/** A session's notes, saved while they are typed and when the screen closes. */
export function useSessionNotes({ id, notes }: Session): SessionNotes {
  const { sessions } = useAccount();
  const [draft, setDraft] = useState<string | null>(null);
  const unsavedNotes = useRef<string | null>(null);

  const saveNotes = useCallback(() => {
    const text = unsavedNotes.current;
    if (text !== null) {
      unsavedNotes.current = null;
      sessions.editSession(id, session => ({ ...session, notes: text }));
      setDraft(null);
    }
  }, [sessions, id]);
  useEffect(() => saveNotes, [saveNotes]);
  // Timers stop in the background, where the system can end the process.
  useEffect(() => focusManager.subscribe(saveNotes), [saveNotes]);

  function changeNotes(text: string): void {
    if (unsavedNotes.current === null) {
      setTimeout(saveNotes, SAVE_INTERVAL_MS);
    }
    unsavedNotes.current = text;
    setDraft(text);
  }

  return { notes: draft ?? notes, changeNotes, saveNotes };
}
