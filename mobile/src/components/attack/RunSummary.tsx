import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getRunElapsedMs, type Run } from "../../domain/blocks";
import { MINUTE_MS } from "../../domain/dates";
import { formatDuration } from "../../domain/format";
import { useLevel } from "../../hooks/useLevel";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTasks";
import { setTaskDone } from "../../store/tasks";
import { sizes, spacing } from "../../theme";
import { AddMediaButton } from "../album/AddMediaButton";
import { AppText } from "../common/AppText";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { CheckCircle } from "../common/CheckCircle";
import { SpringPressable } from "../common/SpringPressable";
import { StatTile } from "../common/StatTile";
import { Mascot } from "../mascot/Mascot";
import { BlockList } from "./BlockList";
import { RUN_LABELS } from "./runLabels";

function getHeadline(run: Run, doneCount: number): string {
  if (run.phase === "cancelled" || doneCount === 0) return "Showing up counts";
  if (run.kind === "routine") return "Routine complete";
  return doneCount === run.blocks.length ? "You beat the clock" : "You stayed with it";
}

function TaskCard({ taskId }: { taskId: string | null }): ReactNode {
  const dispatch = useAppDispatch();
  const task = useTask(taskId);
  if (!task) return null;

  return (
    <Card style={styles.taskCard}>
      <SpringPressable
        role="checkbox"
        aria-label={`Tick off ${task.title}`}
        aria-checked={task.done}
        pressedScale={0.985}
        onPress={() => dispatch(setTaskDone(task, !task.done))}
        style={styles.taskRow}>
        <CheckCircle isChecked={task.done} />
        <View style={styles.taskTexts}>
          <AppText variant="rowTitle">{task.done ? "Ticked off" : "Is it finished?"}</AppText>
          <AppText variant="caption" color="textSecondary">
            {task.done ? "It counts toward Pip's next level." : "Tap to tick it off your plan."}
          </AppText>
        </View>
      </SpringPressable>
      {task.done && <AddMediaButton variant="button" taskId={task.id} taskTitle={task.title} />}
    </Card>
  );
}

export function RunSummary({ run }: { run: Run }): ReactNode {
  const level = useLevel();
  const celebrationCount = useAppSelector(state => state.interface.celebrationCount);
  const doneCount = run.blocks.filter(block => block.state === "done").length;
  const elapsedMinutes = Math.round(getRunElapsedMs(run, run.countdown.changedAt) / MINUTE_MS);

  return (
    <>
      <View style={styles.hero}>
        <Mascot
          level={level}
          mood="idle"
          size={140}
          celebrationCount={celebrationCount}
          celebratesOnMount={run.phase === "finished"}
        />
        <AppText role="heading" variant="title" isCentered>
          {getHeadline(run, doneCount)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {run.title}
        </AppText>
      </View>
      <ButtonRow>
        <StatTile
          label="Time spent"
          value={elapsedMinutes > 0 ? formatDuration(elapsedMinutes) : "Under 1 min"}
        />
        {doneCount > 0 && (
          <StatTile
            label={`${RUN_LABELS[run.kind].block}s done`}
            value={`${doneCount} of ${run.blocks.length}`}
          />
        )}
      </ButtonRow>
      <TaskCard taskId={run.taskId} />
      <BlockList run={run} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", paddingBottom: spacing.sm },
  taskCard: { gap: spacing.sm, paddingVertical: spacing.md },
  taskRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  taskTexts: { flex: 1 },
});
