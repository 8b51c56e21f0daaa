import { useState, type ReactNode } from "react";

import type { PlanTask } from "../../domain/tasks";
import type { Timer } from "../../domain/timer";
import { useLastSession } from "../../hooks/useLastSession";
import { useTask } from "../../hooks/useTasks";
import { IconButton } from "../common/IconButton";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { SessionTaskRow } from "./SessionTaskRow";
import { TaskPickerSheet } from "./TaskPickerSheet";

interface FocusTaskProps {
  timer: Timer;
  nextTask: PlanTask | null;
  onPick(taskId: string | null): void;
}

const TITLE_LINE_COUNT = 2;

/** The task of the running session, the offer to tick it afterwards, and the next session's. */
export function FocusTask({ timer, nextTask, onPick }: FocusTaskProps): ReactNode {
  const lastSession = useLastSession();
  const sessionTask = useTask(timer.phase === "idle" ? lastSession?.taskId : timer.taskId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);
  const tile = <IconTile icon="checkbox-outline" />;

  if (timer.phase !== "idle") {
    if (!sessionTask) return null;
    return (
      <RowGroup>
        {timer.phase === "break" ? (
          <SessionTaskRow task={sessionTask} />
        ) : (
          <ListRow
            leading={tile}
            overline="Working on"
            title={sessionTask.title}
            titleLineCount={TITLE_LINE_COUNT}
          />
        )}
      </RowGroup>
    );
  }

  const isTaskContinued = sessionTask !== null && sessionTask.id === nextTask?.id;
  const pickerButton = (
    <IconButton
      icon="chevron-down"
      label="Pick another task"
      variant="plain"
      onPress={openPicker}
    />
  );

  return (
    <>
      <RowGroup>
        {sessionTask && (
          <SessionTaskRow task={sessionTask} trailing={isTaskContinued && pickerButton} />
        )}
        {!isTaskContinued && (
          <ListRow
            leading={tile}
            overline={nextTask ? "Up next" : "Optional"}
            title={nextTask?.title ?? "Pick a task"}
            titleLineCount={TITLE_LINE_COUNT}
            trailingIcon="chevron-down"
            onPress={openPicker}
          />
        )}
      </RowGroup>
      <TaskPickerSheet
        isVisible={isPickerVisible}
        selectedId={nextTask?.id ?? null}
        onPick={onPick}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
