import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { findLayoutProblems } from "./layoutChecks";
import { REPOSITORY_ROOT } from "./servers";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "screenshots");
const REGULAR_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };
const SHEET_GAP = 16;
/** Covers the safe-area measurement, the layout and the redraw of Skia canvases. */
const SETTLE_DELAY_MS = 400;

const VARIANTS = [
  { name: "light", colorScheme: "light", size: REGULAR_SIZE, fontScale: 1 },
  { name: "dark", colorScheme: "dark", size: REGULAR_SIZE, fontScale: 1 },
  { name: "small-dark", colorScheme: "dark", size: SMALL_SIZE, fontScale: 1 },
  { name: "small-light", colorScheme: "light", size: SMALL_SIZE, fontScale: 1 },
  { name: "large-text", colorScheme: "light", size: SMALL_SIZE, fontScale: 2 },
] as const;

type Variant = (typeof VARIANTS)[number];

async function applyVariant(page: Page, { colorScheme, size, fontScale }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  await page.evaluate(scale => window.preview.setFontScale(scale), fontScale);
  await sleep(SETTLE_DELAY_MS);
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    // A phone scrolls by touch or by screen reader, not by keyboard focus.
    .disableRules(["scrollable-region-focusable"])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}

async function writeSheet(page: Page, images: Buffer[], filePath: string): Promise<void> {
  const browser = page.context().browser();
  if (!browser) throw new Error("captureScreen requires a page with a browser");
  const width = VARIANTS.reduce((sum, { size }) => sum + size.width + SHEET_GAP, SHEET_GAP);
  const height = REGULAR_SIZE.height + 2 * SHEET_GAP;
  const sheet = await browser.newPage({ viewport: { width, height } });
  const elements = images.map(
    image => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await sheet.setContent(
    `<body style="display: flex; align-items: start; gap: ${SHEET_GAP}px; margin: ${SHEET_GAP}px;
      background: #8a8f8e">${elements.join("")}</body>`,
  );
  await sheet.screenshot({ path: filePath });
  await sheet.close();
}

/**
 * Writes the current state to screenshots/variants/<name>.<variant>.png, and all variants side by
 * side to screenshots/<name>.png. An axe violation or a layout problem fails the test at its end.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const filePath = path.join(OUTPUT_DIRECTORY, "variants", `${name}.${variant.name}.png`);
    images.push(await page.screenshot({ path: filePath }));
    expect.soft(await findLayoutProblems(page), `layout of ${name}, ${variant.name}`).toEqual([]);
    if (variant.size === REGULAR_SIZE) {
      expect.soft(await findViolations(page), `axe on ${name}, ${variant.name}`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS[0]);
  await writeSheet(page, images, path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
