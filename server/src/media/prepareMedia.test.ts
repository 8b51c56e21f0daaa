import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import {
  createImage,
  createJpeg,
  listFiles,
  padVideo,
  readVideoFixture,
  uploadMedia,
} from "../../test/media.js";
import { startTestServer } from "../../test/testServer.js";

const MEGABYTE = 1024 * 1024;
const LOCATION = "+52.5200+013.4050";

const server = await startTestServer();
const client = await server.signUp();
after(() => server.stop());

const jpeg = await createJpeg();
const mp4 = await readVideoFixture("with-location.mp4");

async function downloadFile(item, fileName = "media") {
  const url = `/v1/album-items/${item.id}/${fileName}`;
  return client.api.get(url).responseType("blob").expect(200);
}

async function uploadAndDownload(file, options) {
  const { body: item } = await uploadMedia(client, file, options).expect(201);
  const { body: content, type } = await downloadFile(item);
  return { item, content, type };
}

/** Stored 80 x 40 with a red left edge; orientation 6 displays that edge at the top. */
async function createRotatedPhotoWithGps() {
  return createImage(60, 40)
    .extend({ left: 20, background: "red" })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 12/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

test("a rotated photo is stored upright", async () => {
  const { content } = await uploadAndDownload(await createRotatedPhotoWithGps());
  const { data: pixels, info } = await sharp(content).raw().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height], [40, 80]);
  assert.ok(pixels[(info.width - 1) * 3] > 200, "The top right pixel is not red.");
});

test("a photo and its thumbnail lose their GPS data", async () => {
  const photo = await createRotatedPhotoWithGps();
  assert.ok((await sharp(photo).metadata()).exif);

  const { item, content } = await uploadAndDownload(photo);
  const { body: thumbnail } = await downloadFile(item, "thumbnail");
  assert.equal((await sharp(content).metadata()).exif, undefined);
  assert.equal((await sharp(thumbnail).metadata()).exif, undefined);
});

test("a PNG is stored as JPEG, with white for transparency", async () => {
  const png = await createImage().ensureAlpha(0).png().toBuffer();
  const { item, content, type } = await uploadAndDownload(png);
  const [red, green, blue] = await sharp(content).raw().toBuffer();
  assert.deepEqual([item.kind, type, red, green, blue], ["photo", "image/jpeg", 255, 255, 255]);
});

test("a photo is reduced to 4096 pixels on its longer side", async () => {
  const { content } = await uploadAndDownload(await createJpeg(8192, 200));
  const { width, height } = await sharp(content).metadata();
  assert.deepEqual([width, height], [4096, 100]);
});

