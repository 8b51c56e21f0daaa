import { useWindowDimensions } from "react-native";

/** The window's width divided by the font scale, which says how much text fits on a line. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

const MIN_REGULAR_WIDTH = 220;

/** True with large text on a narrow phone, where decorations give their width to the words. */
export function useIsCompactWidth(): boolean {
  return useScaledWindowWidth() < MIN_REGULAR_WIDTH;
}
