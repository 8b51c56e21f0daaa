import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { Button } from "../../components/common/Button";
import { DatePickerSheet } from "../../components/common/DatePickerSheet";
import { FormTextField } from "../../components/common/FormTextField";
import { IconButton } from "../../components/common/IconButton";
import { ListRow } from "../../components/common/ListRow";
import { NotificationPermissionNotice } from "../../components/common/NotificationPermissionNotice";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { Switch } from "../../components/common/Switch";
import { useDiscardGuard } from "../../components/common/useDiscardGuard";
import { EstimateRow } from "../../components/plan/EstimateRow";
import { TimeRow } from "../../components/plan/TimeRow";
import { ValueRow } from "../../components/plan/ValueRow";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { formatRelativeDate } from "../../domain/format";
import { type TaskDraft, taskDraftSchema, toTaskDraft } from "../../domain/tasks";
import { useCalendar } from "../../hooks/useCalendar";
import { useAppDispatch } from "../../hooks/useStore";
import { useTaskActions } from "../../hooks/useTaskActions";
import type { RootScreenProps } from "../../navigation/routes";
import { createTask, updateTasks } from "../../store/tasks";

const MARK_DIRTY = { shouldDirty: true };

export function TaskEditorScreen({ navigation, route }: RootScreenProps<"TaskEditor">): ReactNode {
  const { task, defaults } = route.params ?? {};
  const dispatch = useAppDispatch();
  const { removeTask } = useTaskActions();
  const { device } = useServices();
  const { today } = useCalendar();
  const showSnackbar = useShowSnackbar();
  const initialDate = task?.dueDate ?? defaults?.dueDate ?? today;
  // One id for the screen, so that a double tap on Save creates one task.
  const [newTaskId] = useState(() => device.generateId());
  const [isDatePickerVisible, setIsDatePickerVisible] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm<TaskDraft>({
    resolver: zodResolver(taskDraftSchema),
    defaultValues: toTaskDraft(task ?? { title: "", dueDate: initialDate }),
  });
  const [dueDate, scheduledTime, estimatedMinutes, notifyAtTime] = useWatch({
    control,
    name: ["dueDate", "scheduledTime", "estimatedMinutes", "notifyAtTime"],
  });
  const { discardDialog, allowRemoval } = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  }

  const saveTask = handleSubmit(draft => {
    const fields = { ...draft, notifyAtTime: draft.notifyAtTime && draft.scheduledTime !== null };
    const save = task
      ? updateTasks([task], fields)
      : createTask({ ...defaults, ...fields, id: newTaskId });
    if (!dispatch(save)) return;
    closeEditor();
    // The list that the user returns to may not show another day.
    if (draft.dueDate !== initialDate) {
      showSnackbar({ text: `Planned for ${formatRelativeDate(draft.dueDate, today)}` });
    }
  });

  function openDatePicker(): void {
    Keyboard.dismiss();
    setIsDatePickerVisible(true);
  }

  const deleteButton = task && !task.routineId && (
    <IconButton
      icon="trash-outline"
      label="Delete task"
      onPress={() => {
        removeTask(task);
        closeEditor();
      }}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={task ? "Edit task" : "New task"}
          subtitle={task?.routineId ? "Only this day changes" : undefined}
          leadingButton="close"
          action={deleteButton}
        />
      }
      footer={<Button label="Save" onPress={() => void saveTask()} />}>
      <FormTextField
        control={control}
        name="title"
        label="Task"
        placeholder="What's one small step?"
        multiline
        autoFocus={!task}
        onSubmitEditing={() => void saveTask()}
      />
      <RowGroup>
        <ValueRow
          label="Day"
          icon="calendar-outline"
          value={formatRelativeDate(dueDate, today)}
          onPress={openDatePicker}
        />
        <TimeRow
          label="Time"
          icon="time-outline"
          time={scheduledTime}
          onChange={time => setValue("scheduledTime", time, MARK_DIRTY)}
        />
        {scheduledTime !== null && (
          <ListRow
            title="Notify me then"
            icon="notifications-outline"
            trailing={
              <Switch
                label="Notify me then"
                isOn={notifyAtTime}
                onChange={isOn => setValue("notifyAtTime", isOn, MARK_DIRTY)}
              />
            }
          />
        )}
        <EstimateRow
          minutes={estimatedMinutes}
          onChange={minutes => setValue("estimatedMinutes", minutes, MARK_DIRTY)}
        />
      </RowGroup>
      <NotificationPermissionNotice
        isNeeded={notifyAtTime && scheduledTime !== null}
        reason="Pip can tell you when it's time for this task."
        consequence="The task stays in your plan, but you won't be notified."
      />
      <DatePickerSheet
        isVisible={isDatePickerVisible}
        date={dueDate}
        onSelect={date => setValue("dueDate", date, MARK_DIRTY)}
        onClose={() => setIsDatePickerVisible(false)}
      />
      {discardDialog}
    </Screen>
  );
}
