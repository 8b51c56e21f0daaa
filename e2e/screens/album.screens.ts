import { SAMPLE_LOGIN } from "../support/account";
import { getButton } from "../support/accountSteps";
import {
  addFromLibrary,
  ALBUM_TIME,
  buildDoneTasks,
  createPhoto,
  getTiles,
  openSourceSheet,
  readVideo,
  seedPhoto,
  seedTask,
  TASK_TITLE,
} from "../support/albumSteps";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { launchApp, openTab, setOnline, setPermission } from "../support/phone";

test("Album with a history", async ({ page }) => {
  await launchApp(page, { account: SAMPLE_LOGIN });
  await openTab(page, "Album");
  await getButton(page, "Previous month").click();
  await expect(getTiles(page).first().locator("img")).toBeVisible();
  await captureScreen(page, "album-month");

  await page.getByRole("radio", { name: "Year" }).click();
  await captureScreen(page, "album-year");

  await page.getByRole("radio", { name: "Month" }).click();
  await getTiles(page).nth(1).click();
  await captureScreen(page, "album-viewer");

  await getButton(page, "Delete").click();
  await expect(getButton(page, "Keep it")).toBeVisible();
  await captureScreen(page, "album-viewer-delete");
});

test("Adding media", async ({ page, account }) => {
  await seedTask(account, true);
  await launchApp(page, { account, time: ALBUM_TIME });
  await setOnline(page, false);
  await openTab(page, "Album");
  await captureScreen(page, "album-empty");

  await setPermission(page, "camera", "blocked");
  await openTab(page, "Plan");
  await openSourceSheet(page);
  await expect(getButton(page, "Take a photo")).toBeVisible();
  await captureScreen(page, "album-source-sheet");

  await getButton(page, "Take a photo").click();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await captureScreen(page, "album-permission-denied");

  await getButton(page, "Not now").click();
  await addFromLibrary(page, await readVideo("61-seconds.mp4"));
  await expect(getButton(page, "Choose again")).toBeVisible();
  await captureScreen(page, "album-video-too-long");
});

test("Uploads that wait or are refused", async ({ page, account }) => {
  await seedTask(account, true);
  await seedPhoto(account, "Practise chords", "2026-10-05T17:00:00+02:00", "guitar");
  await launchApp(page, { account, time: ALBUM_TIME });
  await setOnline(page, false);
  await openTab(page, "Plan");
  await addFromLibrary(page, await readVideo("with-location.mp4"));
  await expect(getButton(page, /1 added$/).first()).toBeVisible();
  await expect(page.getByText(/^You're offline\. Your video/)).toBeVisible();
  await addFromLibrary(page, await createPhoto());
  await expect(getButton(page, /2 added$/)).toBeVisible();
  await captureScreen(page, "album-added");

  await page.clock.fastForward(10_000);
  await openTab(page, "Album");
  await captureScreen(page, "album-offline");

  await getButton(page, /^Video, /).click();
  await captureScreen(page, "album-viewer-video");
  await getButton(page, "Next").click();
  await expect(page.getByText("The full photo loads")).toBeVisible();
  await captureScreen(page, "album-viewer-offline");
  await getButton(page, "Close").click();

  // The first upload is refused. The request of the second stays open.
  const problem = { title: "Full", status: 413, code: "storage_quota_exceeded" };
  const headers = { "Access-Control-Allow-Origin": "*" };
  await page.route("**/v1/album-items", () => {});
  await page.route(
    "**/v1/album-items",
    route => route.fulfill({ status: 413, headers, json: problem }),
    { times: 1 },
  );
  await setOnline(page, true);
  await expect(getButton(page, "See why")).toBeVisible();
  await page.clock.fastForward(10_000);
  await captureScreen(page, "album-refused");

  await getButton(page, "See why").click();
  await captureScreen(page, "album-viewer-refused");
});

for (const [level, threshold] of [
  [2, 10],
  [5, 100],
]) {
  test(`Level ${level}`, async ({ page, account }) => {
    await account.seedRows({ tasks: buildDoneTasks(threshold - 1) });
    await seedTask(account, false);
    await launchApp(page, { account, time: ALBUM_TIME });
    await openTab(page, "Plan");
    await page.getByRole("checkbox", { name: TASK_TITLE }).click();
    await expect(getButton(page, "Keep growing")).toBeVisible();
    await captureScreen(page, `album-level-${level}`);
  });
}
