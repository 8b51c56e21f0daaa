import { v4 as generateUuid } from "uuid";

import { SAMPLE_PHOTO, SAMPLE_VIDEO } from "../../dev/fakes/mediaPicker";
import { addSampleMedia, listAlbumEntries } from "../../dev/testing/album";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { addMedia } from "./album";
import { signOut } from "./auth";

const OVERSIZED_PHOTO = { ...SAMPLE_PHOTO, byteSize: 11 * 1024 * 1024 };

let phone;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  phone = await createSignedInPhone();
  phone.services.connectivity.setOnline(false);
});

afterEach(() => jest.restoreAllMocks());

function addFromLibrary() {
  return phone.dispatch(addMedia(generateUuid(), "library"));
}

test("a photo is copied as a JPEG, with a thumbnail", async () => {
  const id = await addSampleMedia(phone);
  expect(Object.fromEntries(phone.services.files.sourceUris)).toEqual({
    [`${id}.jpg`]: `${SAMPLE_PHOTO.uri}.jpg`,
    [`${id}.thumbnail.jpg`]: `${SAMPLE_PHOTO.uri}.jpg.thumbnail.jpg`,
  });
});

test("a MOV video keeps its container", async () => {
  const media = { ...SAMPLE_VIDEO, mimeType: "video/quicktime" };
  phone.services.mediaPicker.setNextResult({ status: "picked", media });
  const id = await addSampleMedia(phone);
  expect(phone.services.files.sourceUris.get(`${id}.mov`)).toBe(media.uri);
});

test("an added photo is in the album before the server has it", async () => {
  const id = await addSampleMedia(phone);
  expect(listAlbumEntries(phone)).toMatchObject([{ id, kind: "photo", hasLocalThumbnail: true }]);
});

test("a photo over the limit is not queued", async () => {
  phone.services.mediaPicker.setNextResult({ status: "picked", media: OVERSIZED_PHOTO });
  expect(await addFromLibrary()).toEqual({ status: "failed", problem: "photoTooLarge" });
  expect(listAlbumEntries(phone)).toEqual([]);
});

test("a photo that exceeds the limit only as a JPEG is refused", async () => {
  jest.spyOn(phone.services.mediaPicker, "convertToJpeg").mockResolvedValue(OVERSIZED_PHOTO);
  expect(await addFromLibrary()).toEqual({ status: "failed", problem: "photoTooLarge" });
});

test("a file that cannot be decoded is reported", async () => {
  jest.spyOn(phone.services.mediaPicker, "convertToJpeg").mockRejectedValue(new Error("Corrupt"));
  expect(await addFromLibrary()).toEqual({ status: "failed", problem: "unreadable" });
});

test("a full disk is reported, and queues nothing", async () => {
  phone.services.files.failNextWrite(new Error("ENOSPC"));
  expect(await addFromLibrary()).toEqual({ status: "failed", problem: "notStored" });
  expect(listAlbumEntries(phone)).toEqual([]);
});

test("a failed database write leaves no file", async () => {
  jest.spyOn(phone.services.database, "runTransaction").mockImplementationOnce(() => {
    throw new Error("SQLITE_FULL");
  });
  await addFromLibrary();
  expect(await phone.services.files.listFileNames()).toEqual([]);
});

test("a photo picked while the account is cleared is discarded", async () => {
  jest.spyOn(phone.services.mediaPicker, "pickMedia").mockImplementation(async () => {
    await phone.dispatch(signOut());
    return { status: "picked", media: SAMPLE_PHOTO };
  });
  await addFromLibrary();
  expect(listAlbumEntries(phone)).toEqual([]);
  expect(await phone.services.files.listFileNames()).toEqual([]);
});
