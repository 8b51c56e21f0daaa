import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";

import { type Account, createAccount } from "./account";
import { launchApp, type LaunchOptions } from "./phone";

interface Fixtures {
  /** A new, empty account. */
  account: Account;
  /** Launches the app on another phone, with its own storage and clock. */
  launchSecondPhone(options: LaunchOptions): Promise<Page>;
}

/** Runs `runTest`, then fails when a page of `context` has thrown an uncaught error. */
async function checkPageErrors(
  context: BrowserContext,
  runTest: () => Promise<void>,
): Promise<void> {
  const stacks: string[] = [];
  context.on("weberror", webError =>
    stacks.push(webError.error().stack ?? webError.error().message),
  );
  await runTest();
  expect(stacks, "uncaught page errors").toEqual([]);
}

export const test = base.extend<Fixtures>({
  context: ({ context }, provide) => checkPageErrors(context, () => provide(context)),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  account: async ({}, provide) => provide(await createAccount()),
  async launchSecondPhone({ browser }, provide) {
    const context = await browser.newContext();
    await checkPageErrors(context, () =>
      provide(async options => {
        const page = await context.newPage();
        await launchApp(page, options);
        return page;
      }),
    );
    await context.close();
  },
});

export { expect };
