import path from "node:path";

import type { Page } from "@playwright/test";

import { getButton, getField } from "./support/accountSteps";
import { pressRunControl } from "./support/attackSteps";
import { expect, test } from "./support/fixtures";
import { launchApp, openTab, setOnline, syncApp } from "./support/phone";
import { chooseFromAddMenu, dragElement, getTask } from "./support/planSteps";
import { REPOSITORY_ROOT } from "./support/servers";

const TIME = "2027-01-13T21:30:00+01:00";
const TITLE = "Evening wind-down";
const PHOTO_PATH = path.join(REPOSITORY_ROOT, "mobile/assets/icons/app-icon.png");

async function openTemplate(page: Page): Promise<void> {
  await openTab(page, "Plan");
  await chooseFromAddMenu(page, "New routine");
  await getButton(page, "Wind-down template").click();
}

test("a routine from a template is played, gets a photo, and returns the next day", async ({
  page,
  account,
}) => {
  await launchApp(page, { account, time: TIME });
  await openTemplate(page);
  await getButton(page, "Save").click();

  await getButton(page, `Start ${TITLE}`).click();
  await pressRunControl(page, "Done");
  await pressRunControl(page, "Done");
  await pressRunControl(page, "Finish");
  await pressRunControl(page, "All done");
  await expect(getTask(page, TITLE)).toBeChecked();

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, `Add photo/video: ${TITLE}`).click();
  await getButton(page, /^Choose/).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect.poll(() => account.getRows("albumItems")).toHaveLength(1);

  await page.clock.fastForward("10:00:00");
  await expect(page.getByText("Thu 14 Jan")).toBeVisible();
  await expect(getTask(page, TITLE)).not.toBeChecked();

  await syncApp(page);
  const [albumItem] = await account.getRows("albumItems");
  expect(await account.getRows("tasks")).toMatchObject([
    { id: albumItem?.taskId, title: TITLE, dueDate: "2027-01-13", done: true },
  ]);
});

test("two offline phones that tick the same day store one task", async ({
  page,
  account,
  launchSecondPhone,
}) => {
  await launchApp(page, { account, time: TIME });
  await openTemplate(page);
  await getButton(page, "Save").click();
  await expect.poll(() => account.getRows("routines")).toHaveLength(1);
  const secondPhone = await launchSecondPhone({ account, time: TIME });
  await openTab(secondPhone, "Plan");

  for (const phone of [page, secondPhone]) {
    await setOnline(phone, false);
    await getTask(phone, TITLE).click();
  }
  for (const phone of [page, secondPhone]) {
    await setOnline(phone, true);
    await syncApp(phone);
  }

  expect(await account.getRows("tasks")).toMatchObject([{ title: TITLE, done: true }]);
});

test("a step is dragged to another position", async ({ page, account }) => {
  await launchApp(page, { account, time: TIME });
  await openTemplate(page);
  await dragElement(getButton(page, "Move or remove step 1"), { x: 0, y: 115 });

  await expect(getField(page, "Step 3")).toHaveValue("Pack tomorrow's bag");
  await expect(page.getByRole("dialog")).toBeHidden();
});
