import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const MOBILE_DIRECTORY = path.join(__dirname, "..");

/** What Gradle, CocoaPods and Xcode write into the native projects. */
const BUILD_OUTPUT_NAMES = new Set(["build", "Pods", "DerivedData", "xcuserdata"]);

export function resolvePath(relativePath: string): string {
  return path.join(MOBILE_DIRECTORY, relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(resolvePath(relativePath), "utf8");
}

/** Lists source files recursively, by their paths from mobile/. */
export function listFiles(relativeDirectory: string): string[] {
  return readdirSync(resolvePath(relativeDirectory), { withFileTypes: true })
    .filter(({ name }) => !name.startsWith(".") && !BUILD_OUTPUT_NAMES.has(name))
    .flatMap(entry => {
      const entryPath = `${relativeDirectory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

export function listNativeFiles(namePattern: RegExp): string[] {
  return ["android", "ios", "modules"].flatMap(listFiles).filter(file => namePattern.test(file));
}

export function listDependencyNames(): string[] {
  return Object.keys(JSON.parse(readText("package.json")).dependencies);
}

/** Runs a script of the `expo` package in mobile/, without network access, and returns stdout. */
export function runExpoScript(script: "cli" | "autolinking", scriptArguments: string[]): string {
  const scriptPath = require.resolve(`expo/bin/${script}`);
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: MOBILE_DIRECTORY,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
