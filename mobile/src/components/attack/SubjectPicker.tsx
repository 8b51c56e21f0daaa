import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import type { AttackDraft } from "../../domain/attack";
import { useGoalSummaries } from "../../hooks/useGoals";
import { useCurrentItems } from "../../hooks/useTasks";
import type { AttackSubject } from "../../store/run";
import { FormTextField } from "../common/FormTextField";
import { IconButton } from "../common/IconButton";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

interface SubjectPickerProps {
  control: Control<AttackDraft>;
  subject: AttackSubject | null;
  onSelect(subject: AttackSubject | null): void;
}

const MAX_TASK_COUNT = 3;
const MAX_GOAL_COUNT = 1;

/** A few open tasks and goals. Any other starts its time-attack from the Plan tab. */
function useSuggestedSubjects(): AttackSubject[] {
  const { todayItems, weekItems } = useCurrentItems();
  const openTasks = [...todayItems, ...weekItems].filter(
    ({ task, stepCount }) => !task.done && !stepCount,
  );
  const openGoals = useGoalSummaries().filter(summary => summary.doneCount < summary.totalCount);
  return [
    ...openTasks.slice(0, MAX_TASK_COUNT).map(({ task }) => ({ title: task.title, task })),
    ...openGoals
      .slice(0, MAX_GOAL_COUNT)
      .map(({ goal }) => ({ title: goal.title, goalId: goal.id })),
  ];
}

/** The chosen task or goal, or else a title field with suggestions from the plan. */
export function SubjectPicker({ control, subject, onSelect }: SubjectPickerProps): ReactNode {
  const suggestions = useSuggestedSubjects();

  if (subject) {
    return (
      <RowGroup>
        <ListRow
          overline={subject.task ? "Task" : "Goal"}
          title={subject.title}
          leading={
            subject.task ? (
              <IconTile icon="checkbox-outline" />
            ) : (
              <IconTile icon="flag-outline" tone="insight" />
            )
          }
          trailing={
            <IconButton
              icon="close"
              label="Work on something else"
              variant="plain"
              onPress={() => onSelect(null)}
            />
          }
        />
      </RowGroup>
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="What to get done"
        placeholder="e.g. Clear the inbox"
        multiline
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map(suggestion => (
            <ListRow
              key={suggestion.task?.id ?? suggestion.goalId}
              title={suggestion.title}
              subtitle={suggestion.task ? "From your plan" : "One of your goals"}
              icon={suggestion.task ? "checkbox-outline" : "flag-outline"}
              trailingIcon="add"
              accessibilityLabel={`Work on ${suggestion.title}`}
              onPress={() => onSelect(suggestion)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
