import type { FileHandle } from "node:fs/promises";
import { findBoxes, readBoxContent, type Box, type ByteRange } from "./videoBoxes.js";

/** Video, auxiliary video such as depth, and sound. Any other track counts as a data track. */
const MEDIA_HANDLER_TYPES = ["vide", "auxv", "soun"];
const HANDLER_TYPE_START = 8;
const HANDLER_TYPE_END = 12;

/** A chunk offset box holds its version and flags, its entry count, and then the entries. */
const CHUNK_TABLE_HEADER_BYTES = 8;
const CHUNK_OFFSET_BYTES = { stco: 4, co64: 8 };
/** One chunk per frame, in three tracks at 240 frames a second, stays below this. */
const MAX_CHUNK_COUNT = 50_000;

interface ChunkTable {
  box: Box;
  entryBytes: number;
  isData: boolean;
}

/**
 * The bytes that hold the samples of the data tracks, where cameras record a GPS trace. Resolves
 * to undefined if they cannot be located: the file is fragmented, or has too many chunks.
 *
 * A chunk is a contiguous run of one track's samples. It ends, at the latest, where the next chunk
 * starts or its top-level box ends, so the sample sizes are not needed.
 */
export async function findDataTrackRanges(
  file: FileHandle,
  root: Box,
): Promise<ByteRange[] | undefined> {
  const tables = await findChunkTables(file, root);
  if (!tables.some(table => table.isData)) return [];
  const isFragmented = findBoxes(root, "moof").length > 0;
  const chunkCount = tables.reduce((count, table) => count + getEntryCapacity(table), 0);
  if (isFragmented || chunkCount > MAX_CHUNK_COUNT) return undefined;

  const boundaries = root.children.map(box => ({ offset: box.end, isData: false }));
  for (const table of tables) {
    for (const offset of await readChunkOffsets(file, table)) {
      if (offset < root.end) boundaries.push({ offset, isData: table.isData });
    }
  }
  // An empty data chunk shares its offset with what follows it, and must sort first.
  boundaries.sort((a, b) => a.offset - b.offset || Number(b.isData) - Number(a.isData));
  return boundaries.flatMap(({ offset, isData }, index) =>
    isData ? { start: offset, end: boundaries[index + 1]?.offset ?? root.end } : [],
  );
}

async function findChunkTables(file: FileHandle, root: Box): Promise<ChunkTable[]> {
  const tables: ChunkTable[] = [];
  for (const media of findBoxes(root, "moov", "trak", "mdia")) {
    const isData = !MEDIA_HANDLER_TYPES.includes(await readHandlerType(file, media));
    for (const [type, entryBytes] of Object.entries(CHUNK_OFFSET_BYTES)) {
      for (const box of findBoxes(media, "minf", "stbl", type)) {
        tables.push({ box, entryBytes, isData });
      }
    }
  }
  return tables;
}

async function readHandlerType(file: FileHandle, media: Box): Promise<string> {
  const [handler] = findBoxes(media, "hdlr");
  if (!handler) return "";
  const content = await readBoxContent(file, handler, HANDLER_TYPE_END);
  return content.toString("latin1", HANDLER_TYPE_START);
}

function getEntryCapacity({ box, entryBytes }: ChunkTable): number {
  const tableBytes = box.end - box.contentStart - CHUNK_TABLE_HEADER_BYTES;
  return Math.max(0, Math.floor(tableBytes / entryBytes));
}

async function readChunkOffsets(file: FileHandle, table: ChunkTable): Promise<number[]> {
  const capacity = getEntryCapacity(table);
  if (capacity === 0) return [];
  const { box, entryBytes } = table;
  const content = await readBoxContent(file, box, CHUNK_TABLE_HEADER_BYTES + capacity * entryBytes);
  const entryCount = Math.min(capacity, content.readUInt32BE(4));
  return Array.from({ length: entryCount }, (_, index) => {
    const position = CHUNK_TABLE_HEADER_BYTES + index * entryBytes;
    return entryBytes === 4
      ? content.readUInt32BE(position)
      : Number(content.readBigUInt64BE(position));
  });
}
