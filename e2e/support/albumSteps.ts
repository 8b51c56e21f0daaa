import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Locator, Page } from "@playwright/test";

import { drawSamplePhoto, type SceneName } from "../../server/dev/drawSamplePhoto";
import type { Account, SeedRows } from "./account";
import { getButton } from "./accountSteps";
import { REPOSITORY_ROOT } from "./servers";

export const ALBUM_TIME = "2026-10-14T09:00:00+02:00";
export const TASK_TITLE = "Water the plants";

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function createPhoto(sceneName: SceneName = "plant"): Promise<PickedFile> {
  const buffer = await drawSamplePhoto(sceneName, 0);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

export async function readVideo(name: string): Promise<PickedFile> {
  const buffer = await readFile(path.join(REPOSITORY_ROOT, "server/test/videos", name));
  return { name, mimeType: "video/mp4", buffer };
}

export function buildDoneTasks(taskCount: number): NonNullable<SeedRows["tasks"]> {
  return Array.from({ length: taskCount }, (_, index) => ({
    title: `Earlier task ${index + 1}`,
    dueDate: "2026-09-01",
    done: true,
  }));
}

/** Seeds a task that is due on the day of `ALBUM_TIME`, and returns its id. */
export async function seedTask(
  account: Account,
  done: boolean,
  title = TASK_TITLE,
): Promise<string> {
  const id = randomUUID();
  await account.seedRows({ tasks: [{ id, title, dueDate: ALBUM_TIME.slice(0, 10), done }] });
  return id;
}

/** Stores a done task with a photo on the server. */
export async function seedPhoto(
  account: Account,
  title: string,
  time: string,
  sceneName: SceneName = "plant",
): Promise<void> {
  const taskId = await seedTask(account, true, title);
  const takenAt = new Date(time).toISOString();
  const { buffer } = await createPhoto(sceneName);
  await account.uploadMedia({ taskId, takenAt, file: new Blob([new Uint8Array(buffer)]) });
}

export function openSourceSheet(page: Page): Promise<void> {
  return getButton(page, new RegExp(`^Add photo/video: ${TASK_TITLE}`)).click();
}

/** Starts on the Plan tab. */
export async function addFromLibrary(page: Page, file: PickedFile): Promise<void> {
  await openSourceSheet(page);
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from library").click();
  await (await chooser).setFiles(file);
}

export function getTiles(page: Page): Locator {
  return getButton(page, /^(Photo|Video), /);
}

/** 0 until the image has been decoded. */
export function getImageWidth(scope: Locator): Promise<number> {
  return scope.locator("img").evaluate((image: HTMLImageElement) => image.naturalWidth);
}
