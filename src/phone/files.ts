import {
  appendFile,
  CachesDirectoryPath,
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
import {
  FileTooLargeError,
  type ExportedFile,
  type Files,
} from '../services/files';
import { FileFormatError } from '../transfer/fileFormatError';
import { hasErrorCode } from './nativeError';

const WRITE_CHUNK_LENGTH = 65_536;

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

/** `fetch` decodes natively. react-native-fs decodes in JavaScript, which freezes the app on a long file. */
async function readText(path: string): Promise<string> {
  const response = await fetch(`file://${encodeURI(path)}`);
  const text: string | null | undefined = await response.text();
  // iOS gives no text for invalid UTF-8; Android substitutes U+FFFD.
  if (typeof text !== 'string') {
    throw new FileFormatError('notText');
  }
  return text;
}

/** react-native-fs encodes in JavaScript too. Chunks end at line breaks, so none splits a character. */
async function writeInChunks(
  path: string,
  { content, encoding }: ExportedFile,
): Promise<void> {
  await writeFile(path, '');
  for (let offset = 0; offset < content.length;) {
    const newlineOffset = content.indexOf('\n', offset + WRITE_CHUNK_LENGTH);
    const endOffset = newlineOffset < 0 ? content.length : newlineOffset;
    await appendFile(path, content.slice(offset, endOffset), encoding);
    offset = endOffset;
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
      return { name: document.name ?? '', text: await readText(path) };
    } finally {
      await unlink(path);
    }
  },
  async shareFile(file) {
    // react-native-share parses the path as a URL without escaping it.
    const path = `${CachesDirectoryPath}/${file.name.replace(/[\s/\\:?#%]+/g, '-')}`;
    await writeInChunks(path, file);
    await Share.open({
      url: `file://${path}`,
      type: file.mimeType,
      failOnCancel: false,
    });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
