import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import type { QueuedUpload } from "../../domain/albumMedia";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { MediaSource } from "../../services/mediaPicker";
import { addMedia, type AddMediaProblem } from "../../store/album";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { AddMediaContext, type AddMediaFlow, type MediaTask } from "./AddMediaContext";
import { MediaSourceSheet } from "./MediaSourceSheet";
import { KIND_LABELS, PROBLEM_TEXTS } from "./mediaTexts";

type Step = "idle" | "choosing" | "importing" | "explaining";

/** Hosts the sheets of every `AddMediaButton`, so that the flow outlives a recycled list row. */
export function AddMediaProvider({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const { haptics, permissions } = useServices();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const [step, setStep] = useState<Step>("idle");
  // These outlast their step, since a sheet keeps its text while it slides out.
  const [task, setTask] = useState<MediaTask>({ taskId: "", taskTitle: "" });
  const [source, setSource] = useState<MediaSource>("library");
  const [problem, setProblem] = useState<AddMediaProblem>("unreadable");

  const flow = useMemo<AddMediaFlow>(
    () => ({
      isActive: step !== "idle",
      importingTaskId: step === "importing" ? task.taskId : null,
      start(startedTask) {
        if (step !== "idle") return;
        setTask(startedTask);
        setStep("choosing");
      },
    }),
    [step, task],
  );

  function announceUpload({ id, kind, takenAt }: QueuedUpload): void {
    haptics.playHaptic("success");
    showSnackbar({
      text: isOnline
        ? `${KIND_LABELS[kind]} added to your album`
        : `You're offline. Your ${kind} is in the album and will upload later.`,
      action: { label: "View", onPress: () => navigation.navigate("AlbumViewer", { id, takenAt }) },
    });
  }

  // iOS cannot present the picker until the sheet has left the screen.
  async function importAfterDismissal(): Promise<void> {
    if (step !== "importing") return;
    const result = await dispatch(addMedia(task.taskId, source));
    if (result.status === "added") announceUpload(result.upload);
    if (result.status === "failed") setProblem(result.problem);
    setStep(result.status === "failed" ? "explaining" : "idle");
  }

  function chooseSource(chosenSource: MediaSource): void {
    setSource(chosenSource);
    setStep("importing");
  }

  function openSettings(): void {
    setStep("idle");
    void permissions.openSettings("camera");
  }

  const needsSettings = problem === "permissionDenied";
  return (
    <AddMediaContext value={flow}>
      {children}
      <MediaSourceSheet
        isVisible={step === "choosing"}
        taskTitle={task.taskTitle}
        onChoose={chooseSource}
        onClose={() => setStep("idle")}
        onDismissed={() => void importAfterDismissal()}
      />
      <ConfirmDialog
        {...PROBLEM_TEXTS[problem]}
        isVisible={step === "explaining"}
        cancelLabel="Not now"
        confirmLabel={needsSettings ? "Open settings" : "Choose again"}
        onConfirm={needsSettings ? openSettings : () => setStep("choosing")}
        onCancel={() => setStep("idle")}
      />
    </AddMediaContext>
  );
}
