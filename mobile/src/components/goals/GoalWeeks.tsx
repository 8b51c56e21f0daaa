import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Goal } from "../../api/generated";
import { getTaskWeekIndex, inferGoalMonday } from "../../domain/goals";
import type { TaskItem } from "../../domain/tasks";
import { useCalendar } from "../../hooks/useCalendar";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { TaskList, type TaskSection } from "../plan/TaskList";
import { TaskProgress } from "../plan/TaskProgress";
import { GoalCard } from "./GoalCard";
import { WeekHeader } from "./WeekHeader";

interface GoalWeeksProps {
  goal: Goal;
  items: TaskItem[];
}

/** The goal's overall progress, then its tasks and progress by week. */
export function GoalWeeks({ goal, items }: GoalWeeksProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useCalendar();
  const doneCount = items.filter(item => item.task.done).length;

  function addTask(weekIndex: number): void {
    const tasks = items.map(item => item.task);
    const dueDate = inferGoalMonday(goal, tasks, weekIndex, timeZone);
    navigation.navigate("TaskEditor", { defaults: { goalId: goal.id, weekIndex, dueDate } });
  }

  function createWeekSection(weekIndex: number): TaskSection {
    const weekItems = items.filter(item => getTaskWeekIndex(goal, item.task) === weekIndex);
    const header = (
      <WeekHeader weekIndex={weekIndex}>
        <TaskProgress label={`Week ${weekIndex + 1} progress`} items={weekItems} color="insight" />
        {weekItems.length === 0 && (
          <AppText variant="caption" color="textSecondary">
            No tasks
          </AppText>
        )}
        <View style={styles.addButton}>
          <IconButton
            icon="add"
            label={`Add a task to week ${weekIndex + 1}`}
            isCompact
            onPress={() => addTask(weekIndex)}
          />
        </View>
      </WeekHeader>
    );
    return { key: `week-${weekIndex}`, header, items: weekItems, variant: "goal" };
  }

  const summary = (
    <>
      <GoalCard goal={goal} doneCount={doneCount} totalCount={items.length} />
      {doneCount < items.length && (
        <Button
          label="Time-attack this goal"
          icon="flash"
          variant="surface"
          isCompact
          onPress={() => navigation.navigate("TimeAttack", { goalId: goal.id })}
        />
      )}
    </>
  );
  const weekSections = Array.from({ length: goal.weeks }, (_, index) => createWeekSection(index));
  return <TaskList sections={[{ key: "summary", header: summary, items: [] }, ...weekSections]} />;
}

const styles = StyleSheet.create({
  addButton: { marginLeft: "auto", marginVertical: -spacing.xs },
});
