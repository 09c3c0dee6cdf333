import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
} from 'react-native-image-picker';
import { z } from 'zod';
import type {
  MediaPicker,
  MediaSource,
  PickedMedia,
} from '../services/mediaPicker';

const assetSchema = z.object({
  uri: z.string(),
  type: z.string(),
  width: z.number(),
  height: z.number(),
  duration: z.number().optional(),
});

async function pickMedia(
  source: MediaSource,
  options: CameraOptions,
): Promise<PickedMedia | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const response = await launchPicker({
    ...options,
    // Makes iOS deliver JPEG and H.264 instead of HEIC and HEVC.
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return null;
  }
  if (response.errorCode) {
    throw new Error(
      `Picking from ${source} failed: ${response.errorMessage ?? response.errorCode}`,
    );
  }
  const asset = assetSchema.parse(response.assets?.[0]);
  return {
    uri: asset.uri,
    mimeType: asset.type,
    width: asset.width,
    height: asset.height,
    // Android reports 0 for an unknown duration.
    durationSec: asset.duration || null,
  };
}

export const mediaPicker: MediaPicker = {
  pickPhoto: (source, maxSidePx) =>
    pickMedia(source, {
      mediaType: 'photo',
      maxWidth: maxSidePx,
      maxHeight: maxSidePx,
      // Any quality below 1 re-encodes the photo, which drops its GPS tags.
      quality: 0.9,
    }),
  pickVideo: (source, maxRecordingSec) =>
    pickMedia(source, {
      mediaType: 'video',
      videoQuality: 'high',
      durationLimit: maxRecordingSec,
    }),
};
