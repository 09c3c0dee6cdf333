import { useState } from 'react';
import { MAX_PHOTO_SIDE } from '../../scan/bitmap';
import {
  scanOutline,
  scanPhoto,
  type ScanRequest,
  type ScanResult,
} from '../../scan/scanPhoto';
import type { SpotFit } from '../../scan/spotFit';
import type { MediaSource } from '../../services/mediaPicker';
import type { PermissionName } from '../../services/permissions';
import type { PixelSource } from '../../services/scan';
import { useServices } from '../../services/services';
import { usePermission } from '../usePermission';

export interface Photo extends PixelSource {
  uri: string;
}

export type ScanFailure = 'picker' | 'decode' | 'scan';

export type ScanState =
  | { step: 'capture'; failure?: ScanFailure }
  | { step: 'reading'; uri: string }
  | { step: 'review'; photo: Photo; result: ScanResult };

export interface PhotoScan {
  state: ScanState;
  deniedPermissions: PermissionName[];
  capturePhoto(source: MediaSource): Promise<void>;
  /** Reads `photo` again inside the outline that the archer placed. */
  readOutline(photo: Photo, outline: SpotFit[]): Promise<void>;
  discardPhoto(): void;
}

export function usePhotoScan(request: ScanRequest): PhotoScan {
  const { mediaPicker, scanRuntime } = useServices();
  const permissions = {
    camera: usePermission('camera'),
    photos: usePermission('photos'),
  };
  const [state, setState] = useState<ScanState>({ step: 'capture' });

  /** Resolves to null, and returns to the first step, when `operation` rejects. */
  async function catchFailure<Result>(
    failure: ScanFailure,
    operation: Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await operation;
    } catch (error) {
      console.warn(`Photo scan failed at step "${failure}"`, error);
      setState({ step: 'capture', failure });
      return null;
    }
  }

  async function showResult(
    photo: Photo,
    scan: Promise<ScanResult>,
  ): Promise<void> {
    const result = await catchFailure('scan', scan);
    if (result) setState({ step: 'review', photo, result });
  }

  return {
    state,
    deniedPermissions: (['camera', 'photos'] as const).filter(
      name => permissions[name].isDenied,
    ),
    async capturePhoto(source) {
      const permission = permissions[source === 'camera' ? 'camera' : 'photos'];
      if (!(await permission.ensureGranted())) return;
      const picked = await catchFailure(
        'picker',
        mediaPicker.pickPhoto(source, MAX_PHOTO_SIDE),
      );
      if (!picked) return;
      setState({ step: 'reading', uri: picked.uri });
      const pixels = await catchFailure(
        'decode',
        scanRuntime.decodePhoto(picked.uri),
      );
      if (!pixels) return;
      const photo = { ...pixels, uri: picked.uri };
      await showResult(photo, scanPhoto(photo, request, scanRuntime.runModel));
    },
    async readOutline(photo, outline) {
      setState({ step: 'reading', uri: photo.uri });
      await showResult(
        photo,
        scanOutline(photo, outline, request, scanRuntime.runModel),
      );
    },
    discardPhoto: () => setState({ step: 'capture' }),
  };
}
