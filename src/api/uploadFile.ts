import { uploadMedia, type Media } from '../contract/media';
import type { ApiClient } from './apiClient';

const UPLOAD_TIMEOUT_MS = 15 * 60_000;

export interface UploadOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export function uploadFile(
  api: ApiClient,
  body: FormData,
  { signal, onProgress }: UploadOptions = {},
): Promise<Media> {
  return api.call(
    uploadMedia,
    {},
    {
      data: body,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      signal,
    },
  );
}
