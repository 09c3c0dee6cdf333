/** The photos and videos of unsent posts, in storage that the system does not clear. */
export interface DraftFiles {
  /** Resolves to the size of the copy in bytes. */
  copyFile(sourceUri: string, fileName: string): Promise<number>;
  writeBase64File(base64: string, fileName: string): Promise<void>;
  /** Valid for this process only: iOS moves an app's directories when it is updated. */
  getFileUri(fileName: string): Promise<string>;
  /** Also resolves when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** A multipart body that holds the file at `uri`, which need not be a draft's. */
  createUploadBody(uri: string, mimeType: string): Promise<FormData>;
}
