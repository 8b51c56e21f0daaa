import { useRef, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { Button } from "../../components/common/Button";
import { FormTextField } from "../../components/common/FormTextField";
import { IconButton } from "../../components/common/IconButton";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { StackHeader } from "../../components/common/StackHeader";
import { useDiscardGuard } from "../../components/common/useDiscardGuard";
import { FireHistory } from "../../components/reminders/FireHistory";
import { PlaceFields } from "../../components/reminders/PlaceFields";
import { RepeatFields } from "../../components/reminders/RepeatFields";
import { TimeFields } from "../../components/reminders/TimeFields";
import { useLocationAccess } from "../../components/reminders/useLocationAccess";
import { useReminderForm } from "../../components/reminders/useReminderForm";
import { useSaveFeedback } from "../../components/reminders/useSaveFeedback";
import { isRescheduled, type ReminderDraft } from "../../domain/reminders/draft";
import { MAX_PLACE_REMINDER_COUNT } from "../../domain/reminders/regions";
import { useReminderActions } from "../../hooks/useReminderActions";
import { useIsPlaceLimitReached, useReminder } from "../../hooks/useReminders";
import { useAppDispatch } from "../../hooks/useStore";
import type { RootScreenProps } from "../../navigation/routes";
import { saveReminder } from "../../store/reminders";

const TRIGGERS = [
  { value: "time", label: "Time" },
  { value: "place", label: "Place" },
] as const;

export function ReminderEditorScreen({
  navigation,
  route,
}: RootScreenProps<"ReminderEditor">): ReactNode {
  const reminderId = route.params?.reminderId;
  const dispatch = useAppDispatch();
  const reminder = useReminder(reminderId);
  const isPlaceLimitReached = useIsPlaceLimitReached(reminderId);
  const form = useReminderForm(reminder);
  const { isDirty, isSubmitting } = form.formState;
  const { discardDialog, allowRemoval } = useDiscardGuard(isDirty);
  const { requestAccess, accessSheet } = useLocationAccess();
  const { removeReminder } = useReminderActions();
  const showSaveFeedback = useSaveFeedback();
  // The buttons stay pressable while the screen slides away.
  const isClosing = useRef(false);
  const { trigger } = form.draft;
  const isOverPlaceLimit = trigger === "place" && isPlaceLimitReached;

  function closeEditor(): void {
    isClosing.current = true;
    allowRemoval();
    navigation.goBack();
  }

  async function saveDraft(draft: ReminderDraft): Promise<void> {
    // Other edits leave the switch alone, since the reminder may be at work on another phone.
    const needsAccess = draft.trigger === "place" && isRescheduled(draft, reminder);
    const isDisabled = needsAccess && !(await requestAccess());
    const savedReminder = dispatch(saveReminder(draft, { reminderId, isDisabled }));
    if (!savedReminder) return;
    showSaveFeedback(savedReminder);
    closeEditor();
  }

  function submitForm(): void {
    if (isClosing.current) return;
    // The keyboard would cover the schedule's errors. A title error focuses its field again.
    Keyboard.dismiss();
    void form.handleSubmit(saveDraft)();
  }

  const deleteButton = reminder && (
    <IconButton
      icon="trash-outline"
      label="Delete reminder"
      onPress={() => removeReminder(reminder) && closeEditor()}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={reminderId ? "Edit reminder" : "New reminder"}
          leadingButton="close"
          action={deleteButton}
        />
      }
      footer={
        <Button
          label="Save"
          isDisabled={isOverPlaceLimit}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={form.control}
        name="title"
        label="Remind me to"
        placeholder={trigger === "time" ? "e.g. Take medication" : "e.g. Grab my keys"}
        multiline
        autoFocus={!reminderId}
      />
      <SegmentedControl
        label="Trigger"
        options={TRIGGERS}
        value={trigger}
        onChange={value => {
          Keyboard.dismiss();
          form.changeDraft({ trigger: value });
        }}
      />
      {isOverPlaceLimit ? (
        <Notice
          icon="location"
          title={`You have ${MAX_PLACE_REMINDER_COUNT} place reminders`}
          message="That's as many as a phone can watch. Delete one to make room, or pick a time."
        />
      ) : (
        <>
          {trigger === "time" ? <TimeFields form={form} /> : <PlaceFields form={form} />}
          <RepeatFields form={form} />
        </>
      )}
      {reminder && <FireHistory reminderId={reminder.id} />}
      {accessSheet}
      {discardDialog}
    </Screen>
  );
}
