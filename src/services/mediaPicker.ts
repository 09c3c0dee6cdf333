export type MediaSource = 'camera' | 'library';

export interface PickedMedia {
  /** A temporary file, which the system may delete. */
  uri: string;
  mimeType: string;
  /** Pixel size after EXIF rotation. */
  width: number;
  height: number;
  /** Null for a photo, or when the picker does not know. */
  durationSec: number | null;
}

/** Both methods resolve to null when the user cancels. The caller holds the permission. */
export interface MediaPicker {
  pickPhoto(
    source: MediaSource,
    maxSidePx: number,
  ): Promise<PickedMedia | null>;
  /** `maxRecordingSec` limits recording only; a library video can be longer. */
  pickVideo(
    source: MediaSource,
    maxRecordingSec: number,
  ): Promise<PickedMedia | null>;
}
