import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import type { Files, ShareRequest } from "../files";
import { deleteTemporaryFiles, prepareTemporaryFile } from "./temporaryFiles";

async function downloadAndShare({ url, headers, fileName, mimeType }: ShareRequest): Promise<void> {
  const file = prepareTemporaryFile(fileName);
  await File.downloadFileAsync(url, file, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}

async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export function createFiles(): Files {
  const directory = new Directory(Paths.document, "media");
  const getFile = (fileName: string): File => new File(directory, fileName);

  // What an earlier process picked or exported is no longer referenced.
  deleteTemporaryFiles();

  return {
    async importFile(sourceUri, fileName) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(getFile(fileName), { overwrite: true });
    },
    getFileUri: fileName => getFile(fileName).uri,
    listFileNames: async () => (directory.exists ? directory.list().map(file => file.name) : []),
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    appendToFormData(form, field, fileName, mimeType) {
      form.append(field, { uri: getFile(fileName).uri, name: fileName, type: mimeType });
    },
    clearImageCaches,
    async deleteAll() {
      if (directory.exists) directory.delete();
      deleteTemporaryFiles();
      await clearImageCaches();
    },
    downloadAndShare,
  };
}
