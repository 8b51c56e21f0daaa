import type { Page } from "@playwright/test";

import type { Account, Row } from "./support/account";
import { getButton } from "./support/accountSteps";
import { answerPrompt, startAttack } from "./support/attackSteps";
import { expect, test } from "./support/fixtures";
import {
  getDeliveredNotifications,
  launchApp,
  openTab,
  relaunchApp,
  setAiMode,
  setForeground,
  syncApp,
} from "./support/phone";

const TIME = "2027-01-11T09:00:00+01:00";

function isAlarmPlaying(page: Page): Promise<boolean> {
  return page.evaluate(() => window.preview.fakes.sounds.isAlarmPlaying);
}

async function getServerBlocks(page: Page, account: Account): Promise<Row<"attackBlocks">[]> {
  await syncApp(page);
  const blocks = await account.getRows("attackBlocks");
  return blocks.sort((first, second) => first.index - second.index);
}

test.describe("a 60-minute run of three blocks", () => {
  test.beforeEach(async ({ page, account }) => {
    await launchApp(page, { account, time: TIME });
    await startAttack(page, { title: "Finish the slides", totalMinutes: 60, blockCount: 3 });
  });

  test("Replanning", async ({ page, account }) => {
    expect((await getServerBlocks(page, account)).map(block => block.minutes)).toEqual([
      20, 20, 20,
    ]);

    await page.clock.fastForward("20:00");
    await expect.poll(() => isAlarmPlaying(page)).toBe(true);
    await answerPrompt(page, "Not yet");

    await expect(page.getByText("Pip reworked the rest")).toBeVisible();
    expect(await isAlarmPlaying(page)).toBe(false);
    const [missedBlock, ...remainingBlocks] = await getServerBlocks(page, account);
    const remainingMinutes = remainingBlocks.map(block => block.minutes);
    expect(missedBlock).toMatchObject({ minutes: 20, state: "missed" });
    expect(remainingMinutes.reduce((total, minutes) => total + minutes)).toBe(40);
    expect(Math.min(...remainingMinutes)).toBeGreaterThanOrEqual(5);
  });

  test("a malformed replan keeps the earlier blocks", async ({ page, account }) => {
    await setAiMode(page, "malformed");
    await page.clock.fastForward("20:00");
    await answerPrompt(page, "Not yet");

    await expect(page.getByText("Couldn't generate, try again")).toBeVisible();
    expect(await getServerBlocks(page, account)).toMatchObject([
      { minutes: 20, state: "missed" },
      { minutes: 20, state: "active" },
      { minutes: 20, state: "pending" },
    ]);
  });

  test("a block that ends on a locked phone notifies, and asks after a relaunch", async ({
    page,
  }) => {
    await setForeground(page, false);
    await page.clock.fastForward("20:00");
    await expect.poll(() => getDeliveredNotifications(page)).toMatchObject([{ kind: "alarm" }]);

    await relaunchApp(page, "2027-01-11T09:23:00+01:00");
    await expect(page.getByText("Time's up for this block")).toBeVisible();
  });

  test("a double tap on Done completes one block", async ({ page, account }) => {
    await page.clock.pauseAt("2027-01-11T09:05:00+01:00");
    await getButton(page, "Done").dblclick();
    await page.clock.resume();

    const blocks = await getServerBlocks(page, account);
    expect(blocks.map(block => block.state)).toEqual(["done", "active", "pending"]);
  });

  test("the question opens over another tab", async ({ page }) => {
    await getButton(page, "Minimize").click();
    await openTab(page, "Me");
    await page.clock.fastForward("20:00");
    await answerPrompt(page, "Done");

    await openTab(page, "Focus");
    await expect(page.getByText("Block 2 of 3")).toBeVisible();
  });
});

test("a 120-character title and a 240-minute block fit 320 dp at font scale 2", async ({
  page,
  account,
}) => {
  await launchApp(page, { account, time: TIME });
  await startAttack(page, {
    title: "Write the report ".repeat(8).slice(0, 120),
    totalMinutes: 480,
    blockCount: 2,
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(() => window.preview.setFontScale(2));

  const clock = page.getByRole("timer");
  await expect(clock).toBeInViewport({ ratio: 1 });
  expect(await clock.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
  for (const name of ["Minimize", "Stop time-attack", "Done", "Pause"]) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }
});
