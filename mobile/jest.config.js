// These packages publish only ES modules or untranspiled source.
const untranspiledPackages = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@shopify",
  "@notifee",
  "rive-react-native",
  "@reduxjs",
  "react-redux",
  "immer",
  "uuid",
];

const reactNativeProject = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  transform: { "\\.riv$": "jest-expo/src/preset/assetFileTransformer.js" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiledPackages.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** Three projects, so that a test loads only as much of the platform as it needs. */
module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: "domain",
      testEnvironment: "node",
      testMatch: ["<rootDir>/(src/domain|scripts)/**/*.test.ts"],
    },
    {
      ...reactNativeProject,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/(src|dev|modules)/**/*.test.ts", "<rootDir>/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/domain/"],
    },
    {
      ...reactNativeProject,
      displayName: "ui",
      testEnvironment: "@shopify/react-native-skia/jestEnv.js",
      testMatch: ["<rootDir>/(src|dev)/**/*.test.tsx"],
      setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpJest.ts"],
    },
  ],
};
