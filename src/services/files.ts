interface TextFile {
  name: string;
  text: string;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export class FileTooLargeError extends Error {
  constructor(sizeBytes: number, maxBytes: number) {
    super(`File size ${sizeBytes} exceeds maxBytes ${maxBytes}`);
  }
}

export interface Files {
  /** Reads a user-chosen file as UTF-8. Null on cancel; throws FileTooLargeError before reading. */
  pickTextFile(maxBytes: number): Promise<TextFile | null>;
  /** Writes the file and opens the share sheet. */
  shareFile(file: ExportedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
