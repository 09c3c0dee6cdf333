import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { captionInputSchema } from '../../contract/feed';
import { isVideoTooLong, type MediaKind } from '../../contract/media';
import type { StoryDurationH } from '../../contract/stories';
import type { MediaSource } from '../../services/mediaPicker';
import { useServices } from '../../services/services';
import type { Destination } from '../../sync/publishDraft';
import { useAccount } from '../useAccount';
import { useDiscardGuard } from '../useDiscardGuard';
import { useErrorText } from '../useErrorText';
import { useSchemaForm } from '../useSchemaForm';
import {
  storeAttachment,
  type ComposerAttachment,
  type RenderedImage,
} from './composerAttachment';
import { useMediaPicking, type MediaPermission } from '../useMediaPicking';
import { useTermsGate, type TermsPrompt } from './useTermsGate';

const MAX_PHOTO_SIDE_PX = 1920;

export type ComposerParams = {
  destination?: Destination;
  /** Starts with this session's card attached. */
  sessionId?: string;
  /** Starts with this image attached. */
  image?: RenderedImage;
};

interface Composer {
  destination: Destination;
  durationH: StoryDurationH;
  attachment: ComposerAttachment | null;
  captionControl: Control<{ caption: string }>;
  errorText: string | null;
  deniedPermission: MediaPermission | null;
  termsPrompt: TermsPrompt | null;
  isSaving: boolean;
  setDestination(destination: Destination): void;
  setDurationH(durationH: StoryDurationH): void;
  replaceAttachment(attachment: ComposerAttachment | null): void;
  attachMedia(kind: MediaKind, source: MediaSource): Promise<void>;
  submitDraft(): void;
}

function getInitialAttachment({
  sessionId,
  image,
}: ComposerParams): ComposerAttachment | null {
  if (image) {
    return { kind: 'image', image };
  }
  return sessionId ? { kind: 'session', sessionId } : null;
}

export function useComposer(params: ComposerParams): Composer {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draftFiles } = useServices();
  const { drafts } = useAccount();
  const getErrorText = useErrorText();
  const { deniedPermission, pickMedia } = useMediaPicking(MAX_PHOTO_SIDE_PX);
  const { termsPrompt, runAfterTerms } = useTermsGate();
  const form = useSchemaForm(captionInputSchema, { caption: '' });
  const [draftId] = useState(() => createUuid());
  const [destination, setDestination] = useState(params.destination ?? 'post');
  const [durationH, setDurationH] = useState<StoryDurationH>(24);
  const [attachment, setAttachment] = useState(getInitialAttachment(params));
  const [errorText, setErrorText] = useState<string | null>(null);
  const hasPickedFile = attachment !== null && 'file' in attachment;
  const disableGuard = useDiscardGuard(form.formState.isDirty || hasPickedFile);

  const saveDraft = useMutation({
    async mutationFn(chosenAttachment: ComposerAttachment) {
      drafts.addDraft({
        id: draftId,
        createdAtMs: Date.now(),
        destination,
        durationH,
        caption: form.getValues('caption'),
        attachment: await storeAttachment(
          draftFiles,
          chosenAttachment,
          draftId,
        ),
        error: null,
      });
      disableGuard();
      navigation.navigate('Home', { screen: 'Feed' }, { pop: true });
    },
    onError: error => setErrorText(getErrorText(error)),
  });

  function replaceAttachment(nextAttachment: ComposerAttachment | null): void {
    setErrorText(null);
    setAttachment(nextAttachment);
  }

  async function attachMedia(
    kind: MediaKind,
    source: MediaSource,
  ): Promise<void> {
    const file = await pickMedia(kind, source);
    // The server measures a video whose length the picker does not know.
    if (file && isVideoTooLong(file.durationSec ?? 0)) {
      setErrorText(t('feed.errors.videoTooLong'));
    } else if (file) {
      replaceAttachment({ kind, file });
    }
  }

  async function submitDraft(): Promise<void> {
    const isValid = destination === 'story' || (await form.trigger());
    if (attachment && isValid) {
      runAfterTerms(() => saveDraft.mutate(attachment));
    }
  }

  return {
    destination,
    durationH,
    attachment,
    captionControl: form.control,
    errorText,
    deniedPermission,
    termsPrompt,
    isSaving: saveDraft.isPending || saveDraft.isSuccess,
    setDestination,
    setDurationH,
    replaceAttachment,
    attachMedia,
    submitDraft,
  };
}
