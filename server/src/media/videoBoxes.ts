import type { FileHandle } from "node:fs/promises";

export interface ByteRange {
  start: number;
  end: number;
}

export interface Box extends ByteRange {
  type: string;
  contentStart: number;
  children: Box[];
}

/** The boxes on the path to a track's sample table. */
const CONTAINER_BOX_TYPES = ["moov", "trak", "mdia", "minf", "stbl"];
const HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;
/** One fragment per frame at 60 frames a second stays below this; it bounds the work per file. */
const MAX_BOX_COUNT = 10_000;

export interface BoxTree {
  /** Stands for the file. Its children are the top-level boxes. */
  root: Box;
  /** The boxes of every depth. */
  boxes: Box[];
}

/** Reads the box headers of an MP4 or QuickTime file; undefined if their structure is invalid. */
export async function readBoxTree(file: FileHandle): Promise<BoxTree | undefined> {
  const { size } = await file.stat();
  const root: Box = { type: "", start: 0, contentStart: 0, end: size, children: [] };
  const boxes: Box[] = [];
  const pendingParents = [root];

  for (const parent of pendingParents) {
    let offset = parent.contentStart;
    while (offset + HEADER_BYTES <= parent.end) {
      const box = await readBox(file, offset, parent.end);
      if (!box || boxes.length === MAX_BOX_COUNT) return undefined;
      boxes.push(box);
      parent.children.push(box);
      if (CONTAINER_BOX_TYPES.includes(box.type)) pendingParents.push(box);
      offset = box.end;
    }
  }
  return { root, boxes };
}

/** The descendants of `parent` that are reached through one box type per level. */
export function findBoxes(parent: Box, ...path: string[]): Box[] {
  return path.reduce(
    (boxes, type) => boxes.flatMap(box => box.children.filter(child => child.type === type)),
    [parent],
  );
}

/** The first `maxBytes` bytes of the box's content, or all of it if it is shorter. */
export async function readBoxContent(
  file: FileHandle,
  box: Box,
  maxBytes: number,
): Promise<Buffer> {
  const content = Buffer.alloc(Math.min(maxBytes, box.end - box.contentStart));
  await file.read(content, 0, content.length, box.contentStart);
  return content;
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
  return { type: header.toString("latin1", 4, 8), start, contentStart, end, children: [] };
}
