import { type ReactNode, useState } from "react";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { type AccountFailure, useAccountRequest } from "../../hooks/useAccountRequest";
import { useAppDispatch } from "../../hooks/useStore";
import { deleteAccount } from "../../store/auth";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { ListRow } from "../common/ListRow";

// Once the request has left the phone, a lost reply may hide a deletion that went through.
function describeFailure({ code }: AccountFailure): string {
  return code === "offline"
    ? "You're offline, so nothing was deleted. Connect and try again."
    : "We couldn't confirm the deletion. Try again.";
}

export function DeleteAccountRow(): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const { sendRequest, clearFailure, failure, isPending } = useAccountRequest({
    sendRequest: () => dispatch(deleteAccount()),
    onSuccess: () => showSnackbar({ text: "Your account and all its data are deleted" }),
  });

  function openDialog(): void {
    clearFailure();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete account"
        titleColor="error"
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message="This deletes all your sessions, tasks, routines, reminders, photos and videos, on every phone. It can't be undone. To keep a copy, export your data first."
        confirmLabel="Delete everything"
        cancelLabel="Keep account"
        isDestructive
        isLoading={isPending}
        error={failure ? describeFailure(failure) : undefined}
        onConfirm={sendRequest}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
