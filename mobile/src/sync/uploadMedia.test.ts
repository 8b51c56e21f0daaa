import { addSampleMedia } from "../../dev/testing/album";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { MINUTE_MS } from "../domain/dates";
import { deleteAlbumEntry } from "../store/album";

let phone;
let id;
/** The axios config of the first upload, which ends only when it is aborted. */
let request;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSignedInPhone();
  jest.spyOn(phone.api, "adapter").mockImplementationOnce(config => {
    request = config;
    return new Promise((_resolve, reject) => config.signal.addEventListener("abort", reject));
  });
  id = await addSampleMedia(phone, "cameraVideo");
  await jest.advanceTimersByTimeAsync(0);
});

test("progress reaches the store", () => {
  request.onUploadProgress({ progress: 0.25 });
  expect(phone.getState().media.activeUpload).toEqual({ id, progress: 0.25 });
});

test("a video's timeout is longer than that of other requests", () => {
  expect(request.timeout).toBeGreaterThan(4 * MINUTE_MS);
});

test("a slow upload continues while it makes progress", async () => {
  for (const progress of [0.1, 0.2, 0.3]) {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    request.onUploadProgress({ progress });
  }
  expect(request.signal.aborted).toBe(false);
});

test("a stalled upload is aborted and sent again", async () => {
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(phone.api.listRows("albumItems")).toMatchObject([{ id }]);
});

test("a progress event after the end is ignored", async () => {
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  request.onUploadProgress({ progress: 1 });
  expect(phone.getState().media.activeUpload).toBeNull();
});

test("going offline aborts the request", () => {
  phone.services.connectivity.setOnline(false);
  expect(request.signal.aborted).toBe(true);
});

test("deleting the item aborts the request", () => {
  phone.dispatch(deleteAlbumEntry(id));
  expect(request.signal.aborted).toBe(true);
});
