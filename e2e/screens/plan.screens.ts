import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { ROUTINE_TEMPLATES } from "../../mobile/src/domain/routineTemplates";
import { type Account, SAMPLE_LOGIN } from "../support/account";
import { getButton } from "../support/accountSteps";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { launchApp, openTab, setAiMode, setOnline } from "../support/phone";
import { chooseFromAddMenu } from "../support/planSteps";

const TIME = "2027-01-13T10:05:00+01:00";
const LONG_TITLE =
  "Call the insurance company about last winter's water damage claim and write down the reference number they give you then";

async function seedPlan(account: Account): Promise<void> {
  const goalId = randomUUID();
  const createdAt = "2027-01-04T08:00:00.000Z";
  const routine = { createdAt, effectiveFrom: "2027-01-11", earlierVersions: [] };
  const tasks = [
    { title: "Water the plants", dueDate: "2027-01-13", done: true },
    {
      title: "Outline the essay",
      dueDate: "2027-01-13",
      scheduledTime: "10:00",
      estimatedMinutes: 25,
    },
    { title: "Call the dentist", dueDate: "2027-01-13", scheduledTime: "14:30" },
    { title: "Learn the G, C and D chords", dueDate: "2027-01-11", goalId, weekIndex: 0 },
    { title: "Tune the guitar by ear", dueDate: "2027-01-11", goalId, weekIndex: 0 },
    { title: "Switch chords in time", dueDate: "2027-01-18", goalId, weekIndex: 1 },
    { title: "Play one whole song", dueDate: "2027-01-18", goalId, weekIndex: 1 },
    { title: "Return the library books", dueDate: "2027-01-12" },
    { title: LONG_TITLE, dueDate: "2027-01-07" },
    { title: "Pay the rent", dueDate: "2027-01-04", done: true },
  ];
  await account.seedRows({
    goals: [{ id: goalId, title: "Learn guitar", weeks: 2, createdAt }],
    routines: [
      { ...ROUTINE_TEMPLATES.windDown, ...routine, weekdays: [1, 3] },
      { ...ROUTINE_TEMPLATES.morning, ...routine, paused: true },
    ],
    tasks: tasks.map(task => ({ done: false, ...task })),
  });
}

async function openPlan(page: Page, account: Account): Promise<void> {
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
}

async function captureSheet(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, name);
}

test("first use", async ({ page, account }) => {
  await openPlan(page, account);
  await captureScreen(page, "plan-first-use");
  await getButton(page, "Routines").click();
  await captureScreen(page, "plan-routines-empty");
  await getButton(page, "Back").click();
  await getButton(page, "Goals").click();
  await captureScreen(page, "plan-goals-empty");
  await getButton(page, "Back").click();
  await getButton(page, "Add to plan").click();
  await captureSheet(page, "plan-add-menu");
});

