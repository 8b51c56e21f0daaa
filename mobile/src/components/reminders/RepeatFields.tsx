import type { ReactNode } from "react";

import { MAX_REPEATS_RANGE, REPEAT_INTERVAL_RANGE } from "../../domain/reminders/draft";
import { RowGroup } from "../common/RowGroup";
import { Stepper } from "../common/Stepper";
import type { ReminderForm } from "./useReminderForm";

export function RepeatFields({ form }: { form: ReminderForm }): ReactNode {
  const { draft, changeDraft } = form;

  return (
    <RowGroup>
      <Stepper
        {...REPEAT_INTERVAL_RANGE}
        label="Ask again every"
        unit="min"
        value={draft.repeatEveryMin}
        onChange={repeatEveryMin => changeDraft({ repeatEveryMin })}
      />
      <Stepper
        {...MAX_REPEATS_RANGE}
        label="At most"
        unit={draft.maxRepeats === 1 ? "time" : "times"}
        value={draft.maxRepeats}
        onChange={maxRepeats => changeDraft({ maxRepeats })}
      />
    </RowGroup>
  );
}
