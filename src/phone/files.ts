import {
  CachesDirectoryPath,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import { FileTooLargeError, type Files } from '../services/files';
import { hasErrorCode } from './nativeError';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Providers disagree on the MIME type of CSV, so every type is offered.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

/** Copies a provider's document into the cache and returns the copy's path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

function assertFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new FileTooLargeError(sizeBytes, maxBytes);
  }
}

export const files: Files = {
  async pickTextFile(maxBytes) {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    assertFileSize(document.size ?? 0, maxBytes);
    const path = await copyToCache(document.uri);
    try {
      // A cloud provider may not know the size before the download.
      assertFileSize((await stat(path)).size, maxBytes);
      return { name: document.name ?? '', text: await readFile(path, 'utf8') };
    } finally {
      await unlink(path);
    }
  },
  async shareFile({ name, mimeType, content, encoding }) {
    // react-native-share parses the path as a URL without escaping it.
    const path = `${CachesDirectoryPath}/${name.replace(/[\s/\\:?#%]+/g, '-')}`;
    await writeFile(path, content, encoding);
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
