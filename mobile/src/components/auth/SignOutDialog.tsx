import type { ReactNode } from "react";

import { formatCount } from "../../domain/format";
import { useAppDispatch } from "../../hooks/useStore";
import { useUnsyncedCount } from "../../hooks/useUnsyncedCount";
import { signOut } from "../../store/auth";
import { ConfirmDialog } from "../common/ConfirmDialog";

interface SignOutDialogProps {
  isVisible: boolean;
  onClose(): void;
}

export function SignOutDialog({ isVisible, onClose }: SignOutDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const unsyncedCount = useUnsyncedCount();
  const isLosingChanges = unsyncedCount > 0;

  function confirmSignOut(): void {
    onClose();
    void dispatch(signOut());
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out?"
      message={
        isLosingChanges
          ? `You'd lose ${formatCount(unsyncedCount, "unsynced change")} on this phone. To keep your work, let it sync first.`
          : "Everything is saved to your account. Timers and reminders stop on this phone until you sign in again."
      }
      confirmLabel={isLosingChanges ? "Sign out anyway" : "Sign out now"}
      isDestructive={isLosingChanges}
      onConfirm={confirmSignOut}
      onCancel={onClose}
    />
  );
}
