import { getButton, getField } from "../support/accountSteps";
import { answerPrompt, pressRunControl, splitAttack, startAttack } from "../support/attackSteps";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { launchApp, openTab, setAiMode, setOnline } from "../support/phone";

const TIME = "2027-01-11T09:00:00+01:00";
const LONG_TITLE =
  "Write the quarterly report for the regional board, with every appendix, the budget tables and the cover letter, by today";

test("time-attack from setup to summary", async ({ page, account }) => {
  await account.seedRows({
    tasks: ["Finish the slides", "Book the dentist"].map(title => ({
      title,
      dueDate: "2027-01-11",
      done: false,
    })),
  });
  await launchApp(page, { account, time: TIME });
  await getButton(page, "Time-attack").click();
  await captureScreen(page, "attack-setup");

  await getButton(page, "Work on Finish the slides").click();
  await getField(page, "Total time").fill("80");
  await getButton(page, "Split into blocks").click();
  await expect(getField(page, "Block 1")).toBeVisible();
  await captureScreen(page, "attack-review");

  await getButton(page, "Start").click();
  await pressRunControl(page, "Done");
  await page.clock.fastForward("07:00");
  await captureScreen(page, "attack-running");

  await page.clock.fastForward("13:00");
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "attack-question");

  await answerPrompt(page, "Not yet");
  await expect(page.getByText("Pip reworked the rest")).toBeVisible();
  await captureScreen(page, "attack-replanned");

  await pressRunControl(page, "Done");
  await getButton(page, "Minimize").click();
  await captureScreen(page, "attack-on-focus");

  await getButton(page, "Open time-attack").click();
  await pressRunControl(page, "Done");
  await page.clock.fastForward("20:00");
  await answerPrompt(page, "Not yet");
  await captureScreen(page, "attack-out-of-time");

  await answerPrompt(page, "Finish");
  await captureScreen(page, "attack-summary");
});

test("time-attack without the AI", async ({ page, account }) => {
  await launchApp(page, { account, time: TIME });
  await setOnline(page, false);
  await splitAttack(page, { title: "Clear the inbox", totalMinutes: 45, blockCount: 3 });
  await captureScreen(page, "attack-equal-blocks");

  await getButton(page, "Start").click();
  await setOnline(page, true);
  await setAiMode(page, "timeout");
  await page.clock.fastForward("15:00");
  await answerPrompt(page, "Not yet");
  await captureScreen(page, "attack-replanning");

  await answerPrompt(page, "Keep the plan I had");
  await setOnline(page, false);
  await page.clock.fastForward("15:00");
  await answerPrompt(page, "Not yet");
  await expect(page.getByText("Your blocks stay as they were.")).toBeVisible();
  await captureScreen(page, "attack-replan-failed");

  await getButton(page, "Stop time-attack").click();
  await captureScreen(page, "attack-stopped");
});

test("time-attack with a 120-character title and a 240-minute block", async ({ page, account }) => {
  await launchApp(page, { account, time: TIME });
  await startAttack(page, { title: LONG_TITLE, totalMinutes: 480, blockCount: 2 });
  await captureScreen(page, "attack-long");

  await pressRunControl(page, "Pause");
  await getButton(page, "Minimize").click();
  await captureScreen(page, "attack-long-paused");
});

test("routine player", async ({ page, account }) => {
  await account.seedRows({
    routines: [
      {
        title: "Morning routine",
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        steps: [
          { label: "Drink a glass of water", minutes: 1 },
          { label: "Shower and get dressed", minutes: 15 },
          { label: "Pack your bag", minutes: 5 },
        ],
        remind: false,
        paused: false,
        createdAt: "2027-01-11T06:00:00.000Z",
        effectiveFrom: "2027-01-11",
        earlierVersions: [],
      },
    ],
  });
  await launchApp(page, { account, time: TIME });
  await openTab(page, "Plan");
  await getButton(page, "Start Morning routine").click();
  await pressRunControl(page, "Done");
  await page.clock.fastForward("04:00");
  await captureScreen(page, "routine-player");

  await page.clock.fastForward("11:00");
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "routine-player-question");

  await answerPrompt(page, "Done");
  await pressRunControl(page, "Finish");
  await captureScreen(page, "routine-player-summary");
});
