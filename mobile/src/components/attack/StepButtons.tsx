import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { extendBlock } from "../../domain/blocks";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useAppDispatch } from "../../hooks/useStore";
import { updateRun } from "../../store/run";
import { spacing } from "../../theme";
import { Button } from "../common/Button";

/** A routine's two secondary actions. They share one line at any text size. */
export function StepButtons({ onSkip }: { onSkip(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const guardPress = useDoubleTapGuard();
  return (
    <View style={styles.row}>
      <Button
        label="+1 min"
        variant="tonal"
        isCompact
        // Not guarded: quick taps add a minute each, as on a stepper.
        onPress={() => dispatch(updateRun(extendBlock))}
        style={styles.button}
      />
      <Button
        label="Skip"
        variant="secondary"
        isCompact
        onPress={guardPress(onSkip)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
