import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || command -v google-chrome || true")
    .toString()
    .trim();

if (chromiumPath === "") {
  throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
}

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      // Skia draws with WebGL, which a machine without a GPU has only through SwiftShader.
      args: ["--enable-unsafe-swiftshader"],
    },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screens",
      testMatch: "screens/*.screens.ts",
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
    { name: "bench", testMatch: "bench/*.bench.ts", timeout: 1_200_000, workers: 1 },
  ],
});
