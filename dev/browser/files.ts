import { FileTooLargeError, type Files } from '../../src/services/files';

export function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadBlob(name: string, blob: Blob): void {
  Object.assign(document.createElement('a'), {
    download: name,
    href: URL.createObjectURL(blob),
  }).click();
}

/** A download stands in for the share sheet. */
export const files: Files = {
  async pickTextFile(maxBytes) {
    const file = await chooseFile('');
    if (file && file.size > maxBytes) {
      throw new FileTooLargeError(file.size, maxBytes);
    }
    return file && { name: file.name, text: await file.text() };
  },
  async shareFile({ name, mimeType, content, encoding }) {
    const data =
      encoding === 'base64'
        ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
        : content;
    downloadBlob(name, new Blob([data], { type: mimeType }));
  },
  shareText: async text => downloadBlob('shared.txt', new Blob([text])),
};
