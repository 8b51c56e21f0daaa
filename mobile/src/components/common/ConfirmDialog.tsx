import type { ReactNode } from "react";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { FieldError } from "./FieldError";
import { Sheet } from "./Sheet";

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is in flight, so the dialog cannot be cancelled. */
  isLoading?: boolean;
  error?: string;
  onConfirm(): void;
  onCancel(): void;
  onDismissed?(): void;
}

/** Asks before an action that cannot be undone. Anything else gets a snackbar with Undo. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmDialogProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      onClose={isLoading ? undefined : onCancel}
      footer={
        <ButtonRow>
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onCancel}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }>
      {!!error && <FieldError message={error} />}
    </Sheet>
  );
}
