import fs, { type FileHandle } from "node:fs/promises";

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

/** Phones write the location to `udta` (Android) or `meta` (iOS); editors write XMP to `uuid`. */
const METADATA_BOX_TYPES = ["udta", "meta", "uuid"];
const CONTAINER_BOX_TYPES = ["moov", "trak"];
const HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;
/** One fragment per frame at 60 frames a second stays below this; it bounds the work per file. */
const MAX_BOX_COUNT = 10_000;
const ZEROS = Buffer.alloc(64 * 1024);

/**
 * Overwrites the metadata boxes of an MP4 or QuickTime file with zero-filled `free` boxes. No byte
 * moves, so sample offsets stay valid, and the rotation, which is in the track header, is kept.
 * Resolves to false, with the file unchanged, if its box structure is invalid.
 */
export async function eraseVideoMetadata(filePath: string): Promise<boolean> {
  const file = await fs.open(filePath, "r+");
  try {
    const boxes = await findMetadataBoxes(file);
    for (const box of boxes ?? []) await eraseBox(file, box);
    return boxes !== undefined;
  } finally {
    await file.close();
  }
}

async function findMetadataBoxes(file: FileHandle): Promise<Box[] | undefined> {
  const metadataBoxes: Box[] = [];
  const pendingRanges = [{ start: 0, end: (await file.stat()).size }];
  let boxCount = 0;

  for (const range of pendingRanges) {
    let offset = range.start;
    while (offset + HEADER_BYTES <= range.end) {
      const box = await readBox(file, offset, range.end);
      boxCount += 1;
      if (!box || boxCount > MAX_BOX_COUNT) return undefined;
      if (METADATA_BOX_TYPES.includes(box.type)) metadataBoxes.push(box);
      if (CONTAINER_BOX_TYPES.includes(box.type)) {
        pendingRanges.push({ start: box.contentStart, end: box.end });
      }
      offset = box.end;
    }
  }
  return metadataBoxes;
}

/** Reads a box header as ISO/IEC 14496-12 defines it; undefined if the box exceeds its parent. */
async function readBox(
  file: FileHandle,
  start: number,
  parentEnd: number,
): Promise<Box | undefined> {
  const header = Buffer.alloc(EXTENDED_HEADER_BYTES);
  await file.read(header, 0, header.length, start);

  // A size field of 1 means that a 64-bit size follows; 0 means "up to the end".
  const sizeField = header.readUInt32BE(0);
  const isExtended = sizeField === 1;
  const size = isExtended ? Number(header.readBigUInt64BE(HEADER_BYTES)) : sizeField;
  const end = sizeField === 0 ? parentEnd : start + size;
  const contentStart = start + (isExtended ? EXTENDED_HEADER_BYTES : HEADER_BYTES);

  if (end < contentStart || end > parentEnd) return undefined;
  return { type: header.toString("latin1", 4, 8), start, contentStart, end };
}

async function eraseBox(file: FileHandle, box: Box): Promise<void> {
  await file.write("free", box.start + 4, "latin1");
  for (let offset = box.contentStart; offset < box.end; offset += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, box.end - offset), offset);
  }
}
