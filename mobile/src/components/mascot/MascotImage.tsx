import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { clampMascotLevel } from "../../services/mascotStateMachine";
import { MASCOT_STILLS, type MascotImageMood } from "./mascotStills";

interface MascotImageProps {
  level: number;
  mood: MascotImageMood;
  size: number;
}

/** A still picture of Pip. It is decorative, so screen readers skip it. */
export function MascotImage({ level, mood, size }: MascotImageProps): ReactElement {
  return (
    <View aria-hidden>
      <Image
        testID="mascot-image"
        source={MASCOT_STILLS[clampMascotLevel(level)][mood]}
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    </View>
  );
}
