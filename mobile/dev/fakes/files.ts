import type { Files, ShareRequest } from "../../src/services/files";

export interface FakeFiles extends Files {
  /** The URI that each file was imported from, by file name. */
  readonly sourceUris: Map<string, string>;
  readonly sharedRequests: ShareRequest[];
  /** Makes the next `importFile` or `downloadAndShare` reject. */
  failNextWrite(error: Error): void;
}

export function createFakeFiles(): FakeFiles {
  const sourceUris = new Map<string, string>();
  const sharedRequests: ShareRequest[] = [];
  const queuedErrors: Error[] = [];

  function throwQueuedError(): void {
    const error = queuedErrors.shift();
    if (error) throw error;
  }

  return {
    sourceUris,
    sharedRequests,
    async importFile(sourceUri, fileName) {
      throwQueuedError();
      sourceUris.set(fileName, sourceUri);
    },
    getFileUri: fileName => `file:///documents/${fileName}`,
    listFileNames: async () => [...sourceUris.keys()],
    deleteFile: async fileName => void sourceUris.delete(fileName),
    appendToFormData(form, field, fileName) {
      if (!sourceUris.has(fileName)) throw new Error(`No file with fileName "${fileName}"`);
      form.append(field, fileName);
    },
    clearImageCaches: async () => undefined,
    deleteAll: async () => sourceUris.clear(),
    async downloadAndShare(request) {
      throwQueuedError();
      sharedRequests.push(request);
    },
    failNextWrite: error => void queuedErrors.push(error),
  };
}
