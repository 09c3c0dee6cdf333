import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listCallWords, parseCall } from '../../archery/call';
import { createUnpositionedArrow } from '../../archery/scoring';
import type { Arrow } from '../../archery/session';
import type { OpenEnd } from '../../archery/sessionProgress';
import { useServices } from '../../services/services';
import { usePermission } from '../usePermission';
import { useToast } from '../useToast';

interface VoiceEntry {
  isListening: boolean;
  isMicDenied: boolean;
  toggleListening(): Promise<void>;
}

/** `enterArrows` enters all of its arrows or none, and returns which it did. */
export function useVoiceEntry(
  sessionId: string,
  { face, endIndex }: OpenEnd,
  enterArrows: (arrows: Arrow[]) => boolean,
): VoiceEntry {
  const { t, i18n } = useTranslation();
  const { speech } = useServices();
  const { showToast } = useToast();
  const { isDenied, ensureGranted } = usePermission('mic');
  const [isListening, setIsListening] = useState(false);
  const attempt = useRef<AbortController | null>(null);

  // A phrase belongs to the end that was open when the microphone opened.
  useFocusEffect(
    useCallback(
      () => () => {
        if (attempt.current) {
          attempt.current.abort();
          speech.stopListening();
        }
      },
      // eslint-disable-next-line react-hooks/exhaustive-deps -- another card or end also runs the cleanup
      [speech, sessionId, endIndex],
    ),
  );

  function enterTranscript(transcript: string | null): void {
    if (transcript === null) {
      showToast(t('voice.unavailable'));
      return;
    }
    const arrows = parseCall(transcript, i18n.language, face)?.map(score =>
      createUnpositionedArrow(score, 'voice'),
    );
    if (!arrows || !enterArrows(arrows)) {
      showToast(t('voice.notCaught'));
    }
  }

  async function recognizeCall(signal: AbortSignal): Promise<void> {
    if (!(await ensureGranted()) || signal.aborted) {
      return;
    }
    setIsListening(true);
    const transcript = await speech.recognizePhrase(
      i18n.language,
      listCallWords(i18n.language, face),
    );
    if (!signal.aborted) {
      enterTranscript(transcript);
    }
  }

  async function toggleListening(): Promise<void> {
    if (attempt.current) {
      speech.stopListening();
      return;
    }
    attempt.current = new AbortController();
    try {
      await recognizeCall(attempt.current.signal);
    } catch {
      showToast(t('voice.failed'));
    } finally {
      attempt.current = null;
      setIsListening(false);
    }
  }

  return { isListening, isMicDenied: isDenied, toggleListening };
}
