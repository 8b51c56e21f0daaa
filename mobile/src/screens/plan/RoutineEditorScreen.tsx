import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Button } from "../../components/common/Button";
import { FieldError } from "../../components/common/FieldError";
import { IconButton } from "../../components/common/IconButton";
import { MascotBubble } from "../../components/common/MascotBubble";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { useDiscardGuard } from "../../components/common/useDiscardGuard";
import { RoutineFields } from "../../components/routines/RoutineFields";
import { getEditorComment } from "../../components/routines/routineTexts";
import { TemplatePicker } from "../../components/routines/TemplatePicker";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import {
  type PlanRoutine,
  type RoutineDraft,
  routineDraftSchema,
  toRoutineDraft,
} from "../../domain/routines";
import { EMPTY_ROUTINE } from "../../domain/routineTemplates";
import { useCalendar } from "../../hooks/useCalendar";
import { useRoutine } from "../../hooks/useRoutines";
import { useAppDispatch } from "../../hooks/useStore";
import type { RootScreenProps } from "../../navigation/routes";
import { deleteRoutine, putRoutine, saveRoutine } from "../../store/routines";

export function RoutineEditorScreen({
  navigation,
  route,
}: RootScreenProps<"RoutineEditor">): ReactNode {
  const { routineId, draft: initialDraft } = route.params ?? {};
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { device } = useServices();
  const { uses24HourClock } = useCalendar();
  // One id for the screen, so that a double tap on Save creates one routine.
  const [id] = useState(() => routineId ?? device.generateId());
  const routine = useRoutine(id);
  const form = useForm<RoutineDraft>({
    resolver: zodResolver(routineDraftSchema),
    defaultValues: routine ? toRoutineDraft(routine) : { ...EMPTY_ROUTINE, ...initialDraft },
  });
  const { isDirty, errors } = form.formState;
  const [steps, startTime] = useWatch({ control: form.control, name: ["steps", "startTime"] });
  const { discardDialog, allowRemoval } = useDiscardGuard(isDirty);

  function closeEditor(): void {
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitRoutine = form.handleSubmit(draft => {
    if (!dispatch(saveRoutine(id, draft))) return;
    closeEditor();
    // Other tabs do not show the new routine.
    if (initialDraft) showSnackbar({ text: "Routine added to your plan" });
  });

  function removeRoutine(removedRoutine: PlanRoutine): void {
    if (!dispatch(deleteRoutine(id))) return;
    closeEditor();
    showSnackbar({
      text: "Routine deleted. Finished days stay.",
      action: { label: "Undo", onPress: () => dispatch(putRoutine(removedRoutine)) },
    });
  }

  function applyTemplate(template: RoutineDraft): void {
    const previousDraft = form.getValues();
    form.reset(template);
    if (!isDirty) return;
    const restoreDraft = (): void => form.reset(previousDraft, { keepDefaultValues: true });
    showSnackbar({ text: "Template applied", action: { label: "Undo", onPress: restoreDraft } });
  }

  const deleteButton = routineId && routine && (
    <IconButton
      icon="trash-outline"
      label="Delete routine"
      onPress={() => removeRoutine(routine)}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={routineId ? "Edit routine" : "New routine"}
          subtitle={routineId && "From today on"}
          leadingButton="close"
          action={deleteButton}
        />
      }
      footer={
        <>
          {/* The weekdays take no focus, so their own message may be scrolled out of view. */}
          {errors.weekdays && <FieldError message="This routine needs a day" />}
          <Button label="Save" onPress={() => void submitRoutine()} />
        </>
      }>
      <MascotBubble {...getEditorComment({ steps, startTime }, uses24HourClock)} />
      {!routineId && !initialDraft && <TemplatePicker onSelect={applyTemplate} />}
      <RoutineFields form={form} canPause={routineId !== undefined} />
      {discardDialog}
    </Screen>
  );
}
