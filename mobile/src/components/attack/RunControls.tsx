import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  listPendingBlocks,
  reopenPreviousBlock,
  type Run,
  setRunPaused,
} from "../../domain/blocks";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useAppDispatch } from "../../hooks/useStore";
import { endActiveBlock, updateRun } from "../../store/run";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { RUN_LABELS } from "./runLabels";
import { StepButtons } from "./StepButtons";

export function RunControls({ run }: { run: Run }): ReactNode {
  const dispatch = useAppDispatch();
  const guardPress = useDoubleTapGuard();
  const isPaused = run.phase === "running" && run.countdown.isPaused;

  return (
    <>
      {run.kind === "routine" && <StepButtons onSkip={() => dispatch(endActiveBlock("missed"))} />}
      <View style={styles.row}>
        <Button
          label="Undo"
          accessibilityLabel={`Undo: back to the previous ${RUN_LABELS[run.kind].block.toLowerCase()}`}
          variant="secondary"
          isDisabled={!run.previousCountdown}
          onPress={guardPress(() => dispatch(updateRun(reopenPreviousBlock)))}
          style={styles.undoButton}
        />
        <Button
          label={listPendingBlocks(run).length > 0 ? "Done" : "Finish"}
          onPress={guardPress(() => dispatch(endActiveBlock("done")))}
          style={styles.mainButton}
        />
        <IconButton
          icon={isPaused ? "play" : "pause"}
          label={isPaused ? "Resume" : "Pause"}
          variant={isPaused ? "break" : "secondary"}
          onPress={guardPress(() =>
            dispatch(updateRun((current, now) => setRunPaused(current, !isPaused, now))),
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  undoButton: { paddingHorizontal: spacing.lg },
  mainButton: { flex: 1, paddingHorizontal: spacing.xs },
});
