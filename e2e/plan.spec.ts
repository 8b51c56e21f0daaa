import type { Page } from "@playwright/test";

import { getButton, getField } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import { launchApp, openTab, relaunchApp, setAiMode, setOnline, syncApp } from "./support/phone";
import { chooseFromAddMenu, dragElement, getTask } from "./support/planSteps";

const TIME = "2027-01-13T09:00:00+01:00";
const TODAY = "2027-01-13";

async function requestBreakdown(page: Page): Promise<void> {
  await openTab(page, "Plan");
  await chooseFromAddMenu(page, "Break down goal");
  await getField(page, "Goal").fill("Learn guitar");
  await getField(page, "Weeks").fill("2");
  await getButton(page, "Break it down").click();
}

test("Goal breakdown", async ({ page, account }) => {
  await launchApp(page, { account, time: TIME });
  await requestBreakdown(page);
  await getButton(page, "Save").click();

  await expect(page.getByRole("checkbox")).toHaveCount(4);
  await expect(page.getByText("from Mon 11 Jan")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Monday 18 January" })).toBeVisible();

  await page.getByRole("radio", { name: "Calendar" }).click();
  await expect(page.getByRole("radio", { name: /\d tasks?$/ })).toHaveCount(2);
  await expect(page.getByRole("radio", { name: "Monday 11 January, 2 tasks" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Monday 18 January, 2 tasks" })).toBeVisible();

  await syncApp(page);
  const dueDates = (await account.getRows("tasks")).map(task => task.dueDate).sort();
  expect(dueDates).toEqual(["2027-01-11", "2027-01-11", "2027-01-18", "2027-01-18"]);
  expect(await account.getRows("goals")).toMatchObject([{ title: "Learn guitar", weeks: 2 }]);
});

test("Invalid AI reply", async ({ page, account }) => {
  await launchApp(page, { account, time: TIME });
  await setAiMode(page, "malformed");
  await requestBreakdown(page);

  await expect(page.getByText("Couldn't generate, try again")).toBeVisible();
  await expect(getField(page, "Goal")).toHaveValue("Learn guitar");

  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();
  await expect(page.getByText("Nothing planned yet")).toBeVisible();
  await syncApp(page);
  expect(await account.getRows("tasks")).toEqual([]);
  expect(await account.getRows("goals")).toEqual([]);
});

test("a task takes two taps and typing", async ({ page, account }) => {
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await chooseFromAddMenu(page, "New task");
  await page.keyboard.type("Buy stamps");
  await page.keyboard.press("Enter");

  await expect(getTask(page, "Buy stamps")).toBeVisible();
});

test("a task ticked offline survives a relaunch and syncs", async ({ page, account }) => {
  await account.seedRows({ tasks: [{ title: "Buy stamps", dueDate: TODAY, done: false }] });
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await setOnline(page, false);
  await getTask(page, "Buy stamps").click();
  await relaunchApp(page);
  await openTab(page, "Plan");

  await expect(getTask(page, "Buy stamps")).toBeChecked();
  await setOnline(page, true);
  await expect.poll(() => account.getRows("tasks")).toMatchObject([{ done: true }]);
});

test("a second tap unticks a task", async ({ page, account }) => {
  await account.seedRows({ tasks: [{ title: "Buy stamps", dueDate: TODAY, done: false }] });
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await getTask(page, "Buy stamps").click();
  await page.getByText("1 of 1").waitFor();
  await getTask(page, "Buy stamps").click();

  await expect(page.getByText("0 of 1")).toBeVisible();
});

test("a swipe reveals Delete without ticking the task", async ({ page, account }) => {
  await account.seedRows({ tasks: [{ title: "Buy stamps", dueDate: TODAY, done: false }] });
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await dragElement(getTask(page, "Buy stamps"), { x: -120, y: 0 });
  await page.getByText("Delete", { exact: true }).click();
  await getButton(page, "Undo").click();

  await expect(getTask(page, "Buy stamps")).not.toBeChecked();
});

test("a tap closes a swiped row without ticking the task", async ({ page, account }) => {
  await account.seedRows({ tasks: [{ title: "Buy stamps", dueDate: TODAY, done: false }] });
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await dragElement(getTask(page, "Buy stamps"), { x: -120, y: 0 });
  await expect(page.getByText("Delete", { exact: true })).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();

  await expect(page.getByText("Delete", { exact: true })).toBeHidden();
  await expect(getTask(page, "Buy stamps")).not.toBeChecked();
});

test("a row that was swiped back can be ticked", async ({ page, account }) => {
  await account.seedRows({ tasks: [{ title: "Buy stamps", dueDate: TODAY, done: false }] });
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await dragElement(getTask(page, "Buy stamps"), { x: 40, y: 0 });

  await expect(async () => {
    await getTask(page, "Buy stamps").click();
    await expect(getTask(page, "Buy stamps")).toBeChecked({ timeout: 2000 });
  }).toPass();
});

test("scrolling loads the upcoming tasks beyond the first page", async ({ page, account }) => {
  const tasks = Array.from({ length: 70 }, (_, index) => ({
    title: `Task ${index + 1}`,
    dueDate: `${2028 + index}-01-01`,
    done: false,
  }));
  await account.seedRows({ tasks });
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await getTask(page, "Task 1").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getTask(page, "Task 70")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test("play opens Focus, and the session's end offers to tick the task", async ({
  page,
  account,
}) => {
  await account.seedRows({
    tasks: [
      { title: "Buy stamps", dueDate: TODAY, done: false },
      { title: "Outline the essay", dueDate: TODAY, scheduledTime: "15:00", done: false },
    ],
  });
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await getButton(page, "Start Outline the essay").click();
  await getButton(page, "Start").click();
  await page.clock.fastForward("25:00");
  await getTask(page, "Outline the essay").click();

  await syncApp(page);
  const doneTask = (await account.getRows("tasks")).find(task => task.done);
  expect(doneTask?.title).toBe("Outline the essay");
  expect(await account.getRows("focusSessions")).toMatchObject([{ taskId: doneTask?.id }]);
});
