export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** The name that the share sheet shows, with its extension. */
  fileName: string;
  signal?: AbortSignal;
}

/** The account's files on the device. */
export interface FilesGateway {
  /** Resolves to a local URI. Rejects on a network error or a status outside 2xx. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /**
   * Copies a temporary file to storage that the system does not purge, and resolves to its key.
   * Persist the key, not the URI: iOS moves the app's directory on each update.
   */
  storeFile(temporaryUri: string): Promise<string>;
  getFileUri(key: string): string;
  /** The stored file as a value for `FormData.append`. Rejects if the file is missing. */
  createFormPart(key: string): Promise<Blob>;
  deleteFile(key: string): Promise<void>;
  /** Deletes every stored, downloaded and picked file, and the image cache. */
  deleteAllFiles(): Promise<void>;
}
