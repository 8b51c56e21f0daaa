import type { ReactNode } from "react";

import { useLevel } from "../../hooks/useLevel";
import { MascotImage } from "../mascot/MascotImage";
import type { MascotImageMood } from "../mascot/mascotStills";

interface UserMascotProps {
  mood?: MascotImageMood;
  size?: number;
}

/** A still picture of Pip at the user's level. */
export function UserMascot({ mood = "idle", size = 104 }: UserMascotProps): ReactNode {
  const level = useLevel();
  return <MascotImage level={level} mood={mood} size={size} />;
}
