import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import fc from "fast-check";
import { readVideoFixture } from "../../test/media.js";
import { ProblemError } from "../http/problem.js";
import { withStagingDirectory } from "./mediaFiles.js";
import { prepareMedia } from "./prepareMedia.js";
import { eraseVideoMetadata } from "./videoMetadata.js";

const directory = await fs.mkdtemp(path.join(tmpdir(), "video-metadata-"));
after(() => fs.rm(directory, { recursive: true }));

function buildBox(type, ...contents) {
  const box = Buffer.concat([`\0\0\0\0${type}`, ...contents].map(part => Buffer.from(part)));
  box.writeUInt32BE(box.length);
  return box;
}

function buildExtendedBox(type, content) {
  const box = buildBox(type, Buffer.alloc(8), content);
  box.writeUInt32BE(1);
  box.writeBigUInt64BE(BigInt(box.length), 8);
  return box;
}

function buildTrack(handlerType, chunkOffsets, tableType = "stco") {
  const entryBytes = tableType === "co64" ? 8 : 4;
  const table = Buffer.alloc(8 + entryBytes * chunkOffsets.length);
  table.writeUInt32BE(chunkOffsets.length, 4);
  chunkOffsets.forEach((offset, index) =>
    table.writeUInt32BE(offset, 4 + entryBytes * (index + 1)),
  );
  const handler = buildBox("hdlr", Buffer.alloc(8), handlerType);
  const sampleTable = buildBox("stbl", buildBox(tableType, table));
  return buildBox("trak", buildBox("mdia", handler, buildBox("minf", sampleTable)));
}

/** Returns the resulting bytes, or undefined if the structure is invalid. */
async function eraseFromBoxes(...boxes) {
  const filePath = path.join(directory, "video.mp4");
  await fs.writeFile(filePath, Buffer.concat(boxes));
  return (await eraseVideoMetadata(filePath)) ? fs.readFile(filePath) : undefined;
}

test("erases a track's metadata and keeps its header, which holds the rotation", async () => {
  const trackHeader = buildBox("tkhd", "matrix");
  assert.deepEqual(
    await eraseFromBoxes(buildBox("moov", buildBox("trak", trackHeader, buildBox("meta", "gps")))),
    buildBox("moov", buildBox("trak", trackHeader, buildBox("free", "\0\0\0"))),
  );
});

test("reads and keeps 64-bit box sizes", async () => {
  const samples = buildExtendedBox("mdat", "udta");
  assert.deepEqual(
    await eraseFromBoxes(samples, buildExtendedBox("uuid", "xmp")),
    Buffer.concat([samples, buildExtendedBox("free", "\0\0\0")]),
  );
});

test("a size of 0 extends a box to the end of the file", async () => {
  const samples = buildBox("mdat", buildBox("udta", "sample data")).fill(0, 0, 4);
  assert.deepEqual(await eraseFromBoxes(samples), samples);
});

test("a box smaller than its header is invalid", async () => {
  assert.equal(await eraseFromBoxes(Buffer.from("\0\0\0\x04moov")), undefined);
});

test("more than 10,000 boxes are invalid", async () => {
  assert.equal(await eraseFromBoxes(...Array(10_001).fill(buildBox("free"))), undefined);
});

// The tests below put `mdat` first, so its content starts at offset 8.

for (const tableType of ["stco", "co64"]) {
  test(`erases a data track's chunks in ${tableType}, and keeps video and sound`, async () => {
    const movie = buildBox(
      "moov",
      buildTrack("vide", [8], tableType),
      buildTrack("meta", [13, 21], tableType),
      buildTrack("soun", [16], tableType),
    );
    assert.deepEqual(
      await eraseFromBoxes(buildBox("mdat", "video", "gps", "sound", "gps"), movie),
      Buffer.concat([buildBox("mdat", "video", "\0\0\0", "sound", "\0\0\0"), movie]),
    );
  });
}

const ineffectiveChunkOffsets = {
  "an empty data chunk before a video chunk": [8],
  "an empty data chunk at the end of mdat": [13],
  "a data chunk beyond the end of the file": [5_000, 6_000],
  "a data track without chunks": [],
};
for (const [description, offsets] of Object.entries(ineffectiveChunkOffsets)) {
  test(`${description} changes nothing`, async () => {
    const movie = buildBox("moov", buildTrack("vide", [8]), buildTrack("meta", offsets));
    const video = Buffer.concat([buildBox("mdat", "video"), movie]);
    assert.deepEqual(await eraseFromBoxes(video), video);
  });
}

test("a fragmented video with a data track is invalid", async () => {
  const movie = buildBox("moov", buildTrack("vide", []), buildTrack("meta", []));
  assert.equal(await eraseFromBoxes(movie, buildBox("moof"), buildBox("mdat", "gps")), undefined);
});

test("more than 50,000 chunks in a video with a data track are invalid", async () => {
  const movie = buildBox("moov", buildTrack("meta", Array(50_001).fill(8)));
  assert.equal(await eraseFromBoxes(buildBox("mdat", "gps"), movie), undefined);
});

for (const fileName of ["with-location.mp4", "with-gps-track.mp4"]) {
  test(`a corrupted ${fileName} is stored or refused, and raises no other error`, async () => {
    const video = await readVideoFixture(fileName);
    const edits = fc.array(fc.tuple(fc.nat(video.length - 1), fc.nat(255)), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(edits, byteEdits =>
        withStagingDirectory(directory, async stagingDirectory => {
          const corruptedVideo = Buffer.from(video);
          for (const [offset, value] of byteEdits) corruptedVideo[offset] = value;
          const filePath = path.join(stagingDirectory, "upload");
          await fs.writeFile(filePath, corruptedVideo);

          const result = await prepareMedia(stagingDirectory, { filePath }).catch(error => error);
          assert.ok(result instanceof ProblemError || result.durationSeconds < 61, result.stack);
        }),
      ),
      { seed: 1, numRuns: 150 },
    );
  });
}
