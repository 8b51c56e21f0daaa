import { createElement } from "react";
import { View } from "react-native";

import type { NativeViews } from "../../src/services/nativeViews";

/** The animation never reports a first frame, so the still image of the mascot stays. */
export const fakeNativeViews: NativeViews = {
  MascotAnimation: () => null,
  VideoPlayer: props => createElement(View, { ...props, testID: "video-player" }),
};
