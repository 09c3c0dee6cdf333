import type { DraftFiles } from '../../src/services/draftFiles';

const CACHE_NAME = 'drafts';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function copyFile(sourceUri: string, fileName: string): Promise<number> {
  const blob = await readBlob(sourceUri);
  await (await caches.open(CACHE_NAME)).put(fileName, new Response(blob));
  return blob.size;
}

/** The Cache API stands in for the documents directory. */
export const draftFiles: DraftFiles = {
  copyFile,
  async writeBase64File(base64, fileName) {
    await copyFile(`data:;base64,${base64}`, fileName);
  },
  async getFileUri(fileName) {
    const response = await caches.match(fileName, { cacheName: CACHE_NAME });
    if (!response) {
      throw new Error(`Draft file ${fileName} not found`);
    }
    return URL.createObjectURL(await response.blob());
  },
  async deleteFile(fileName) {
    await (await caches.open(CACHE_NAME)).delete(fileName);
  },
  async createUploadBody(uri) {
    const body = new FormData();
    body.append('file', await readBlob(uri));
    return body;
  },
};
