import type { ReactNode } from "react";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { FieldError } from "../../components/common/FieldError";
import { IconButton } from "../../components/common/IconButton";
import { LoadingState } from "../../components/common/LoadingState";
import { MascotBubble } from "../../components/common/MascotBubble";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { useDiscardGuard } from "../../components/common/useDiscardGuard";
import { GoalDraftWeeks } from "../../components/goals/GoalDraftWeeks";
import { GoalRequestForm } from "../../components/goals/GoalRequestForm";
import { formatCount } from "../../domain/format";
import { useGoalBreakdown } from "../../hooks/useGoalBreakdown";
import type { RootScreenProps } from "../../navigation/routes";

export function GoalBreakdownScreen({ navigation }: RootScreenProps<"GoalBreakdown">): ReactNode {
  const breakdown = useGoalBreakdown();
  const { preview, failure, isPending, generateTasks } = breakdown;
  const { discardDialog, allowRemoval } = useDiscardGuard(breakdown.hasInput);

  async function saveGoal(): Promise<void> {
    if (!(await breakdown.saveGoal())) return;
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  }

  const failureNotice = failure && (
    <Notice
      icon={failure.code === "offline" ? "cloud-offline" : "alert-circle"}
      title={failure.message}
      message={
        preview
          ? "Your draft is still here."
          : "Your goal is still here. You can also write the weeks yourself."
      }
    />
  );

  function renderContent(): ReactNode {
    if (isPending) {
      return (
        <LoadingState
          title="Finding small steps…"
          message="This takes a few seconds."
          onCancel={breakdown.cancelRequest}
        />
      );
    }
    if (!preview) {
      return (
        <>
          {failureNotice ?? (
            <MascotBubble
              title="What's the big thing?"
              message="I'll split it into small weekly tasks."
            />
          )}
          <GoalRequestForm control={breakdown.requestControl} onSubmit={generateTasks} />
          <Button label="Write the weeks myself" variant="text" onPress={breakdown.writeByHand} />
        </>
      );
    }
    return (
      <>
        {failureNotice}
        <MascotBubble
          mood={preview.isGenerated ? "celebrate" : "idle"}
          title={`${preview.title}, in ${formatCount(preview.weeks, "week")}`}
          message={
            preview.isGenerated
              ? "Here's a first draft. Change anything that feels too big."
              : "Start with something you could do in ten minutes."
          }
        />
        <GoalDraftWeeks control={breakdown.draftControl} weekCount={preview.weeks} />
      </>
    );
  }

  const footer = preview ? (
    <>
      <FieldError message={breakdown.saveError} />
      <ButtonRow growingIndex={1}>
        <Button
          label={preview.isGenerated ? "Try again" : "Ask the AI"}
          variant="secondary"
          onPress={generateTasks}
        />
        <Button label="Save" onPress={() => void saveGoal()} />
      </ButtonRow>
    </>
  ) : (
    <Button
      label={failure ? "Try again" : "Break it down"}
      icon="sparkles"
      variant="insight"
      onPress={generateTasks}
    />
  );
  const editButton = preview && !isPending && (
    <IconButton
      icon="options-outline"
      label="Change goal or weeks"
      onPress={breakdown.editRequest}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Break down goal" leadingButton="close" action={editButton} />}
      footer={!isPending && footer}>
      {renderContent()}
      {discardDialog}
    </Screen>
  );
}
