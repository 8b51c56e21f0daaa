import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";

import { breakDownGoal } from "../api/generated";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import {
  type GoalDraft,
  goalDraftSchema,
  type GoalRequest,
  goalRequestSchema,
  parseBreakdown,
  resizeDraftTasks,
} from "../domain/goals";
import { createGoal } from "../store/goals";
import { type AiFailure, useAiRequest } from "./useAiRequest";
import { useAppDispatch } from "./useStore";

const DEFAULT_WEEK_COUNT = 4;

type Preview = GoalRequest & { isGenerated: boolean };

export interface GoalBreakdownFlow {
  requestControl: Control<GoalRequest>;
  draftControl: Control<GoalDraft>;
  /** The goal whose weeks are shown, or null while the goal itself is being entered. */
  preview: Preview | null;
  hasInput: boolean;
  isPending: boolean;
  failure: AiFailure | null;
  saveError: string | undefined;
  generateTasks(): void;
  cancelRequest(): void;
  writeByHand(): void;
  editRequest(): void;
  /** Resolves to whether the goal was stored. */
  saveGoal(): Promise<boolean>;
}

export function useGoalBreakdown(): GoalBreakdownFlow {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { device } = useServices();
  // One id for the flow, so that a double tap on Save creates one goal.
  const [goalId] = useState(() => device.generateId());
  const [preview, setPreview] = useState<Preview | null>(null);
  const requestForm = useForm<GoalRequest>({
    resolver: zodResolver(goalRequestSchema),
    defaultValues: { title: "", weeks: DEFAULT_WEEK_COUNT },
  });
  const draftForm = useForm<GoalDraft>({
    resolver: zodResolver(goalDraftSchema),
    defaultValues: { startsNextWeek: false, tasks: [] },
  });
  const aiRequest = useAiRequest(async (body: GoalRequest, options) => {
    const { data } = await breakDownGoal({ ...options, body });
    return parseBreakdown(data, body.weeks);
  });

  function showPreview(nextPreview: Preview, tasks: GoalDraft["tasks"]): void {
    draftForm.reset({ ...draftForm.getValues(), tasks });
    setPreview(nextPreview);
  }

  const generateTasks = requestForm.handleSubmit(async request => {
    const previousTasks = draftForm.getValues("tasks");
    const tasks = await aiRequest.sendRequest(request);
    if (!tasks) return;
    showPreview({ ...request, isGenerated: true }, tasks);
    if (previousTasks.every(task => task.title === "")) return;

    const restoreDraft = (): void =>
      showPreview(
        { ...request, isGenerated: true },
        resizeDraftTasks(previousTasks, request.weeks),
      );
    showSnackbar({ text: "Here's a new draft", action: { label: "Undo", onPress: restoreDraft } });
  });

  const writeByHand = requestForm.handleSubmit(request => {
    aiRequest.cancelRequest();
    const tasks = resizeDraftTasks(draftForm.getValues("tasks"), request.weeks);
    showPreview({ ...request, isGenerated: false }, tasks);
  });

  async function saveGoal(): Promise<boolean> {
    let isStored = false;
    await draftForm.handleSubmit(draft => {
      if (draft.tasks.every(task => task.title === "")) {
        draftForm.setError("root", { message: "Add at least one task" });
      } else if (preview) {
        isStored = dispatch(createGoal(goalId, { ...preview, ...draft }));
      }
    })();
    return isStored;
  }

  return {
    requestControl: requestForm.control,
    draftControl: draftForm.control,
    preview,
    hasInput: requestForm.formState.isDirty,
    isPending: aiRequest.isPending,
    failure: aiRequest.failure,
    saveError: draftForm.formState.errors.root?.message,
    generateTasks: () => void generateTasks(),
    cancelRequest: aiRequest.cancelRequest,
    writeByHand: () => void writeByHand(),
    editRequest: () => setPreview(null),
    saveGoal,
  };
}
