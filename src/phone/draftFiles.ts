import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { DraftFiles } from '../services/draftFiles';

const DRAFT_DIRECTORY = `${DocumentDirectoryPath}/drafts`;

function getDraftPath(fileName: string): string {
  return `${DRAFT_DIRECTORY}/${fileName}`;
}

function ensureDraftDirectory(): Promise<void> {
  return mkdir(DRAFT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export const draftFiles: DraftFiles = {
  async copyFile(sourceUri, fileName) {
    await ensureDraftDirectory();
    // The library takes a path or a content URI, and does not percent-decode a file URI.
    const source = sourceUri.startsWith('file:')
      ? decodeURIComponent(sourceUri)
      : sourceUri;
    await copyFile(source, getDraftPath(fileName));
    return (await stat(getDraftPath(fileName))).size;
  },
  async writeBase64File(base64, fileName) {
    await ensureDraftDirectory();
    await writeFile(getDraftPath(fileName), base64, 'base64');
  },
  getFileUri: async fileName => `file://${getDraftPath(fileName)}`,
  async deleteFile(fileName) {
    if (await exists(getDraftPath(fileName))) {
      await unlink(getDraftPath(fileName));
    }
  },
  async createUploadBody(uri, mimeType) {
    const body = new FormData();
    // React Native's FormData takes a file reference, which the DOM's typings do not allow.
    const file = { uri, type: mimeType, name: 'upload' };
    body.append('file', file as unknown as Blob);
    return body;
  },
};
