import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";

import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Call this after saving and before navigating away, so that the guard does not ask. */
  allowRemoval(): void;
}

/** While `isDirty`, asks before the close button, a swipe or Android back removes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    discardDialog: (
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title="Discard your changes?"
        message="What you entered here isn't saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    allowRemoval: () => {
      isRemovalAllowed.current = true;
    },
  };
}
