import type { ApiClient } from '../api/apiClient';
import { uploadFile, type UploadOptions } from '../api/uploadFile';
import type { ErrorDetail } from '../contract/common';
import { createPost, type AttachmentInput } from '../contract/feed';
import type { MediaKind } from '../contract/media';
import { createStory, type StoryDurationH } from '../contract/stories';
import type { DraftFiles } from '../services/draftFiles';

export const DESTINATIONS = ['post', 'story'] as const;
export type Destination = (typeof DESTINATIONS)[number];

export type DraftAttachment =
  | { kind: MediaKind; fileName: string; mimeType: string }
  | { kind: 'session'; sessionId: string };

export interface Draft {
  /** Becomes the id of the post or story. */
  id: string;
  createdAtMs: number;
  destination: Destination;
  /** Used by a post. */
  caption: string;
  /** Used by a story. */
  durationH: StoryDurationH;
  attachment: DraftAttachment;
  /** Why the last attempt failed; null while the draft is queued. */
  error: ErrorDetail | null;
}

interface PublishOptions extends UploadOptions {
  api: ApiClient;
  files: DraftFiles;
}

async function uploadAttachment(
  attachment: DraftAttachment,
  { api, files, ...uploadOptions }: PublishOptions,
): Promise<AttachmentInput> {
  if (attachment.kind === 'session') {
    return attachment;
  }
  const uri = await files.getFileUri(attachment.fileName);
  const body = await files.createUploadBody(uri, attachment.mimeType);
  const media = await uploadFile(api, body, uploadOptions);
  return { kind: 'media', mediaId: media.id };
}

/** Safe to repeat: the server publishes a draft's id once, and deletes a surplus upload. */
export async function publishDraft(
  draft: Draft,
  options: PublishOptions,
): Promise<void> {
  const { id, caption, durationH } = draft;
  const { api, signal } = options;
  const attachment = await uploadAttachment(draft.attachment, options);
  const requestOptions = { signal, headers: { 'Idempotency-Key': id } };
  if (draft.destination === 'post') {
    await api.call(
      createPost,
      { params: { id }, body: { caption, attachment } },
      requestOptions,
    );
  } else {
    await api.call(
      createStory,
      { params: { id }, body: { durationH, attachment } },
      requestOptions,
    );
  }
}
