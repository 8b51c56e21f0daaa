import { clear, createStore, del, entries, set } from "idb-keyval";

import type { Files } from "../../../src/services/files";
import { getStorageKey } from "../settings";
import { fetchBlob } from "./fetchBlob";

/** Files as blobs in IndexedDB. The share sheet is a download. */
export async function openBlobFiles(): Promise<Files> {
  const store = createStore(getStorageKey("files"), "files");
  const files = new Map<string, { blob: Blob; uri: string }>();

  function addFile(fileName: string, blob: Blob): void {
    files.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  for (const [fileName, blob] of await entries<string, Blob>(store)) addFile(fileName, blob);

  return {
    async importFile(sourceUri, fileName) {
      const blob = await fetchBlob(sourceUri);
      await set(fileName, blob, store);
      addFile(fileName, blob);
    },
    // As on a phone, the URI of an absent file fails only when it is loaded.
    getFileUri: fileName => files.get(fileName)?.uri ?? `blob:${location.origin}/${fileName}`,
    listFileNames: async () => [...files.keys()],
    async deleteFile(fileName) {
      files.delete(fileName);
      await del(fileName, store);
    },
    appendToFormData(form, field, fileName, mimeType) {
      const file = files.get(fileName);
      if (!file) throw new Error(`No file with fileName "${fileName}"`);
      form.append(field, new Blob([file.blob], { type: mimeType }), fileName);
    },
    // The browser manages its own HTTP cache.
    clearImageCaches: async () => undefined,
    async deleteAll() {
      files.clear();
      await clear(store);
    },
    async downloadAndShare({ url, headers, fileName }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(await fetchBlob(url, headers));
      link.download = fileName;
      link.click();
    },
  };
}
