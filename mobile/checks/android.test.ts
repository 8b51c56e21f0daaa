import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { parseXml } from "./parseXml";
import { listFiles, listNativeFiles, readText, resolvePath } from "./projectFiles";

const RESOURCE_DIRECTORY = "android/app/src/main/res";
const APP_MANIFEST = "android/app/src/main/AndroidManifest.xml";
/** AppCompat's drawables, which the text field's background names. */
const LIBRARY_RESOURCE_PATTERN = /\/abc_/;

function listElements(file, tagName) {
  return Array.from(parseXml(readText(file)).getElementsByTagName(tagName));
}

/** Lists resources as `type/name`: one per file, or per named element in a values file. */
function listResourceNames() {
  return listFiles(RESOURCE_DIRECTORY).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split("-");
    if (type !== "values") return [`${type}/${path.parse(file).name}`];
    return listElements(file, "*").map(node => `${node.tagName}/${node.getAttribute("name")}`);
  });
}

test("malformed XML is reported", () => {
  assert.throws(() => parseXml("<manifest><application></manifest>"));
});

test("every XML file is well formed", () => {
  for (const file of listNativeFiles(/\.xml$/)) {
    assert.doesNotThrow(() => parseXml(readText(file)), file);
  }
});

test("every resource that an XML file names exists", () => {
  const resourceNames = listResourceNames();
  const references = listNativeFiles(/\.xml$/)
    .flatMap(file => readText(file).match(/(?<=@)[a-z]+\/[\w.]+/g) ?? [])
    .filter(reference => !LIBRARY_RESOURCE_PATTERN.test(reference));

  assert.ok(references.includes("style/BootTheme"));
  assert.deepEqual(
    references.filter(reference => !resourceNames.includes(reference)),
    [],
  );
});

test("the notification icon that the adapter names exists", () => {
  assert.ok(listResourceNames().includes("drawable/ic_notification"));
});

for (const [manifest, sourceDirectory] of [
  [APP_MANIFEST, "android/app/src/main/java/app/focusroutine"],
  [
    "modules/geofence/android/src/main/AndroidManifest.xml",
    "modules/geofence/android/src/main/java/app/focusroutine/geofence",
  ],
]) {
  test(`every class that ${manifest} names exists`, () => {
    const classNames = readText(manifest).match(/(?<=android:name="\.)\w+/g);

    for (const className of classNames) {
      assert.ok(existsSync(resolvePath(`${sourceDirectory}/${className}.kt`)), className);
    }
  });
}

test("the notification sounds equal those in assets/sounds", () => {
  for (const file of listFiles("assets/sounds")) {
    const copy = `${RESOURCE_DIRECTORY}/raw/${path.basename(file)}`;
    const isEqual = readFileSync(resolvePath(file)).equals(readFileSync(resolvePath(copy)));

    assert.ok(isEqual, `${copy} differs from ${file}: copy it again`);
  }
});

test("the manifest requests only the permissions that docs/phones.md explains", () => {
  const documentation = readText("../docs/phones.md");
  const permissionNames = listElements(APP_MANIFEST, "uses-permission")
    .filter(node => node.getAttribute("tools:node") !== "remove")
    .map(node => node.getAttribute("android:name").replace("android.permission.", ""));

  assert.deepEqual(
    permissionNames.filter(name => !documentation.includes(`\`${name}\``)),
    [],
  );
});

test("a release build allows no cleartext traffic", () => {
  assert.doesNotMatch(readText(APP_MANIFEST), /usesCleartextTraffic/);
});

test("no build type names the debug signing key", () => {
  assert.doesNotMatch(readText("android/app/build.gradle"), /signingConfigs\.debug/);
});
