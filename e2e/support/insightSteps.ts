import type { Page } from "@playwright/test";

import type { Account } from "./account";
import { getButton } from "./accountSteps";
import { buildSessionSeed } from "./sessions";

const DAY_MS = 24 * 60 * 60 * 1000;

/** One completed session on each of the last `count` days, by the server's clock. */
export function seedRecentSessions(account: Account, count: number, minutes = 25): Promise<void> {
  const focusSessions = Array.from({ length: count }, (_, index) =>
    buildSessionSeed(new Date(Date.now() - (index + 1) * DAY_MS).toISOString(), minutes),
  );
  return account.seedRows({ focusSessions });
}

/** A time that is early on today's date in Berlin, so that the day has room for a suggestion. */
export function getTodayMorning(): string {
  return `${new Date().toLocaleDateString("sv", { timeZone: "Europe/Berlin" })}T06:00:00Z`;
}

export async function openInsights(page: Page): Promise<void> {
  await getButton(page, "Stats").click();
  await getButton(page, /^Insights/).click();
}
