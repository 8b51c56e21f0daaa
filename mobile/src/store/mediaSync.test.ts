import { readUploadFields } from "../../dev/inMemoryApi/albumRoutes";
import { createProblem } from "../../dev/inMemoryApi/http";
import {
  addSampleMedia,
  interceptUploads,
  listAlbumEntries,
  UPLOAD_ROUTE,
} from "../../dev/testing/album";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { deleteAlbumItem } from "../api/generated";
import { readMediaQueue } from "../database/mediaQueue";
import { MINUTE_MS } from "../domain/dates";
import { deleteAlbumEntry, retryUpload } from "./album";
import { signOut } from "./auth";

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-13T12:00+01:00") });
  phone = await createSignedInPhone();
});

const runQueue = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const setOnline = isOnline => phone.services.connectivity.setOnline(isOnline);
const listQueue = () => readMediaQueue(phone.services.database);
const listFileNames = () => phone.services.files.listFileNames();
const listServerItems = () => phone.api.listRows("albumItems").filter(row => !row.deletedAt);
const listUploads = () =>
  phone.api.requests
    .filter(({ route }) => route === UPLOAD_ROUTE)
    .map(({ body }) => readUploadFields(body));

async function addAndRun(source) {
  const id = await addSampleMedia(phone, source);
  await runQueue();
  return id;
}

/** The server stores each upload at once, and replies when the returned function is called. */
function delayUploadReplies() {
  let sendReplies;
  const release = new Promise(resolve => (sendReplies = resolve));
  interceptUploads(phone, (_request, forward) => {
    const reply = forward();
    return release.then(() => reply);
  });
  return async () => {
    sendReplies();
    await runQueue();
  };
}

describe("uploads", () => {
  test("an accepted upload leaves only its thumbnail on the phone", async () => {
    const id = await addAndRun();
    expect(listAlbumEntries(phone)).toMatchObject([{ id, upload: null }]);
    expect(await listFileNames()).toEqual([`${id}.thumbnail.jpg`]);
  });

  test("a video is sent with its id first and a thumbnail", async () => {
    await addAndRun("cameraVideo");
    expect(listUploads().map(Object.keys)).toEqual([
      ["id", "taskId", "takenAt", "file", "thumbnail"],
    ]);
  });

  test("an offline upload is sent on reconnection", async () => {
    setOnline(false);
    const id = await addAndRun();
    setOnline(true);
    await runQueue();
    expect(listServerItems()).toMatchObject([{ id }]);
  });

  test("an upload that a kill interrupted is sent at the next launch", async () => {
    interceptUploads(phone, () => new Promise(() => {}));
    const id = await addAndRun();
    phone.api.interceptRequests(null);
    phone.relaunchApp();
    await runQueue();
    expect(listServerItems()).toMatchObject([{ id }]);
  });

  test("a lost reply makes no duplicate", async () => {
    interceptUploads(phone, (_request, forward) => forward() && null);
    const id = await addAndRun();
    phone.api.interceptRequests(null);
    await runQueue(1000);
    expect(listServerItems()).toMatchObject([{ id }]);
    expect(listAlbumEntries(phone)).toMatchObject([{ id, upload: null }]);
  });

  test("an upload whose row arrives by sync is not sent again", async () => {
    interceptUploads(phone, (_request, forward) => forward() && null);
    await addAndRun();
    await phone.runSync();
    await runQueue(MINUTE_MS);
    expect(listUploads()).toHaveLength(1);
  });

  test.each([429, 500, 503])("status %d is retried", async status => {
    interceptUploads(phone, () => createProblem(status, "service_unavailable"));
    await addAndRun();
    phone.api.interceptRequests(null);
    await runQueue(1000);
    expect(listServerItems()).toHaveLength(1);
  });

  test("a reply that is not an album item keeps the file", async () => {
    interceptUploads(phone, () => ({ status: 200, body: "<html>Wi-Fi sign-in</html>" }));
    const id = await addAndRun();
    expect(await listFileNames()).toContain(`${id}.jpg`);
  });

  test("a failing upload does not block the next", async () => {
    setOnline(false);
    const failingId = await addAndRun();
    const nextId = await addAndRun();
    interceptUploads(phone, (request, forward) =>
      readUploadFields(request.body).id === failingId ? null : forward(),
    );
    setOnline(true);
    await runQueue();
    expect(listServerItems()).toMatchObject([{ id: nextId }]);
  });

  test("a photo overtakes a waiting video", async () => {
    setOnline(false);
    const videoId = await addAndRun("cameraVideo");
    const photoId = await addAndRun();
    setOnline(true);
    await runQueue();
    expect(listUploads()).toMatchObject([{ id: photoId }, { id: videoId }]);
  });

  test("an upload waits for an expired session to be renewed", async () => {
    phone.api.expireTokens();
    const id = await addAndRun();
    await phone.signIn();
    await runQueue();
    expect(listServerItems()).toMatchObject([{ id }]);
  });
});

