import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

/** On Android the picker leaves intermediate copies in the cache, which it does not report. */
const PICKER_COPY_PREFIX = "rn_image_picker_lib_temp_";

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, "temporary");
}

/** Returns a path in the temporary directory. The file itself is not created. */
export function prepareTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Libraries write to directories of their own, where `deleteTemporaryFiles` would miss them. */
export async function moveToTemporaryDirectory(sourceUri: string): Promise<File> {
  const source = new File(sourceUri);
  const destination = prepareTemporaryFile(`${randomUUID()}${source.extension}`);
  await source.move(destination);
  return destination;
}

export function deleteTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();

  for (const entry of Paths.cache.list()) {
    if (entry.name.startsWith(PICKER_COPY_PREFIX)) entry.delete();
  }
}
