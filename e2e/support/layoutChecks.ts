import type { Page } from "@playwright/test";

import { sizes } from "../../mobile/src/theme";

const CONTROL_SELECTOR = [
  "input",
  "textarea",
  ...["button", "checkbox", "link", "radio", "slider", "switch", "tab"].map(
    role => `[role="${role}"]`,
  ),
].join();

/**
 * The calendar's days, the weekday picker and a chart's bars share their row's width: seven or more
 * targets of 48 dp do not fit on a narrow phone. They are checked for their height only.
 */
const SHARED_WIDTH_SELECTOR = ["Days", "Days of the week", "Bars"]
  .map(groupName => `[aria-label="${groupName}"]`)
  .join();

/** The app sizes each target itself and uses no `hitSlop`, so the layout box is the whole target. */
function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], { minSize, sharedWidthSelector }) =>
      controls
        .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter(
          control =>
            control.offsetHeight < minSize ||
            (control.offsetWidth < minSize && !control.closest(sharedWidthSelector)),
        )
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `Target "${ariaLabel ?? textContent}" is ${offsetWidth} x ${offsetHeight} dp`,
        ),
    { minSize: sizes.touchTarget, sharedWidthSelector: SHARED_WIDTH_SELECTOR },
  );
}

/** Finds controls and text that cross a side of the window, and words that span two lines. */
function findOverflows(page: Page): Promise<string[]> {
  return page.evaluate(controlSelector => {
    const problems: string[] = [];
    const isShown = (element: Element): boolean =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    const crossesSide = ({ left, right }: DOMRect): boolean =>
      (left < -1 && right > 1) || (left < innerWidth - 1 && right > innerWidth + 1);

    for (const control of document.querySelectorAll(controlSelector)) {
      if (isShown(control) && crossesSide(control.getBoundingClientRect())) {
        problems.push(`Control "${control.ariaLabel}" overflows the window`);
      }
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element || !isShown(element)) continue;
      if (crossesSide(element.getBoundingClientRect())) {
        problems.push(`Text "${node.textContent}" overflows the window`);
      }
      // An email address has no spaces, so it may wrap anywhere.
      if (node.textContent?.includes("@")) continue;
      for (const { 0: word, index } of node.textContent?.matchAll(/[\p{L}\d:']+/gu) ?? []) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) problems.push(`Word "${word}" breaks in "${node.textContent}"`);
      }
    }
    return problems;
  }, CONTROL_SELECTOR);
}

export async function findLayoutProblems(page: Page): Promise<string[]> {
  return [...(await findSmallTargets(page)), ...(await findOverflows(page))];
}
