import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import { listDependencyNames, listNativeFiles, readText, runExpoScript } from "./projectFiles";

function hasNativeCode(packageName, platform) {
  return require.resolve
    .paths(packageName)
    .some(directory => existsSync(path.join(directory, packageName, platform)));
}

function runAutolinking(command, platform) {
  return JSON.parse(runExpoScript("autolinking", [command, "--platform", platform, "--json"]));
}

function isClassDeclared(className, filePattern) {
  return listNativeFiles(filePattern).some(file => readText(file).includes(`class ${className}`));
}

for (const platform of ["android", "ios"]) {
  describe(platform, () => {
    const { modules } = runAutolinking("resolve", platform === "ios" ? "apple" : platform);
    const { dependencies } = runAutolinking("react-native-config", platform);
    const linkedNames = [...modules.map(entry => entry.packageName), ...Object.keys(dependencies)];

    test("every dependency with native code is linked", () => {
      const nativeNames = listDependencyNames().filter(name => hasNativeCode(name, platform));

      assert.ok(nativeNames.includes("@notifee/react-native"));
      assert.deepEqual(
        nativeNames.filter(name => !linkedNames.includes(name)),
        [],
      );
    });

    test("the geofence module is linked", () => {
      assert.ok(linkedNames.includes("geofence"));
    });
  });
}

test("the classes that the geofence module registers exist", () => {
  const { android, apple } = JSON.parse(readText("modules/geofence/expo-module.config.json"));

  for (const qualifiedName of android.modules) {
    assert.ok(isClassDeclared(qualifiedName.split(".").at(-1), /\.kt$/), qualifiedName);
  }
  for (const className of [...apple.modules, ...apple.appDelegateSubscribers]) {
    assert.ok(isClassDeclared(className, /\.swift$/), className);
  }
});

test("Notifee is pinned to the version whose native internals the geofence module uses", () => {
  const { dependencies } = JSON.parse(readText("package.json"));

  assert.equal(dependencies["@notifee/react-native"], "9.1.8");
});
