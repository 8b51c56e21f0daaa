import { act, screen } from "@testing-library/react-native";

import { createProblem } from "../../../dev/inMemoryApi/http";
import { addSampleMedia, interceptUploads, storeAlbumItems } from "../../../dev/testing/album";
import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildSession, buildTask, storeSessions, storeTasks } from "../../../dev/testing/rows";
import { createSignedInPhone } from "../../../dev/testing/testPhone";
import { activeUploadChanged } from "../../store/mediaSlice";

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse("2027-01-13T09:00:00+01:00") });
  phone = await createSignedInPhone();
});

async function openAlbum() {
  await renderApp(phone);
  await pressByRole("tab", /Album/);
}

test("an empty album invites the first photo", async () => {
  await openAlbum();
  expect(await screen.findByText("Finish a routine and add a photo")).toBeOnTheScreen();
});

test("the header shows the level and the distance to the next", async () => {
  storeTasks(phone, [buildTask({ done: true }), buildTask({ done: true })]);
  await openAlbum();
  expect(screen.getByText("Pip · Lv. 1")).toBeOnTheScreen();
  expect(screen.getByText("8 more to reach Lv. 2")).toBeOnTheScreen();
});

test("a thumbnail is requested with the account's token", async () => {
  storeAlbumItems(phone, [{}]);
  await openAlbum();
  const image = await screen.findByTestId("media-image", { includeHiddenElements: true });
  const token = await phone.services.secureStorage.getToken();
  expect(image.props.source).toMatchObject([
    { uri: expect.stringMatching(/\/thumbnail$/), headers: { Authorization: `Bearer ${token}` } },
  ]);
});

test("the previous month shows its own photos", async () => {
  storeAlbumItems(phone, [{}, { takenAt: "2026-12-24T12:00:00.000Z" }]);
  await openAlbum();
  await pressByRole("button", "Previous month");
  expect(await screen.findByRole("button", { name: "Photo, 24 December" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Photo, 11 January" })).toBeNull();
});

test("a month of the year view gives its count and focus time, and opens", async () => {
  storeAlbumItems(phone, [{}, { takenAt: "2027-01-12T12:00:00.000Z" }]);
  storeSessions(phone, [buildSession("2027-01-11T09:00:00+01:00")]);
  await openAlbum();
  await pressByRole("radio", "Year");
  await pressByRole("button", "January, 2 memories, 25 min of focus");
  expect(await screen.findByRole("heading", { name: "January 2027" })).toBeOnTheScreen();
});

test("a month of 2,000 items renders only the tiles near the screen", async () => {
  storeAlbumItems(
    phone,
    Array.from({ length: 2000 }, () => ({})),
  );
  await openAlbum();
  expect((await screen.findAllByLabelText(/^Photo,/)).length).toBeLessThan(100);
});

test("a photo added offline waits, and the screen says why", async () => {
  phone.services.connectivity.setOnline(false);
  await addSampleMedia(phone);
  await openAlbum();
  expect(await screen.findByRole("button", { name: /^Photo,.*Waiting$/ })).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test("an uploading tile shows its progress", async () => {
  interceptUploads(phone, () => new Promise(() => {}));
  const id = await addSampleMedia(phone);
  await openAlbum();
  act(() => void phone.dispatch(activeUploadChanged({ id, progress: 0.4 })));
  expect(await screen.findByText("40%")).toBeOnTheScreen();
});

test("a refused upload says why", async () => {
  interceptUploads(phone, () => createProblem(413, "storage_quota_exceeded"));
  await addSampleMedia(phone);
  await openAlbum();
  await pressByRole("button", "See why");
  expect(await screen.findByText(/Your album is full/)).toBeOnTheScreen();
});

test("Me does not claim to be synced while an upload waits", async () => {
  interceptUploads(phone, () => null);
  await addSampleMedia(phone);
  await renderApp(phone);
  await pressByRole("tab", /^Me/);
  expect(await screen.findByText("1 change to sync")).toBeOnTheScreen();
  expect(screen.queryByText("Everything is synced")).toBeNull();
});
