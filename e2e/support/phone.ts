import type { Locator, Page } from "@playwright/test";

import type { FakeDeviceOptions } from "../../mobile/dev/fakes";
import type { AiMode } from "../../mobile/dev/preview/controls";
import type { DeliveredNotification } from "../../mobile/dev/fakes/systemState";
import type { PermissionName, PermissionStatus } from "../../mobile/src/services/permissions";
import { type Credentials, signIn } from "./account";
import { getServerUrl } from "./servers";

export interface LaunchOptions {
  /** Opens the app signed in and synced. Without it the app opens on Sign-in. */
  account?: Credentials;
  /** Installs `page.clock` at this time, from which it keeps running. */
  time?: string;
  /** The state of the phone before the first launch. Permissions default to granted. */
  device?: FakeDeviceOptions;
}

export type TabName = "Focus" | "Plan" | "Album" | "Reminders" | "Me";

export function getPreviewUrl(): string {
  return `${getServerUrl("E2E_PREVIEW_URL")}/?api=${getServerUrl("E2E_API_URL")}`;
}

/** Rejects at once when the app throws while it starts. */
async function loadPreview(page: Page): Promise<void> {
  const pageError = new Promise((_resolve, reject) => page.once("pageerror", reject));
  const launch = page
    .goto(getPreviewUrl())
    .then(() => page.waitForFunction(() => "preview" in window, null, { timeout: 60_000 }));
  await Promise.race([launch, pageError]);
}

/** Call it once for each page. `relaunchApp` does later launches. */
export async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  const { account, time, device } = options;
  if (time) await page.clock.install({ time });
  await page.addInitScript(
    state => void (localStorage["phone1.systemState"] ??= JSON.stringify(state)),
    { permissionStatuses: {}, ...device },
  );
  const [session] = await Promise.all([account && signIn(account), loadPreview(page)]);
  if (!session) return;
  await page.evaluate(authSession => window.preview.completeSignIn(authSession), session);
  await syncApp(page);
}

/** Kills the app and launches it again, at `time` if one is given. The clock must be installed. */
export async function relaunchApp(page: Page, time?: string): Promise<void> {
  await page.evaluate(() => window.preview.waitForStorage());
  await page.goto(`${getServerUrl("E2E_PREVIEW_URL")}/metadata.json`);
  if (time) await page.clock.setSystemTime(time);
  await loadPreview(page);
}

/** Resolves when a sync has ended. */
export function syncApp(page: Page): Promise<void> {
  return page.evaluate(() => window.preview.requestSync());
}

export function getTab(page: Page, name: TabName): Locator {
  return page.getByRole("tab", { name: new RegExp(`^${name}\\b`) });
}

export function openTab(page: Page, name: TabName): Promise<void> {
  return getTab(page, name).click();
}

export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(value => window.preview.fakes.connectivity.setOnline(value), isOnline);
}

export function setForeground(page: Page, isInForeground: boolean): Promise<void> {
  return page.evaluate(value => window.preview.fakes.device.setForeground(value), isInForeground);
}

export function setAiMode(page: Page, mode: AiMode): Promise<void> {
  return page.evaluate(value => window.preview.setAiMode(value), mode);
}

/** Leaves the app, changes the permission in the system settings, and comes back. */
export async function setPermission(
  page: Page,
  name: PermissionName,
  status: PermissionStatus,
): Promise<void> {
  await setForeground(page, false);
  await page.evaluate(
    change => window.preview.fakes.permissions.setStatus(change.name, change.status),
    { name, status },
  );
  await setForeground(page, true);
}

export function getDeliveredNotifications(page: Page): Promise<DeliveredNotification[]> {
  return page.evaluate(() => window.preview.fakes.notifications.delivered);
}
