import { Fragment, useRef, type ReactNode } from "react";
import { type Control, useController, useFieldArray } from "react-hook-form";
import { StyleSheet, type TextInput, View } from "react-native";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { formatDate } from "../../domain/format";
import { getGoalMonday, type GoalDraft } from "../../domain/goals";
import { useCalendar } from "../../hooks/useCalendar";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { Switch } from "../common/Switch";
import { AddRow } from "../plan/AddRow";
import { EditableText } from "../common/EditableText";
import { WeekHeader } from "./WeekHeader";

interface DraftTaskRowProps {
  control: Control<GoalDraft>;
  index: number;
  /** The accessible name of the input. */
  label: string;
  onRemove(title: string): void;
}

function DraftTaskRow({ control, index, label, onRemove }: DraftTaskRowProps): ReactNode {
  const { field, fieldState } = useController({ control, name: `tasks.${index}.title` });
  const input = useRef<TextInput>(null);
  const name = field.value || label;

  return (
    <View style={[styles.task, fieldState.error && styles.invalidTask]}>
      <View style={styles.row}>
        <EditableText
          ref={instance => {
            input.current = instance;
            field.ref(instance);
          }}
          aria-label={label}
          placeholder="Type a step…"
          value={field.value}
          onChangeText={field.onChange}
        />
        <View style={styles.buttons}>
          <IconButton
            icon="pencil-outline"
            label={`Edit ${name}`}
            variant="plain"
            onPress={() => input.current?.focus()}
          />
          <IconButton
            icon="trash-outline"
            label={`Delete ${name}`}
            variant="plain"
            onPress={() => onRemove(field.value)}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

interface GoalDraftWeeksProps {
  control: Control<GoalDraft>;
  weekCount: number;
}

export function GoalDraftWeeks({ control, weekCount }: GoalDraftWeeksProps): ReactNode {
  const { today } = useCalendar();
  const showSnackbar = useShowSnackbar();
  const { fields, append, insert, remove } = useFieldArray({ control, name: "tasks" });
  const { field: startsNextWeek } = useController({ control, name: "startsNextWeek" });
  const tasks = fields.map((task, index) => ({ ...task, index }));

  function removeTask(index: number, task: GoalDraft["tasks"][number]): void {
    remove(index);
    if (task.title.trim() === "") return;
    const restoreTask = (): void => insert(index, task, { shouldFocus: false });
    showSnackbar({ text: "Task removed", action: { label: "Undo", onPress: restoreTask } });
  }

  function renderWeek(weekIndex: number): ReactNode {
    const monday = getGoalMonday(today, startsNextWeek.value, weekIndex);
    return (
      <Fragment key={weekIndex}>
        <WeekHeader weekIndex={weekIndex}>
          <AppText variant="caption" color="textSecondary">
            {`from ${formatDate(monday, "dddd D MMMM")}`}
          </AppText>
        </WeekHeader>
        <RowGroup>
          {tasks
            .filter(task => task.weekIndex === weekIndex)
            .map(({ id, index }, position) => (
              <DraftTaskRow
                key={id}
                control={control}
                index={index}
                label={`Week ${weekIndex + 1}, task ${position + 1}`}
                onRemove={title => removeTask(index, { weekIndex, title })}
              />
            ))}
          <AddRow
            title="Add a task"
            accessibilityLabel={`Add a task to week ${weekIndex + 1}`}
            onPress={() =>
              append({ weekIndex, title: "" }, { focusName: `tasks.${fields.length}.title` })
            }
          />
        </RowGroup>
      </Fragment>
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title="Start next week"
          trailing={
            <Switch
              label="Start next week"
              isOn={startsNextWeek.value}
              onChange={startsNextWeek.onChange}
            />
          }
        />
      </RowGroup>
      {Array.from({ length: weekCount }, (_, weekIndex) => renderWeek(weekIndex))}
    </>
  );
}

const styles = StyleSheet.create({
  task: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  invalidTask: { paddingBottom: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  buttons: { flexDirection: "row", marginLeft: "auto" },
});
