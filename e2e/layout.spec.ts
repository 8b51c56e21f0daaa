import type { Page } from "@playwright/test";

import { getButton, getField } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import { launchApp, openTab, setOnline } from "./support/phone";
import { chooseFromAddMenu, getBox, getTask } from "./support/planSteps";
import { buildTimeReminder } from "./support/reminderSteps";

const TIME = "2027-01-11T09:00:00+01:00";
const LONG_TITLE =
  "Write the quarterly report for the regional board, with every appendix, the budget tables and the cover letter, by today";
const TITLES = Array.from({ length: 14 }, (_, index) => `Item ${index + 1}`);

async function applyLargeText(page: Page): Promise<void> {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(() => window.preview.setFontScale(2));
}

/** Scrolls the list under the window's center, then measures from its last control to the "+". */
async function getFabClearance(
  page: Page,
  role: "checkbox" | "switch",
  fabName: string,
): Promise<number> {
  await page.mouse.move(195, 422);
  await page.mouse.wheel(0, 5000);
  const lastControl = await getBox(page.getByRole(role).last());
  const fab = await getBox(getButton(page, fabName));
  return fab.y - (lastControl.y + lastControl.height);
}

test("Start is in view at 320 dp and font scale 2.0", async ({ page, account }) => {
  await account.seedRows({ tasks: [{ title: LONG_TITLE, dueDate: "2027-01-11", done: false }] });
  await launchApp(page, { account, time: TIME });
  await applyLargeText(page);

  await expect(getButton(page, "Start")).toBeInViewport({ ratio: 1 });
});

test.describe("the floating button", () => {
  test("clears the last task", async ({ page, account }) => {
    const tasks = TITLES.map(title => ({ title, dueDate: "2027-01-11", done: false }));
    await account.seedRows({ tasks });
    await launchApp(page, { account, time: TIME });
    await openTab(page, "Plan");

    await expect.poll(() => getFabClearance(page, "checkbox", "Add to plan")).toBeGreaterThan(0);
  });

  test("clears the last reminder", async ({ page, account }) => {
    await account.seedRows({ reminders: TITLES.map(title => buildTimeReminder({ title })) });
    await launchApp(page, { account, time: TIME });
    await openTab(page, "Reminders");

    await expect.poll(() => getFabClearance(page, "switch", "New reminder")).toBeGreaterThan(0);
  });

  test("rises above a snackbar of several lines", async ({ page, account }) => {
    await launchApp(page, { account, time: TIME });
    await openTab(page, "Plan");
    await applyLargeText(page);
    await setOnline(page, false);
    await getButton(page, "You're offline").click();
    const message = await getBox(page.getByText("Your changes are safe").last());

    await expect
      .poll(async () => {
        const fab = await getBox(getButton(page, "Add to plan"));
        return fab.y + fab.height;
      })
      .toBeLessThan(message.y);
  });
});

test("a title field wraps a long title, and Return saves it", async ({ page, account }) => {
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await chooseFromAddMenu(page, "New task");
  const field = getField(page, "Task");
  await field.fill(LONG_TITLE);

  expect(await field.evaluate(input => input.scrollHeight - input.clientHeight)).toBe(0);
  await field.press("Enter");
  await expect(getTask(page, LONG_TITLE)).toBeVisible();
});