describe("refusals", () => {
  beforeEach(() => interceptUploads(phone, () => createProblem(413, "storage_quota_exceeded")));

  test("a refused upload keeps its file and its reason across a relaunch", async () => {
    const id = await addAndRun();
    phone.relaunchApp();
    await runQueue();
    expect(listQueue()).toMatchObject([{ id, refusalCode: "storage_quota_exceeded" }]);
    expect(await listFileNames()).toContain(`${id}.jpg`);
  });

  test("a refused upload is not resent by itself", async () => {
    await addAndRun();
    await runQueue(5 * MINUTE_MS);
    expect(listUploads()).toHaveLength(1);
  });

  test("a refused upload is resent on request", async () => {
    const id = await addAndRun();
    phone.api.interceptRequests(null);
    phone.dispatch(retryUpload(id));
    await runQueue();
    expect(listServerItems()).toMatchObject([{ id }]);
  });

  test("an upload whose file has vanished is marked, not retried", async () => {
    setOnline(false);
    const id = await addAndRun();
    await phone.services.files.deleteFile(`${id}.jpg`);
    setOnline(true);
    await runQueue();
    expect(listQueue()).toMatchObject([{ id, refusalCode: "file_missing" }]);
  });
});

describe("deletions", () => {
  test("an offline deletion hides the item at once and survives a kill", async () => {
    const id = await addAndRun();
    setOnline(false);
    phone.dispatch(deleteAlbumEntry(id));
    expect(listAlbumEntries(phone)).toEqual([]);

    phone.relaunchApp();
    setOnline(true);
    await runQueue();
    expect(listServerItems()).toEqual([]);
    expect(listQueue()).toEqual([]);
  });

  test("deleting a waiting upload sends no file and leaves none", async () => {
    setOnline(false);
    phone.dispatch(deleteAlbumEntry(await addAndRun()));
    setOnline(true);
    await runQueue();
    expect(listUploads()).toEqual([]);
    expect(await listFileNames()).toEqual([]);
  });

  test("an item deleted while it uploads ends deleted on both sides", async () => {
    const sendReplies = delayUploadReplies();
    phone.dispatch(deleteAlbumEntry(await addAndRun()));
    await sendReplies();
    expect(listServerItems()).toEqual([]);
    expect(listAlbumEntries(phone)).toEqual([]);
  });

  test("a pulled tombstone wins over a late upload reply", async () => {
    const sendReplies = delayUploadReplies();
    const id = await addAndRun();
    await deleteAlbumItem({ client: phone.runtime.api, path: { id } });
    await phone.runSync();
    await sendReplies();
    expect(listAlbumEntries(phone)).toEqual([]);
    expect(await listFileNames()).toEqual([]);
  });

  test("an upload of a deleted id is dropped", async () => {
    interceptUploads(phone, () => createProblem(410, "gone"));
    await addAndRun();
    expect(listAlbumEntries(phone)).toEqual([]);
    expect(await listFileNames()).toEqual([]);
  });

  test("a refused deletion brings the item back", async () => {
    const id = await addAndRun();
    phone.api.interceptRequests(({ route }, forward) =>
      route.startsWith("DELETE") ? createProblem(400, "invalid_request") : forward(),
    );
    phone.dispatch(deleteAlbumEntry(id));
    await runQueue();
    expect(listAlbumEntries(phone)).toMatchObject([{ id }]);
  });
});

describe("cleanup", () => {
  test("a launch deletes only the files that nothing refers to", async () => {
    setOnline(false);
    const id = await addAndRun();
    await phone.services.files.importFile("file:///tmp/photo.jpg", "orphan.jpg");
    phone.relaunchApp();
    await runQueue();
    expect(await listFileNames()).toEqual([`${id}.jpg`, `${id}.thumbnail.jpg`]);
  });

  test("a deletion on another phone clears the image caches once", async () => {
    const id = await addAndRun();
    const clearImageCaches = jest.spyOn(phone.services.files, "clearImageCaches");
    const otherPhone = await createSignedInPhone({ api: phone.api });
    otherPhone.dispatch(deleteAlbumEntry(id));
    await runQueue();
    await phone.runSync();
    await addAndRun();
    expect(clearImageCaches).toHaveBeenCalledTimes(1);
  });

  test("a reply that arrives after sign-out stores nothing", async () => {
    const sendReplies = delayUploadReplies();
    await addAndRun();
    await phone.dispatch(signOut());
    await sendReplies();
    expect(phone.listRows("albumItems")).toEqual([]);
  });

  test("retries stop at sign-out", async () => {
    interceptUploads(phone, () => null);
    await addAndRun();
    await phone.dispatch(signOut());
    await runQueue(5 * MINUTE_MS);
    expect(listUploads()).toHaveLength(1);
  });
});
