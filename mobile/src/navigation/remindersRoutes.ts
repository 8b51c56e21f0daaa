export type RemindersStackParamList = {
  Reminders: undefined;
};

/** The full-screen flows, which cover the tab bar. */
export type RemindersFlowParamList = {
  /** Without `reminderId` it creates a reminder. */
  ReminderEditor: { reminderId?: string } | undefined;
};