test("checklist", async ({ page, account }) => {
  await seedPlan(account);
  await openPlan(page, account);
  await captureScreen(page, "plan-checklist");
  await getButton(page, "2 from earlier days").click();
  await page.getByRole("button", { name: "Move all to today" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "plan-earlier");
  await page.getByRole("radio", { name: "Calendar" }).click();
  await page.getByRole("radio", { name: /^Monday 18 January/ }).click();
  await captureScreen(page, "plan-calendar");
  await getButton(page, "Options for Play one whole song").click();
  await captureSheet(page, "plan-task-menu");
});

test("all done, offline", async ({ page, account }) => {
  await account.seedRows({ tasks: [{ title: LONG_TITLE, dueDate: "2027-01-13", done: false }] });
  await openPlan(page, account);
  await setOnline(page, false);
  await captureScreen(page, "plan-long-title");
  await page.getByRole("checkbox", { name: LONG_TITLE }).click();
  await expect(page.getByText("All done for today")).toBeVisible();
  await captureScreen(page, "plan-all-done");
});

test("task editor", async ({ page, account }) => {
  await seedPlan(account);
  await openPlan(page, account);
  await chooseFromAddMenu(page, "New task");
  await getButton(page, "Save").click();
  await captureScreen(page, "plan-task-new");
  await getButton(page, "Close").click();
  await getButton(page, "Options for Outline the essay").click();
  await getButton(page, "Edit").click();
  await expect(page.getByRole("heading", { name: "Edit task" })).toBeVisible();
  await captureScreen(page, "plan-task-edit");
  await getButton(page, "Takes about, 25 min").click();
  await captureSheet(page, "plan-task-estimate");
});

test("pickers with a 12-hour clock", async ({ page, account }) => {
  await launchApp(page, { account, time: TIME, device: { uses24HourClock: false } });
  await openTab(page, "Plan");
  await chooseFromAddMenu(page, "New task");
  await page.getByRole("textbox", { name: "Task" }).fill(LONG_TITLE);
  await getButton(page, /^Day, /).click();
  await captureSheet(page, "plan-date-picker");
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await getButton(page, /^Time, /).click();
  await captureSheet(page, "plan-time-picker");
  await getButton(page, "Set time").click();
  await captureScreen(page, "plan-task-long-title");
  await getButton(page, "Close").click();
  await captureSheet(page, "plan-discard");
});

test("goal breakdown", async ({ page, account }) => {
  await openPlan(page, account);
  await chooseFromAddMenu(page, "Break down goal");
  await captureScreen(page, "plan-goal-form");
  await page.getByRole("textbox", { name: "Goal" }).fill("Learn guitar");
  await page.getByRole("textbox", { name: "Weeks" }).fill("2");
  await setAiMode(page, "timeout");
  await getButton(page, "Break it down").click();
  await captureScreen(page, "plan-goal-waiting");
  await getButton(page, "Cancel").click();
  await setAiMode(page, "malformed");
  await getButton(page, "Break it down").click();
  await expect(page.getByText("Couldn't generate, try again")).toBeVisible();
  await captureScreen(page, "plan-goal-error");
  await getButton(page, "Write the weeks myself").click();
  await captureScreen(page, "plan-goal-by-hand");
  await setAiMode(page, "valid");
  await getButton(page, "Ask the AI").click();
  await expect(page.getByText("Here's a first draft.")).toBeVisible();
  await captureScreen(page, "plan-goal-preview");
});

test("goals", async ({ page, account }) => {
  await seedPlan(account);
  await openPlan(page, account);
  await page.getByRole("checkbox", { name: "Tune the guitar by ear" }).click();
  await getButton(page, "Goals").click();
  await captureScreen(page, "plan-goals");
  await getButton(page, /^Learn guitar/).click();
  await captureScreen(page, "plan-goal");
});

test("routines", async ({ page, account }) => {
  await seedPlan(account);
  await openPlan(page, account);
  await page.getByRole("checkbox", { name: "Evening wind-down" }).click();
  await getButton(page, "Routines").click();
  await captureScreen(page, "plan-routines");
  await getButton(page, "New routine").click();
  await captureScreen(page, "plan-routine-new");
  await getButton(page, "Close").click();
  await getButton(page, /^Evening wind-down/).click();
  await captureScreen(page, "plan-routine-edit");
  await page.getByRole("textbox", { name: "Step 2" }).fill(LONG_TITLE);
  await getButton(page, /^Step 2 length/).click();
  await captureSheet(page, "plan-routine-step");
  await getButton(page, "Done").click();
  await getButton(page, "Add a step").click();
  await getButton(page, "Save").click();
  await captureScreen(page, "plan-routine-error");
});

test("sample account", async ({ page }) => {
  await launchApp(page, { account: SAMPLE_LOGIN });
  await openTab(page, "Plan");
  await captureScreen(page, "plan-sample");
  await getButton(page, "Routines").click();
  await captureScreen(page, "plan-sample-routines");
});

test("focus with a long title", async ({ page, account }) => {
  await account.seedRows({ tasks: [{ title: LONG_TITLE, dueDate: "2027-01-13", done: false }] });
  await launchApp(page, { account, time: TIME });
  await captureScreen(page, "plan-focus-long-title");
});

test("focus with a task", async ({ page, account }) => {
  await seedPlan(account);
  await launchApp(page, { account, time: TIME });
  await captureScreen(page, "plan-focus-next");
  await getButton(page, /^Up next/).click();
  await captureSheet(page, "plan-focus-picker");
  await page.getByRole("radio", { name: "Outline the essay" }).click();
  await getButton(page, "Start").click();
  await captureScreen(page, "plan-focus-running");
  await getButton(page, "Park a thought").click();
  await captureSheet(page, "plan-focus-park");
  await page.getByRole("textbox", { name: "Thought" }).fill("Buy stamps");
  await getButton(page, "Park it").click();
  await page.clock.fastForward("25:00");
  await captureScreen(page, "plan-focus-break");
  await getButton(page, "Stop").click();
  await captureScreen(page, "plan-focus-after");
});
