export interface ShareRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** The app's private, durable directory. Files go by name, since its path changes with iOS updates. */
export interface Files {
  importFile(sourceUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  appendToFormData(form: FormData, field: string, fileName: string, mimeType: string): void;
  /** Empties the caches of images loaded from the server, which cannot drop a single image. */
  clearImageCaches(): Promise<void>;
  /** Deletes every imported, downloaded and temporary file, and empties the image caches. */
  deleteAll(): Promise<void>;
  /** Streams the response to a temporary file and opens the share sheet for it. */
  downloadAndShare(request: ShareRequest): Promise<void>;
}
