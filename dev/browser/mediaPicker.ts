import type { MediaPicker } from '../../src/services/mediaPicker';
import { chooseFile } from './files';

/** Also resolves for a corrupt file, which a phone's picker returns too. */
function waitForLoad(
  element: HTMLImageElement | HTMLVideoElement,
  eventName: string,
  file: File,
): Promise<unknown> {
  element.src = URL.createObjectURL(file);
  return new Promise(resolve => {
    element.addEventListener(eventName, resolve);
    element.addEventListener('error', resolve);
  });
}

/** A file chooser stands in for both the camera and the library. */
export const mediaPicker: MediaPicker = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) {
      return null;
    }
    const image = new Image();
    await waitForLoad(image, 'load', file);
    return {
      uri: image.src,
      mimeType: file.type,
      width: image.naturalWidth,
      height: image.naturalHeight,
      durationSec: null,
    };
  },
  async pickVideo() {
    const file = await chooseFile('video/*');
    if (!file) {
      return null;
    }
    const video = document.createElement('video');
    await waitForLoad(video, 'loadedmetadata', file);
    const durationSec = Number.isFinite(video.duration) ? video.duration : null;
    return {
      uri: video.src,
      mimeType: file.type,
      width: video.videoWidth,
      height: video.videoHeight,
      durationSec,
    };
  },
};
