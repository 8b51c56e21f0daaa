/** The full-screen flows, which cover the tab bar. */
export type AttackFlowParamList = {
  /** Sets up a time-attack for a stored task, for a goal, or for whatever the user picks. */
  TimeAttack: { taskId?: string; goalId?: string } | undefined;
  /** The time-attack or routine that is playing, then its summary. */
  Run: undefined;
};
