import { expect, type Page } from "@playwright/test";

import { getButton, getField } from "./accountSteps";

const DOUBLE_TAP_INTERVAL_MS = 500;

interface AttackOptions {
  title: string;
  totalMinutes: number;
  blockCount: number;
}

/** Goes from the Focus tab to the review of the blocks. */
export async function splitAttack(page: Page, options: AttackOptions): Promise<void> {
  await getButton(page, "Time-attack").click();
  await getField(page, "What to get done").fill(options.title);
  await getField(page, "Total time").fill(String(options.totalMinutes));
  await page.getByRole("switch", { name: "Pip picks how many blocks" }).click();
  await getField(page, "Blocks").fill(String(options.blockCount));
  await getButton(page, "Split into blocks").click();
  await expect(getField(page, "Block 1")).toBeVisible();
}

export async function startAttack(page: Page, options: AttackOptions): Promise<void> {
  await splitAttack(page, options);
  await getButton(page, "Start").click();
  await expect(getButton(page, "Stop time-attack")).toBeVisible();
}

/** Requires `page.clock`. Lets time pass first, so that the press is not part of a double tap. */
export async function pressRunControl(page: Page, name: string): Promise<void> {
  await expect(getButton(page, name)).toBeVisible();
  await page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
  await getButton(page, name).click();
}

export async function answerPrompt(page: Page, answer: string): Promise<void> {
  await page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
  await getButton(page.getByRole("dialog"), answer).click();
}
