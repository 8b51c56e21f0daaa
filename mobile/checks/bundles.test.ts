import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { runExpoScript } from "./projectFiles";

const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const DEV_SOURCE_PATTERN = /^\/mobile\/dev\/|node_modules\/(react-native-web|sql\.js|@rive-app)\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "focus-routine-bundles-"));
const readOutput = relativePath => readFileSync(path.join(outputDirectory, relativePath));

before(() => {
  const platforms = ["--platform", "android", "--platform", "ios"];
  runExpoScript("cli", ["export", ...platforms, "--source-maps", "--output-dir", outputDirectory]);
});

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

for (const platform of ["android", "ios"]) {
  describe(`the ${platform} release bundle`, () => {
    const readMetadata = () => JSON.parse(readOutput("metadata.json")).fileMetadata[platform];
    const listSources = () => JSON.parse(readOutput(`${readMetadata().bundle}.map`)).sources;

    test("is Hermes bytecode", () => {
      assert.equal(readOutput(readMetadata().bundle).toString("hex", 0, 8), HERMES_MAGIC_NUMBER);
    });

    test("is under 7 MB", context => {
      const byteCount = readOutput(readMetadata().bundle).length;

      context.diagnostic(`${byteCount} bytes`);
      assert.ok(byteCount < MAX_BUNDLE_BYTES, `${byteCount} bytes`);
    });

    test("contains the native adapters", () => {
      assert.ok(listSources().includes("/mobile/src/services/native/index.ts"));
    });

    test("contains nothing from dev/ or the browser preview's libraries", () => {
      assert.deepEqual(
        listSources().filter(source => DEV_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    for (const assetPath of [
      "../assets/mascot/mascot.riv",
      "../assets/sounds/alarm.wav",
      "../assets/sounds/chime.wav",
      "@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf",
      "@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf",
      "@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf",
    ]) {
      test(`ships with ${path.basename(assetPath)}`, () => {
        const expectedContent = readFileSync(require.resolve(assetPath));

        assert.ok(
          readMetadata().assets.some(asset => readOutput(asset.path).equals(expectedContent)),
        );
      });
    }
  });
}
