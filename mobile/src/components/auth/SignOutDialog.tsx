import { type ReactNode, useState } from "react";

import { formatCount } from "../../domain/format";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useUnsyncedCount } from "../../hooks/useUnsyncedCount";
import { prepareSignOut, selectHasActiveClock, signOut } from "../../store/auth";
import { ConfirmDialog } from "../common/ConfirmDialog";

interface SignOutDialogProps {
  isVisible: boolean;
  onClose(): void;
}

function getTexts(
  isStoppingClock: boolean,
  unsyncedCount: number,
): { message: string; confirmLabel: string } {
  if (isStoppingClock) {
    return {
      message: "You have a timer going. We'll stop it and save what you've done so far.",
      confirmLabel: "Stop and sign out",
    };
  }
  if (unsyncedCount > 0) {
    return {
      message: `You'd lose ${formatCount(unsyncedCount, "unsynced change")} on this phone. To keep your work, let it sync first.`,
      confirmLabel: "Sign out anyway",
    };
  }
  return {
    message:
      "Everything is saved to your account. Timers and reminders stop on this phone until you sign in again.",
    confirmLabel: "Sign out now",
  };
}

/** Stops an active clock first. If anything is unsynced after that, it stays open and asks again. */
export function SignOutDialog({ isVisible, onClose }: SignOutDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const unsyncedCount = useUnsyncedCount();
  const hasActiveClock = useAppSelector(selectHasActiveClock);
  const guardPress = useDoubleTapGuard();
  const [isSaving, setIsSaving] = useState(false);
  const isStoppingClock = hasActiveClock || isSaving;

  async function confirmSignOut(): Promise<void> {
    if (hasActiveClock) {
      setIsSaving(true);
      const isSaved = await dispatch(prepareSignOut());
      setIsSaving(false);
      if (!isSaved) return;
    }
    onClose();
    await dispatch(signOut());
  }

  return (
    <ConfirmDialog
      {...getTexts(isStoppingClock, unsyncedCount)}
      isVisible={isVisible}
      title="Sign out?"
      isDestructive={!isStoppingClock && unsyncedCount > 0}
      isLoading={isSaving}
      onConfirm={guardPress(() => void confirmSignOut())}
      onCancel={onClose}
    />
  );
}
