import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, Keyboard, StyleSheet } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import {
  abortReplan,
  addExtraBlock,
  canAddExtraBlock,
  EXTRA_BLOCK_MINUTES,
  finishOutOfTime,
  missBlock,
} from "../../domain/attack";
import { cancelRun, getCurrentLabel, listPendingBlocks, type Run } from "../../domain/blocks";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import { useReplan } from "../../hooks/useReplan";
import { useActiveRun } from "../../hooks/useRun";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { endActiveBlock, type RunTransition, updateRun } from "../../store/run";
import { radius, spacing } from "../../theme";
import { useAddMediaFlow } from "../album/AddMediaContext";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { Sheet } from "../common/Sheet";
import { UserMascot } from "../common/UserMascot";
import { StepButtons } from "./StepButtons";

function getPromptTexts(run: Run): { title: string; message: string } {
  const [nextBlock] = listPendingBlocks(run);
  if (run.phase === "replanning") {
    return { title: "Reworking the rest…", message: "Take a breath. The clock is waiting." };
  }
  if (run.phase === "outOfTime") {
    return { title: "That's the time you planned", message: "What you did so far counts." };
  }
  if (run.kind === "routine") {
    const message = nextBlock ? `Next: ${nextBlock.label}` : "This is the last one.";
    return { title: "Time's up for this step", message };
  }
  const message = nextBlock ? "Not finished? Pip will rework the rest." : "This is the last one.";
  return { title: "Time's up for this block", message };
}

/** An answer that changes the plan or ends the run opens the run's screen, which shows the result. */
function PromptButtons({ run }: { run: Run }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const guardPress = useDoubleTapGuard();

  function answerWith(transition: RunTransition): void {
    if (dispatch(updateRun(transition))) navigation.navigate("Run");
  }

  function endBlock(state: "done" | "missed"): void {
    dispatch(endActiveBlock(state));
    if (listPendingBlocks(run).length === 0) navigation.navigate("Run");
  }

  if (run.phase === "replanning") {
    return (
      <Button
        label="Keep the plan I had"
        variant="secondary"
        onPress={guardPress(() => answerWith((current, now) => abortReplan(current, null, now)))}
      />
    );
  }
  if (run.phase === "outOfTime") {
    return (
      <ButtonRow>
        {canAddExtraBlock(run) && (
          <Button
            label={`Add ${EXTRA_BLOCK_MINUTES} min`}
            variant="secondary"
            onPress={guardPress(() => answerWith(addExtraBlock))}
          />
        )}
        <Button label="Finish" onPress={guardPress(() => answerWith(finishOutOfTime))} />
      </ButtonRow>
    );
  }
  const doneButton = <Button label="Done" onPress={guardPress(() => endBlock("done"))} />;
  return (
    <>
      {run.kind === "routine" ? (
        <>
          <StepButtons onSkip={() => endBlock("missed")} />
          {doneButton}
        </>
      ) : (
        <ButtonRow>
          <Button
            label="Not yet"
            variant="secondary"
            onPress={guardPress(() => answerWith(missBlock))}
          />
          {doneButton}
        </ButtonRow>
      )}
      <Button
        label="Stop here"
        variant="plain"
        onPress={guardPress(() => answerWith(cancelRun))}
        style={styles.stopButton}
      />
    </>
  );
}

/** Mounted once above all screens, so that the end of a block reaches the user on any of them. */
export function RunPrompt(): ReactNode {
  const { colors } = useTheme();
  const run = useActiveRun();
  const isAlarmPlaying = useAppSelector(state => state.run.isAlarmPlaying);
  useReplan(run);
  useKeepAwake(isAlarmPlaying || run?.phase === "replanning" || run?.countdown.isPaused === false);

  // iOS does not present a modal over the system camera or photo picker.
  const isAddingMedia = useAddMediaFlow().isActive;
  const isVisible = run !== null && run.phase !== "running" && !isAddingMedia;
  // The sheet keeps its content while it slides out.
  const [shownRun, setShownRun] = useState<Run | null>(null);
  if (isVisible && run !== shownRun) setShownRun(run);

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!shownRun) return null;
  const { title, message } = getPromptTexts(shownRun);
  const isReplanning = shownRun.phase === "replanning";
  return (
    <Sheet
      isVisible={isVisible}
      isDeferrable
      title={title}
      mascot={<UserMascot mood={isReplanning ? "focus" : "idle"} />}
      footer={<PromptButtons run={shownRun} />}>
      {shownRun.phase === "asking" && (
        <Card tone="break" style={styles.label}>
          <AppText variant="rowTitle" isCentered>
            {getCurrentLabel(shownRun)}
          </AppText>
        </Card>
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {message}
      </AppText>
      {isReplanning && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: "center", paddingVertical: spacing.sm, borderRadius: radius.field },
  stopButton: { marginVertical: -spacing.sm },
});
