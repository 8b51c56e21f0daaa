import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch, type Resolver, type UseFormReturn } from "react-hook-form";

import {
  createDraft,
  hasPassed,
  isRescheduled,
  type ReminderDraft,
  reminderDraftSchema,
} from "../../domain/reminders/draft";
import type { Reminder } from "../../domain/reminders/types";
import { useCalendar } from "../../hooks/useCalendar";

export interface ReminderForm extends UseFormReturn<ReminderDraft> {
  draft: ReminderDraft;
  changeDraft(changes: Partial<ReminderDraft>): void;
}

function createResolver(reminder: Reminder | null, timeZone: string): Resolver<ReminderDraft> {
  // A reminder whose single date is over can still be renamed.
  const schema = reminderDraftSchema.refine(
    draft => !isRescheduled(draft, reminder) || !hasPassed(draft, Date.now(), timeZone),
    { path: ["date"], error: "That time has already passed. Pick a later time or day." },
  );
  return zodResolver(schema);
}

export function useReminderForm(reminder: Reminder | null): ReminderForm {
  const { timeZone } = useCalendar();
  const [defaultValues] = useState(() => createDraft(reminder, Date.now(), timeZone));

  const resolver = createResolver(reminder, timeZone);
  const form = useForm({ defaultValues, resolver });
  const draft = useWatch({ control: form.control, compute: (values: ReminderDraft) => values });
  const { isSubmitted } = form.formState;

  function changeDraft(changes: Partial<ReminderDraft>): void {
    form.setValues(changes, { shouldDirty: true });
    // One field can fix the error of another, as the time does for the date.
    if (isSubmitted) void form.trigger();
  }

  return { ...form, draft, changeDraft };
}
