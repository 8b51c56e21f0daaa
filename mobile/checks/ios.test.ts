import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import plist from "@expo/plist";
import xcode from "xcode";

import { parseXml } from "./parseXml";
import { listFiles, listNativeFiles, readText, resolvePath } from "./projectFiles";

const PROJECT_FILE = "ios/FocusRoutine.xcodeproj/project.pbxproj";
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

const { objects } = xcode.project(resolvePath(PROJECT_FILE)).parseSync().hash.project;
const infoPlist = plist.parse(readText("ios/FocusRoutine/Info.plist"));

/** The parser stores each object's comment as a string beside it. */
function listObjects(type) {
  return Object.values(objects[type]).filter(value => typeof value === "object");
}

function getFilePath(fileReference) {
  return path.posix.join("ios", fileReference.path.replaceAll('"', ""));
}

function listBuildPhaseFiles(type) {
  return listObjects(type)
    .flatMap(phase => phase.files)
    .map(({ value }) => getFilePath(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]));
}

test("every property list, storyboard and scheme is well formed", () => {
  for (const file of listNativeFiles(/\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/)) {
    assert.doesNotThrow(() => parseXml(readText(file)), file);
  }
});

test("every object that the project and its scheme name is defined", () => {
  const definedIds = Object.values(objects).flatMap(Object.keys);
  const namedIds = listNativeFiles(/\.(pbxproj|xcscheme)$/).flatMap(file =>
    readText(file).match(OBJECT_ID_PATTERN),
  );

  assert.deepEqual(
    namedIds.filter(id => !definedIds.includes(id)),
    [],
  );
});

test("every source file that the project names exists", () => {
  // `pod install` adds references to files that it generates.
  const files = listObjects("PBXFileReference")
    .filter(
      ({ sourceTree, path: filePath }) => sourceTree === '"<group>"' && !/Pods/.test(filePath),
    )
    .map(getFilePath);

  assert.notEqual(files.length, 0);
  assert.deepEqual(
    files.filter(file => !existsSync(resolvePath(file))),
    [],
  );
});

test("the sounds, the launch screen and the privacy manifest are copied into the app", () => {
  const resources = listBuildPhaseFiles("PBXResourcesBuildPhase");
  const expectedFiles = [
    ...listFiles("assets/sounds"),
    `ios/FocusRoutine/${infoPlist.UILaunchStoryboardName}.storyboard`,
    "ios/FocusRoutine/PrivacyInfo.xcprivacy",
  ];

  assert.deepEqual(
    expectedFiles.filter(file => !resources.includes(file)),
    [],
  );
});

test("every image that the asset catalog names exists", () => {
  for (const file of listNativeFiles(/\.(imageset|appiconset)\/Contents\.json$/)) {
    for (const { filename } of JSON.parse(readText(file)).images) {
      assert.ok(existsSync(resolvePath(path.join(path.dirname(file), filename))), filename);
    }
  }
});

test("the launch screen's image and color are in the asset catalog", () => {
  const storyboard = parseXml(readText("ios/FocusRoutine/BootSplash.storyboard"));
  const getName = tagName => storyboard.getElementsByTagName(tagName)[0].getAttribute("name");
  const catalog = resolvePath("ios/FocusRoutine/Images.xcassets");

  assert.ok(existsSync(`${catalog}/${getName("image")}.imageset`));
  assert.ok(existsSync(`${catalog}/${getName("namedColor")}.colorset`));
});

// iOS terminates an app that requests one of these without its text.
for (const key of [
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
]) {
  test(`Info.plist has ${key}`, () => assert.ok(infoPlist[key]));
}

test("Info.plist has the keys that the Podfile's permission handlers require", () => {
  const [, handlerNames] = readText("ios/Podfile").match(/setup_permissions\(%w\[(.+)\]\)/);
  const packageDirectory = path.dirname(require.resolve("react-native-permissions/package.json"));
  const requiredKeys = handlerNames.split(" ").flatMap(name => {
    const sourcePath = path.join(packageDirectory, `ios/${name}/RNPermissionHandler${name}.mm`);
    return readFileSync(sourcePath, "utf8").match(/NS\w+UsageDescription\w*/g) ?? [];
  });

  assert.ok(requiredKeys.includes("NSCameraUsageDescription"));
  assert.deepEqual(
    requiredKeys.filter(key => !infoPlist[key]),
    [],
  );
});

test("the app is entitled to time-sensitive notifications", () => {
  const entitlements = plist.parse(readText("ios/FocusRoutine/FocusRoutine.entitlements"));

  assert.equal(entitlements["com.apple.developer.usernotifications.time-sensitive"], true);
});
