import fs, { type FileHandle } from "node:fs/promises";
import { readBoxTree, type Box, type ByteRange } from "./videoBoxes.js";
import { findDataTrackRanges } from "./videoTracks.js";

/** Phones write the location to `udta` (Android) or `meta` (iOS); editors write XMP to `uuid`. */
const METADATA_BOX_TYPES = ["udta", "meta", "uuid"];
const ZEROS = Buffer.alloc(64 * 1024);

/**
 * Overwrites the metadata boxes of an MP4 or QuickTime file with zero-filled `free` boxes, and the
 * samples of its data tracks with zeros. No byte moves, so sample offsets stay valid, and the
 * rotation, which is in the track header, is kept. Resolves to false, with the file unchanged, if
 * its box structure is invalid or those samples cannot be located.
 */
export async function eraseVideoMetadata(filePath: string): Promise<boolean> {
  const file = await fs.open(filePath, "r+");
  try {
    const tree = await readBoxTree(file);
    const dataRanges = tree && (await findDataTrackRanges(file, tree.root));
    if (!dataRanges) return false;

    for (const range of dataRanges) await writeZeros(file, range);
    for (const box of tree.boxes) {
      if (METADATA_BOX_TYPES.includes(box.type)) await eraseBox(file, box);
    }
    return true;
  } finally {
    await file.close();
  }
}

async function eraseBox(file: FileHandle, box: Box): Promise<void> {
  await file.write("free", box.start + 4, "latin1");
  await writeZeros(file, { start: box.contentStart, end: box.end });
}

async function writeZeros(file: FileHandle, { start, end }: ByteRange): Promise<void> {
  for (let offset = start; offset < end; offset += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, end - offset), offset);
  }
}
