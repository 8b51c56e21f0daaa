import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface PaneProps {
  isShown: boolean;
  children: ReactNode;
}

/** Fills its parent. Hidden content keeps its layout, state and scroll position. */
export function Pane({ isShown, children }: PaneProps): ReactNode {
  return (
    // A flattened pane would have its native views removed and inserted again at each switch.
    <View
      collapsable={false}
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none", zIndex: -1 },
});
