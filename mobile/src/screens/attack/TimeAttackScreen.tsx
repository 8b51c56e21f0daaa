import { useState, type ReactNode } from "react";

import { AttackLengthFields } from "../../components/attack/AttackLengthFields";
import { BlockReview } from "../../components/attack/BlockReview";
import { BusyClockNotice } from "../../components/attack/BusyClockNotice";
import { SubjectPicker } from "../../components/attack/SubjectPicker";
import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { ConfirmDialog } from "../../components/common/ConfirmDialog";
import { LoadingState } from "../../components/common/LoadingState";
import { MascotBubble } from "../../components/common/MascotBubble";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { useDiscardGuard } from "../../components/common/useDiscardGuard";
import { useAttackSetup } from "../../hooks/useAttackSetup";
import { useAttackSubject } from "../../hooks/useRun";
import type { RootScreenProps } from "../../navigation/routes";

type ReplacingAction = "editDraft" | "requestBlocks";

export function TimeAttackScreen({ navigation, route }: RootScreenProps<"TimeAttack">): ReactNode {
  const setup = useAttackSetup(useAttackSubject(route.params));
  const { reviewedDraft, failure, isPending } = setup;
  const { discardDialog, allowRemoval } = useDiscardGuard(setup.hasTypedText);
  const [isStarting, setIsStarting] = useState(false);
  const [unconfirmedAction, setUnconfirmedAction] = useState<ReplacingAction | null>(null);

  /** Both actions replace the blocks, so they ask first when one was renamed. */
  function replaceBlocks(action: ReplacingAction): void {
    if (setup.isBlockRenamed) setUnconfirmedAction(action);
    else setup[action]();
  }

  function confirmAction(): void {
    if (unconfirmedAction) setup[unconfirmedAction]();
    setUnconfirmedAction(null);
  }

  async function startRun(): Promise<void> {
    setIsStarting(true);
    if (!(await setup.startRun())) return setIsStarting(false);
    allowRemoval();
    navigation.replace("Run");
  }

  function renderContent(): ReactNode {
    if (isPending) {
      return (
        <LoadingState
          title="Cutting it into blocks…"
          message="This takes a few seconds."
          onCancel={setup.cancelRequest}
        />
      );
    }
    if (!reviewedDraft) {
      return (
        <>
          <MascotBubble
            mood="focus"
            title="Let's beat the clock"
            message="I'll cut it into short blocks and ring after each one."
          />
          <SubjectPicker
            control={setup.draftControl}
            subject={setup.subject}
            onSelect={setup.selectSubject}
          />
          <AttackLengthFields control={setup.draftControl} />
        </>
      );
    }
    return (
      <>
        <MascotBubble title={reviewedDraft.title} message="Tap a block to rename it." />
        {failure && (
          <Notice
            icon={failure.code === "offline" ? "cloud-offline" : "alert-circle"}
            title={failure.message}
            message="Here are equal blocks instead."
            action={{ label: "Try again", onPress: () => replaceBlocks("requestBlocks") }}
          />
        )}
        <BlockReview control={setup.blocksControl} />
      </>
    );
  }

  const footer = reviewedDraft ? (
    <ButtonRow growingIndex={1}>
      <Button label="Back" variant="secondary" onPress={() => replaceBlocks("editDraft")} />
      <Button label="Start" icon="play" isLoading={isStarting} onPress={() => void startRun()} />
    </ButtonRow>
  ) : (
    <Button
      label="Split into blocks"
      icon="sparkles"
      variant="insight"
      onPress={setup.requestBlocks}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Time-attack" leadingButton="close" />}
      footer={!isPending && footer}>
      {!isStarting && <BusyClockNotice />}
      {renderContent()}
      {discardDialog}
      <ConfirmDialog
        isVisible={unconfirmedAction !== null}
        title="Start over with new blocks?"
        message="The names you typed will be replaced."
        confirmLabel="Start over"
        cancelLabel="Keep them"
        onConfirm={confirmAction}
        onCancel={() => setUnconfirmedAction(null)}
      />
    </Screen>
  );
}
