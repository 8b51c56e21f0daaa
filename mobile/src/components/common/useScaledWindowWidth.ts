import { useWindowDimensions } from "react-native";

/** The window's width divided by the font scale, which says how much text fits on a line. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
