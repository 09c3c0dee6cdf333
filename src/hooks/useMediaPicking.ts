import { useState } from 'react';
import { MEDIA_LIMITS, type MediaKind } from '../contract/media';
import type { MediaSource, PickedMedia } from '../services/mediaPicker';
import { useServices } from '../services/services';
import { usePermission } from './usePermission';
import { useToast } from './useToast';

export type MediaPermission = 'camera' | 'photos';

interface MediaPicking {
  /** The permission that the last attempt lacked, while it is still denied. */
  deniedPermission: MediaPermission | null;
  /** Null on cancel, refusal or failure. */
  pickMedia(kind: MediaKind, source: MediaSource): Promise<PickedMedia | null>;
}

export function useMediaPicking(maxPhotoSidePx: number): MediaPicking {
  const { mediaPicker } = useServices();
  const { showError } = useToast();
  const permissions = {
    camera: usePermission('camera'),
    photos: usePermission('photos'),
  };
  const [lastPermission, setLastPermission] =
    useState<MediaPermission>('photos');

  async function pickMedia(
    kind: MediaKind,
    source: MediaSource,
  ): Promise<PickedMedia | null> {
    const permission = source === 'camera' ? 'camera' : 'photos';
    setLastPermission(permission);
    if (!(await permissions[permission].ensureGranted())) {
      return null;
    }
    try {
      return kind === 'photo'
        ? await mediaPicker.pickPhoto(source, maxPhotoSidePx)
        : await mediaPicker.pickVideo(source, MEDIA_LIMITS.maxVideoSec);
    } catch (error) {
      showError(error);
      return null;
    }
  }

  return {
    deniedPermission: permissions[lastPermission].isDenied
      ? lastPermission
      : null,
    pickMedia,
  };
}
