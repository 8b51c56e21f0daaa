import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { useAppDispatch } from "../../hooks/useStore";
import { updateProfile } from "../../store/settings";
import { profileSchema } from "../auth/accountSchemas";
import { NAME_FIELD } from "../auth/fieldProps";
import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { Sheet } from "../common/Sheet";

interface EditNameSheetProps {
  isVisible: boolean;
  displayName: string;
  onClose(): void;
}

/** The form outlives the sheet, so a stray tap on the backdrop loses no typed text. */
export function EditNameSheet({ isVisible, displayName, onClose }: EditNameSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    values: { displayName },
  });
  const submitForm = (): void =>
    void handleSubmit(profile => {
      if (dispatch(updateProfile(profile))) onClose();
    })();

  return (
    <Sheet
      isVisible={isVisible}
      title="What should Pip call you?"
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}>
      <FormTextField
        {...NAME_FIELD}
        control={control}
        name="displayName"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
