import type { ReactNode } from "react";

import { BlockList } from "../../components/attack/BlockList";
import { NextStepCard } from "../../components/attack/NextStepCard";
import { ReplanNotice } from "../../components/attack/ReplanNotice";
import { RunControls } from "../../components/attack/RunControls";
import { RunDial } from "../../components/attack/RunDial";
import { RUN_LABELS } from "../../components/attack/runLabels";
import { RunSummary } from "../../components/attack/RunSummary";
import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { IconButton } from "../../components/common/IconButton";
import { NotificationPermissionNotice } from "../../components/common/NotificationPermissionNotice";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { cancelRun, isRunActive } from "../../domain/blocks";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { RootScreenProps } from "../../navigation/routes";
import { undoRunCancellation, updateRun } from "../../store/run";

/** Leaving the screen does not stop the run: the Focus tab leads back to it. */
export function RunScreen({ navigation }: RootScreenProps<"Run">): ReactNode {
  const dispatch = useAppDispatch();
  const guardPress = useDoubleTapGuard();
  const run = useAppSelector(state => state.run.current);
  if (!run) return null;
  const { name } = RUN_LABELS[run.kind];

  if (!isRunActive(run)) {
    return (
      <Screen
        key="summary"
        header={<StackHeader title={name} leadingButton="close" />}
        footer={
          <ButtonRow>
            {run.phase === "cancelled" && (
              <Button
                label="Keep going"
                variant="secondary"
                onPress={guardPress(() => dispatch(undoRunCancellation()))}
              />
            )}
            <Button label="All done" onPress={guardPress(() => navigation.goBack())} />
          </ButtonRow>
        }>
        <RunSummary run={run} />
      </Screen>
    );
  }

  const stopButton = (
    <IconButton
      icon="stop"
      label={`Stop ${name.toLowerCase()}`}
      onPress={() => dispatch(updateRun(cancelRun))}
    />
  );
  return (
    <Screen
      header={<StackHeader title={name} leadingButton="minimize" action={stopButton} />}
      footer={<RunControls run={run} />}>
      <RunDial run={run} isCompact={run.kind === "attack"} />
      <ReplanNotice run={run} />
      <NotificationPermissionNotice
        isNeeded
        reason="Pip can ring when time is up, even with your phone locked."
        consequence="The clock keeps running, but the alarm only rings while the app is open."
      />
      {run.kind === "attack" ? <BlockList run={run} /> : <NextStepCard run={run} />}
    </Screen>
  );
}
