import { ApiError } from '../../api/apiError';
import {
  BYTES_PER_MEGABYTE,
  MEDIA_LIMITS,
  type MediaKind,
} from '../../contract/media';
import type { DraftFiles } from '../../services/draftFiles';
import type { PickedMedia } from '../../services/mediaPicker';
import type { DraftAttachment } from '../../sync/publishDraft';

/** A PNG that the app has drawn, such as a share card. */
export interface RenderedImage {
  base64: string;
  width: number;
  height: number;
}

export type ComposerAttachment =
  | { kind: MediaKind; file: PickedMedia }
  | { kind: 'image'; image: RenderedImage }
  | { kind: 'session'; sessionId: string };

async function storePickedFile(
  files: DraftFiles,
  kind: MediaKind,
  { uri, mimeType }: PickedMedia,
  fileName: string,
): Promise<DraftAttachment> {
  const megabytes =
    kind === 'video'
      ? MEDIA_LIMITS.maxVideoMegabytes
      : MEDIA_LIMITS.maxPhotoMegabytes;
  const byteCount = await files.copyFile(uri, fileName);
  if (byteCount > megabytes * BYTES_PER_MEGABYTE) {
    await files.deleteFile(fileName);
    throw new ApiError(413, {
      key: 'feed.errors.fileTooLarge',
      values: { megabytes },
      message: `File size ${byteCount} exceeds ${megabytes} MiB`,
    });
  }
  return { kind, fileName, mimeType };
}

/** Moves the attachment to durable storage. For an oversized file it throws the error that the server would send. */
export async function storeAttachment(
  files: DraftFiles,
  attachment: ComposerAttachment,
  fileName: string,
): Promise<DraftAttachment> {
  if (attachment.kind === 'session') {
    return attachment;
  }
  if (attachment.kind === 'image') {
    await files.writeBase64File(attachment.image.base64, fileName);
    return { kind: 'photo', fileName, mimeType: 'image/png' };
  }
  return storePickedFile(files, attachment.kind, attachment.file, fileName);
}
