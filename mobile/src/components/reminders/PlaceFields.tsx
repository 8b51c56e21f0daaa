import type { ReactNode } from "react";

import { SegmentedControl } from "../common/SegmentedControl";
import { PlacePicker } from "./PlacePicker";
import type { ReminderForm } from "./useReminderForm";

const DIRECTIONS = [
  { value: "enter", label: "When I arrive" },
  { value: "leave", label: "When I leave" },
] as const;

export function PlaceFields({ form }: { form: ReminderForm }): ReactNode {
  const { draft, changeDraft } = form;

  return (
    <>
      <PlacePicker
        pin={draft.pin}
        radiusM={draft.radiusM}
        error={form.formState.errors.pin?.message}
        onPinChange={pin => changeDraft({ pin })}
        onRadiusChange={radiusM => changeDraft({ radiusM })}
      />
      <SegmentedControl
        label="Direction"
        options={DIRECTIONS}
        value={draft.direction}
        onChange={direction => changeDraft({ direction })}
      />
    </>
  );
}
