import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PlanTask } from "../../domain/tasks";
import { useTaskActions } from "../../hooks/useTaskActions";
import { spacing } from "../../theme";
import { TaskCheckbox } from "../plan/TaskCheckbox";

interface SessionTaskRowProps {
  task: PlanTask;
  trailing?: ReactNode;
}

/** Offers to tick the task of the session that has just ended. */
export function SessionTaskRow({ task, trailing }: SessionTaskRowProps): ReactNode {
  const { checkTask } = useTaskActions();

  return (
    <View style={styles.row}>
      <TaskCheckbox
        task={task}
        caption="Finished? Tick it off."
        titleLineCount={2}
        onChange={isDone => checkTask(task, isDone)}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
