import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { Sheet } from "../common/Sheet";

interface TitleSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  label: string;
  schema: z.ZodString;
  initialValue?: string;
  submitLabel: string;
  /** Returns whether the value was stored. */
  onSubmit(value: string): boolean;
  /** Also called after a value is stored. */
  onClose(): void;
}

/** A sheet with one text field. Closing it keeps the typed text for the next opening. */
export function TitleSheet({
  label,
  schema,
  initialValue = "",
  submitLabel,
  onSubmit,
  ...sheetProps
}: TitleSheetProps): ReactNode {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    values: { value: initialValue },
  });

  const submitValue = handleSubmit(({ value }) => {
    if (!onSubmit(value)) return;
    reset();
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={submitLabel} onPress={() => void submitValue()} />}>
      <FormTextField
        control={control}
        name="value"
        label={label}
        multiline
        autoFocus
        onSubmitEditing={() => void submitValue()}
      />
    </Sheet>
  );
}
