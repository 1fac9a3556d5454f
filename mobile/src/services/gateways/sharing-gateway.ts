export interface SharedFile {
  /** A local URI from `FilesGateway`. */
  uri: string;
  mimeType: string;
  /** The title of the share sheet on Android. */
  title: string;
}

export interface SharingGateway {
  shareFile(file: SharedFile): Promise<void>;
}
