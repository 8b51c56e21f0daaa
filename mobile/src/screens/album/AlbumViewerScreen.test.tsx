import { act, screen } from "@testing-library/react-native";

import { createProblem } from "../../../dev/inMemoryApi/http";
import {
  addSampleMedia,
  interceptUploads,
  listAlbumEntries,
  storeAlbumItems,
} from "../../../dev/testing/album";
import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildTask, storeTasks } from "../../../dev/testing/rows";
import { createSignedInPhone } from "../../../dev/testing/testPhone";

const TASK = buildTask({ title: "Water the plants", done: true });
const OLDER_ITEM = { takenAt: "2027-01-04T08:00:00.000Z" };

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-13T09:00+01:00") });
  phone = await createSignedInPhone();
  storeTasks(phone, [TASK]);
});

async function openViewer(tileName = /^(Photo|Video), Water/) {
  await renderApp(phone);
  await pressByRole("tab", /Album/);
  await pressByRole("button", tileName);
}

async function deleteShownPhoto() {
  await pressByRole("button", "Delete");
  await pressByRole("button", "Delete photo");
}

test("the viewer names the task and the date", async () => {
  storeAlbumItems(phone, [{ taskId: TASK.id }]);
  await openViewer();
  expect(await screen.findByText("Water the plants")).toBeOnTheScreen();
  expect(screen.getByText("11 Jan 2027 · 9:00")).toBeOnTheScreen();
});

test("a photo outlives its task", async () => {
  storeAlbumItems(phone, [{}]);
  await openViewer(/^Photo/);
  expect(await screen.findByText("Something you finished")).toBeOnTheScreen();
});

test("Next shows the following item", async () => {
  storeAlbumItems(phone, [{ taskId: TASK.id }, OLDER_ITEM]);
  await openViewer();
  await pressByRole("button", "Next");
  expect(await screen.findByText("4 Jan 2027 · 9:00")).toBeOnTheScreen();
});

test("the shown item stays when a newer one arrives", async () => {
  storeAlbumItems(phone, [{ taskId: TASK.id }]);
  await openViewer();
  act(() => storeAlbumItems(phone, [{ takenAt: "2027-01-12T08:00:00.000Z" }]));
  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

test("a declined deletion keeps the item", async () => {
  storeAlbumItems(phone, [{ taskId: TASK.id }]);
  await openViewer();
  await pressByRole("button", "Delete");
  await pressByRole("button", "Keep it");
  expect(listAlbumEntries(phone)).toHaveLength(1);
});

test("after a deletion the following item shows", async () => {
  storeAlbumItems(phone, [
    { takenAt: "2027-01-12T08:00:00.000Z" },
    { taskId: TASK.id },
    OLDER_ITEM,
  ]);
  await openViewer();
  await deleteShownPhoto();
  expect(await screen.findByText("4 Jan 2027 · 9:00")).toBeOnTheScreen();
});

test("deleting the last item returns to the album", async () => {
  storeAlbumItems(phone, [{ taskId: TASK.id }]);
  await openViewer();
  await deleteShownPhoto();
  expect(await screen.findByText("Finish a routine and add a photo")).toBeOnTheScreen();
});

test("a synced video plays from the server with the token", async () => {
  storeAlbumItems(phone, [{ taskId: TASK.id, kind: "video" }]);
  await openViewer();
  await pressByRole("button", "Play video");
  expect(screen.getByTestId("video-player").props).toMatchObject({
    uri: expect.stringMatching(/\/media$/),
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
  });
});

test("a waiting video plays offline from its file", async () => {
  phone.services.connectivity.setOnline(false);
  const id = await addSampleMedia(phone, "cameraVideo", TASK.id);
  await openViewer();
  await pressByRole("button", "Play video");
  expect(screen.getByTestId("video-player")).toHaveProp("uri", `file:///documents/${id}.mp4`);
});

test("a synced video says when it needs a connection", async () => {
  phone.services.connectivity.setOnline(false);
  storeAlbumItems(phone, [{ taskId: TASK.id, kind: "video" }]);
  await openViewer();
  expect(await screen.findByText("This video plays when you're back online.")).toBeOnTheScreen();
});

test("Try again uploads a refused photo", async () => {
  interceptUploads(phone, () => createProblem(413, "storage_quota_exceeded"));
  const id = await addSampleMedia(phone, "library", TASK.id);
  await openViewer();
  phone.api.interceptRequests(null);
  await pressByRole("button", "Try again");
  await advanceClock(1000);
  expect(phone.api.listRows("albumItems")).toMatchObject([{ id }]);
});