test("a thumbnail is a small square", async () => {
  const noise = { type: "gaussian", mean: 128, sigma: 40 };
  const photo = await sharp({ create: { width: 2000, height: 1500, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const { body: item } = await uploadMedia(client, photo).expect(201);

  const { body: thumbnail } = await downloadFile(item, "thumbnail");
  const { width, height } = await sharp(thumbnail).metadata();
  assert.deepEqual([width, height], [384, 384]);
  assert.ok(thumbnail.length < 50_000, `The thumbnail has ${thumbnail.length} bytes.`);
});

const videos = [
  ["with-location.mp4", "video/mp4", 3],
  ["with-location.mov", "video/quicktime", 2],
];
for (const [fileName, expectedType, expectedSeconds] of videos) {
  test(`${fileName} is detected by its content, although named .jpg`, async () => {
    const { item, type } = await uploadAndDownload(await readVideoFixture(fileName));
    assert.deepEqual(
      [item.kind, type, Math.round(item.durationSeconds)],
      ["video", expectedType, expectedSeconds],
    );
  });

  test(`${fileName} loses its location`, async () => {
    const video = await readVideoFixture(fileName);
    const locationBoxPattern = /loci|\xa9xyz|ISO6709/;
    assert.match(video.toString("latin1"), locationBoxPattern);

    const { content } = await uploadAndDownload(video);
    assert.doesNotMatch(content.toString("latin1"), locationBoxPattern);
    assert.ok(!content.includes(LOCATION));
  });

  test(`${fileName} keeps its samples at their offsets`, async () => {
    const video = await readVideoFixture(fileName);
    const start = video.indexOf("mdat") - 4;
    const end = start + video.readUInt32BE(start);

    const { content } = await uploadAndDownload(video);
    assert.deepEqual(content.subarray(start, end), video.subarray(start, end));
  });
}

test("a video loses its timed GPS track", async () => {
  const video = await readVideoFixture("with-gps-track.mp4");
  assert.equal(video.toString("latin1").match(/GPS \+52/g).length, 3);

  const { content } = await uploadAndDownload(video);
  assert.doesNotMatch(content.toString("latin1"), /GPS \+52/);
});

test("a video's thumbnail comes from the thumbnail part", async () => {
  const { body: item } = await uploadMedia(client, mp4, { thumbnail: jpeg }).expect(201);
  assert.equal((await downloadFile(item, "thumbnail")).type, "image/jpeg");
});

test("a video without a thumbnail part has no thumbnail", async () => {
  const { body: item } = await uploadMedia(client, mp4).expect(201);
  await client.api.get(`/v1/album-items/${item.id}/thumbnail`).expect(404);
});

const acceptedFiles = {
  "a photo of exactly 10 MB": () => Buffer.concat([jpeg], 10 * MEGABYTE),
  "a video of exactly 100 MB": () => padVideo(mp4, 100 * MEGABYTE),
  "a video of 60.5 seconds": () => readVideoFixture("60.5-seconds.mp4"),
  "an MP4 with the 3gp4 brand": () => Buffer.from(mp4).fill("3gp4", 8, 12),
  "a WebP": () => createImage().webp().toBuffer(),
};
for (const [description, createFile] of Object.entries(acceptedFiles)) {
  test(`accepts ${description}`, async () => {
    await uploadMedia(client, await createFile()).expect(201);
  });
}

/** Rewrites the frame header alone, which is all that the server may read of such a file. */
function createJpegWithDimensions(width, height) {
  const image = Buffer.from(jpeg);
  const frameOffset = image.indexOf(Buffer.from([0xff, 0xc0]));
  image.writeUInt16BE(height, frameOffset + 5);
  image.writeUInt16BE(width, frameOffset + 7);
  return image;
}

const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
const refusedFilesByCode = {
  file_too_large: {
    "a photo of 10 MB and 1 byte": () => Buffer.concat([jpeg], 10 * MEGABYTE + 1),
    "a video of 100 MB and 1 byte": () => padVideo(mp4, 100 * MEGABYTE + 1),
  },
  too_many_pixels: {
    "a photo of 65.6 megapixels": () => createJpegWithDimensions(8100, 8100),
    "a photo of 3,600 megapixels": () => createJpegWithDimensions(60_000, 60_000),
  },
  video_too_long: {
    "a video of 61 seconds": () => readVideoFixture("61-seconds.mp4"),
    "a fragmented video of 61 seconds": () => readVideoFixture("61-seconds-fragmented.mp4"),
  },
  unsupported_media_type: {
    "text named .jpg": () => Buffer.from("This is not a photo."),
    "an empty file": () => Buffer.alloc(0),
    "an SVG": () => svg,
    "a HEIF image": () => createImage().avif().toBuffer(),
    "a truncated JPEG": async () => (await createJpeg(800, 600)).subarray(0, 1000),
    "a truncated MP4": () => mp4.subarray(0, mp4.length - 100),
    "an MP4 without a video track": () => readVideoFixture("audio-only.mp4"),
  },
};
for (const [expectedCode, refusedFiles] of Object.entries(refusedFilesByCode)) {
  for (const [description, createFile] of Object.entries(refusedFiles)) {
    test(`${description} gives ${expectedCode} and leaves no file`, async () => {
      const filesBefore = await listFiles(server.mediaDirectory);
      const { body } = await uploadMedia(client, await createFile());
      assert.equal(body.code, expectedCode);
      assert.deepEqual(await listFiles(server.mediaDirectory), filesBefore);
    });
  }
}

test("refuses a video whose thumbnail is not a photo", async () => {
  await uploadMedia(client, mp4, { thumbnail: svg }).expect(415);
});
