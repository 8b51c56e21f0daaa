export type RemindersStackParamList = {
  Reminders: undefined;
};

/** The full-screen flows, which cover the tab bar. */
export type RemindersFlowParamList = Record<never, never>;
