import { useState, type ReactNode } from "react";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { createTitleSchema } from "../../domain/titles";
import { useAppDispatch } from "../../hooks/useStore";
import { createTask } from "../../store/tasks";
import { Button } from "../common/Button";
import { TitleSheet } from "../plan/TitleSheet";

const thoughtSchema = createTitleSchema("Write a word or two");

/** Keep it mounted while `isShown` is false, so that the end of a session loses no typed text. */
export function ParkThoughtButton({ isShown }: { isShown: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function saveThought(title: string): boolean {
    const isStored = dispatch(createTask({ title }));
    if (isStored) showSnackbar({ text: "Parked in today's plan" });
    return isStored;
  }

  return (
    <>
      {isShown && (
        <Button
          label="Park a thought"
          icon="create-outline"
          variant="text"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <TitleSheet
        isVisible={isSheetVisible}
        title="Park a thought"
        message="It will wait in your plan."
        label="Thought"
        schema={thoughtSchema}
        submitLabel="Park it"
        onSubmit={saveThought}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
