import { signIn } from "./support/account";
import { getButton } from "./support/accountSteps";
import {
  addFromLibrary,
  ALBUM_TIME,
  buildDoneTasks,
  createPhoto,
  getImageWidth,
  getTiles,
  readVideo,
  seedPhoto,
  seedTask,
  TASK_TITLE,
} from "./support/albumSteps";
import { expect, test } from "./support/fixtures";
import { launchApp, openTab, relaunchApp, setOnline } from "./support/phone";
import { getServerUrl } from "./support/servers";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

async function downloadMedia(account, item) {
  const { token } = await signIn(account);
  return fetch(getServerUrl("E2E_API_URL") + item.mediaPath, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** Gestures are recognized by their timing, which a busy machine can distort. */
function repeatGesture(performAndCheck) {
  return expect(performAndCheck).toPass({ timeout: 30_000 });
}

async function openViewerOnTwoPhotos(page, account) {
  await seedPhoto(account, "Read a chapter", "2026-10-12T18:30:00+02:00", "book");
  await seedPhoto(account, "Practise chords", "2026-10-05T17:00:00+02:00", "guitar");
  await launchApp(page, { account, time: ALBUM_TIME });
  await openTab(page, "Album");
  await getTiles(page).first().click();
  await expect(page.getByText("12 Oct 2026 · 18:30")).toBeVisible();
  // The gallery's gesture layer is its last child, and has no size until the first layout.
  await page.getByTestId("root").locator("> div").last().hover();
}

test("Level up", async ({ page, account }) => {
  await account.seedRows({ tasks: buildDoneTasks(9) });
  await seedTask(account, false);
  await launchApp(page, { account, time: ALBUM_TIME });

  await openTab(page, "Plan");
  await page.getByRole("checkbox", { name: TASK_TITLE }).click();
  await expect(page.getByRole("heading", { name: "Level 2!" })).toBeVisible();
  await getButton(page, "Keep growing").click();
  await addFromLibrary(page, await createPhoto());
  await expect(page.getByText("Photo added to your album")).toBeVisible();

  await openTab(page, "Album");
  await expect(page.getByText("Pip · Lv. 2")).toBeVisible();
  await expect(page.getByRole("heading", { name: "October 2026" })).toBeVisible();
  const tile = getButton(page, `Photo, ${TASK_TITLE}, 14 October`);
  await expect.poll(() => getImageWidth(tile)).toBeGreaterThan(0);

  expect(await account.sendRequest("GET", "/v1/me")).toMatchObject({
    completionCount: 10,
    level: 2,
  });
  const [item] = await account.getRows("albumItems");
  const bytes = await (await downloadMedia(account, item)).bytes();
  expect([...bytes.subarray(0, 3)]).toEqual(JPEG_SIGNATURE);
});

test("a photo added offline survives a kill and uploads once", async ({ page, account }) => {
  await seedTask(account, true);
  await launchApp(page, { account, time: ALBUM_TIME });
  await setOnline(page, false);
  await openTab(page, "Plan");
  await addFromLibrary(page, await createPhoto());
  await expect(page.getByText(/^You're offline\. Your photo/)).toBeVisible();

  await relaunchApp(page);
  await openTab(page, "Album");
  await expect(getTiles(page)).toHaveAccessibleName(/Waiting$/);
  await expect.poll(() => getImageWidth(getTiles(page))).toBeGreaterThan(0);
  expect(await account.getRows("albumItems")).toEqual([]);

  await setOnline(page, true);
  await expect(getTiles(page)).toHaveAccessibleName(`Photo, ${TASK_TITLE}, 14 October`);
  expect(await account.getRows("albumItems")).toHaveLength(1);
});

test("a video reaches a second phone and plays", async ({ page, account, launchSecondPhone }) => {
  await seedTask(account, true);
  await launchApp(page, { account, time: ALBUM_TIME });
  await openTab(page, "Plan");
  await addFromLibrary(page, await readVideo("with-location.mp4"));
  await expect.poll(() => account.getRows("albumItems")).toMatchObject([{ kind: "video" }]);

  const secondPhone = await launchSecondPhone({ account, time: ALBUM_TIME });
  await openTab(secondPhone, "Album");
  await expect(getTiles(secondPhone)).toContainText("0:03");
  await expect.poll(() => getImageWidth(getTiles(secondPhone))).toBeGreaterThan(0);
  await getTiles(secondPhone).click();
  await getButton(secondPhone, "Play video").click();
  const video = secondPhone.locator("video");
  await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(0);
});

test("a 61-second video is refused with its limit", async ({ page, account }) => {
  await seedTask(account, true);
  await launchApp(page, { account, time: ALBUM_TIME });
  await openTab(page, "Plan");
  await addFromLibrary(page, await readVideo("61-seconds.mp4"));

  await expect(page.getByRole("dialog")).toContainText("Videos can be up to 60 seconds");
});

test("the viewer moves by swipe and by button", async ({ page, account }) => {
  await openViewerOnTwoPhotos(page, account);

  await repeatGesture(async () => {
    await page.mouse.move(340, 400);
    await page.mouse.down();
    await page.mouse.move(30, 400, { steps: 6 });
    await page.mouse.up();
    await expect(page.getByText("5 Oct 2026 · 17:00")).toBeVisible({ timeout: 3000 });
  });

  await getButton(page, "Previous").click();
  await expect(page.getByText("12 Oct 2026 · 18:30")).toBeVisible();
  await expect(page.getByTestId("child-0")).toBeInViewport({ ratio: 0.9 });
});

test("a double tap zooms the photo", async ({ page, account }) => {
  await openViewerOnTwoPhotos(page, account);
  const photo = page.getByTestId("child-0").locator("img").last();
  await expect(photo).toBeVisible();

  await repeatGesture(async () => {
    await page.mouse.dblclick(195, 400);
    const getWidth = async () => (await photo.boundingBox())?.width;
    await expect.poll(getWidth, { timeout: 3000 }).toBeGreaterThan(2 * 390);
  });
});

test("deleting in the viewer removes the row and the file", async ({ page, account }) => {
  await openViewerOnTwoPhotos(page, account);
  const items = await account.getRows("albumItems");
  const deletedItem = items.find(item => item.takenAt.startsWith("2026-10-12"));

  await getButton(page, "Delete").click();
  await getButton(page, "Delete photo").click();

  await expect(page.getByText("1 of 1")).toBeVisible();
  await expect.poll(() => account.getRows("albumItems")).toHaveLength(1);
  expect((await downloadMedia(account, deletedItem)).status).toBe(404);
});

test("Pip's Rive file plays in the album's header", async ({ page, account }) => {
  await launchApp(page, { account });
  await openTab(page, "Album");
  const pip = page.getByRole("img", { name: "Pip, level 1" });
  const readFrame = () =>
    pip.getByTestId("mascot-animation").evaluate(canvas => canvas.toDataURL());

  // The still image leaves once Rive has drawn its first frame.
  await expect(pip.getByTestId("mascot-animation")).toBeVisible();
  await expect(pip.getByTestId("mascot-image")).toHaveCount(0);
  const firstFrame = await readFrame();
  await expect.poll(readFrame).not.toBe(firstFrame);
});

test("scrolling reaches the photos after the first page of a month", async ({ page, account }) => {
  await seedPhoto(account, "Oldest task", "2026-10-01T09:00:00+02:00");
  const taskId = await seedTask(account, true);
  const file = new Blob([(await createPhoto()).buffer]);
  const upload = { taskId, takenAt: new Date(ALBUM_TIME).toISOString(), file };
  await Promise.all(Array.from({ length: 60 }, () => account.uploadMedia(upload)));
  await launchApp(page, { account, time: ALBUM_TIME });
  await openTab(page, "Album");
  await getTiles(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getButton(page, /^Photo, Oldest task/)).toBeVisible({ timeout: 500 });
  }).toPass();
});
