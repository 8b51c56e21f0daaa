import "@shopify/flash-list/jestSetup";
import "@shopify/react-native-skia/jestSetup";
import "react-native-gesture-handler/jestSetup";

import { setUpTests } from "react-native-reanimated";

import { installIdleCallbacks } from "./idleCallbacks";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

setUpTests();
installIdleCallbacks();
