import type { Locator, Page } from "@playwright/test";

import { getButton } from "./accountSteps";

export async function chooseFromAddMenu(
  page: Page,
  option: "New task" | "New routine" | "Break down goal",
): Promise<void> {
  await getButton(page, "Add to plan").click();
  await getButton(page, option).click();
  await page.getByRole("heading", { name: option }).waitFor();
}

export function getTask(page: Page, title: string): Locator {
  return page.getByRole("checkbox", { name: title, exact: true });
}

export async function getBox(
  element: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
  const box = await element.boundingBox();
  if (!box) throw new Error("element is not visible");
  return box;
}

/** Drags from the center of `element` by `offset`, in steps that a pan gesture recognizes. */
export async function dragElement(
  element: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  await element.hover();
  const box = await getBox(element);
  const { mouse } = element.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 12,
  });
  await mouse.up();
}
