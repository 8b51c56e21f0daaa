import { screen } from "@testing-library/react-native";

import { SAMPLE_PHOTO, SAMPLE_VIDEO } from "../../../dev/fakes/mediaPicker";
import { listAlbumEntries } from "../../../dev/testing/album";
import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildTask, storeTasks } from "../../../dev/testing/rows";
import { createSignedInPhone } from "../../../dev/testing/testPhone";

const TASK = buildTask({ title: "Water the plants", done: true });

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
  phone = await createSignedInPhone();
  storeTasks(phone, [TASK]);
});

async function addFrom(sourceName) {
  await renderApp(phone);
  await pressByRole("tab", /Plan/);
  await pressByRole("button", "Add photo/video: Water the plants");
  await pressByRole("button", sourceName);
  await advanceClock(1000);
}

test("a photo from the camera joins the task's album entries", async () => {
  await addFrom("Take a photo");
  expect(await screen.findByRole("button", { name: /1 added$/ })).toBeOnTheScreen();
  expect(listAlbumEntries(phone)).toMatchObject([{ taskId: TASK.id, kind: "photo" }]);
});

test("View opens the added video", async () => {
  await addFrom(/^Record a video/);
  await pressByRole("button", "View");
  expect(await screen.findByRole("button", { name: "Play video" })).toBeOnTheScreen();
});

test("adding offline says so", async () => {
  phone.services.connectivity.setOnline(false);
  await addFrom("Choose from library");
  expect(await screen.findByText(/^You're offline\. Your photo/)).toBeOnTheScreen();
});

test("a denied permission links to the settings", async () => {
  phone.services.permissions.setStatus("camera", "blocked");
  await addFrom("Take a photo");
  await pressByRole("button", "Open settings");
  expect(phone.services.permissions.openedSettings).toEqual(["camera"]);
});

test.each([
  ["10 MB", { ...SAMPLE_PHOTO, byteSize: 11_000_000 }],
  ["100 MB", { ...SAMPLE_VIDEO, byteSize: 110_000_000 }],
  ["60 seconds", { ...SAMPLE_VIDEO, durationSeconds: 61 }],
])("a file over the limit of %s gets a message that names it", async (limit, media) => {
  phone.services.mediaPicker.setNextResult({ status: "picked", media });
  await addFrom("Choose from library");
  expect(await screen.findByText(new RegExp(`up to ${limit}\\.`))).toBeOnTheScreen();
});

test("the button works again after a cancelled picker", async () => {
  phone.services.mediaPicker.setNextResult({ status: "cancelled" });
  await addFrom("Choose from library");
  await pressByRole("button", "Add photo/video: Water the plants");
  expect(await screen.findByText("Add to your album")).toBeOnTheScreen();
});
